import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

export function isMissingFile(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

function scratchRoot(dataDir: string): string {
  return path.join(dataDir, 'scratch');
}

/** Lends `work` an empty folder, on the data folder's disk since the system's temporary one may be in memory. */
export async function withScratchFolder<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(scratchRoot(dataDir), { recursive: true });
  const folder = await mkdtemp(scratchRoot(dataDir) + path.sep);
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Removes the folders that a process left behind when it died. */
export async function sweepScratch(dataDir: string, untouchedSince: Date): Promise<void> {
  await mkdir(scratchRoot(dataDir), { recursive: true });
  for (const name of await readdir(scratchRoot(dataDir))) {
    const folder = path.join(scratchRoot(dataDir), name);
    try {
      if ((await stat(folder)).mtime < untouchedSince) await rm(folder, { recursive: true, force: true });
    } catch (error) {
      if (!isMissingFile(error)) throw error;
    }
  }
}
