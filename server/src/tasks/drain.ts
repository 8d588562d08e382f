/** Repeats a step that handles up to `batch` rows and returns how many it did, until it finds fewer. */
export async function drain(batch: number, step: () => Promise<number>): Promise<void> {
  while ((await step()) === batch);
}
