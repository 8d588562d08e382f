export type Print = (line: string) => void;

const AT_ONCE = 4;
const REPORT_EVERY_MS = 2000;

/** Works through the items a few at a time, and prints how far it has come. */
export async function eachWithProgress<Item>(
  label: string,
  items: Item[],
  print: Print,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  let done = 0;
  let failure: { error: unknown } | undefined;
  const report = (): void => print(`${label}: ${done} of ${items.length}`);
  const timer = setInterval(report, REPORT_EVERY_MS);
  const queue = items.values();

  async function takeFromQueue(): Promise<void> {
    for (const item of queue) {
      if (failure) return;
      await work(item).catch((error: unknown) => (failure ??= { error }));
      done += 1;
    }
  }

  await Promise.all(Array.from({ length: AT_ONCE }, takeFromQueue));
  clearInterval(timer);
  if (failure) throw failure.error;
  report();
}
