import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** Returns a function that names new paths in a temporary folder, which goes when the file's tests end. */
export function useTemporaryPaths() {
  const folder = mkdtempSync(path.join(tmpdir(), 'creative-network-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  let count = 0;
  return () => path.join(folder, String(++count));
}
