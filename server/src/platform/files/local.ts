import { copyFile, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isMissingFile, withScratchFolder } from './scratch.ts';
import type { ByteRange, FileStore, StoredBytes } from './store.ts';

// Below this, one read costs less than a stream.
const READ_AT_ONCE_BYTES = 512 * 1024;

async function flush(fileOrFolder: string): Promise<void> {
  const handle = await open(fileOrFolder, 'r');
  await handle.sync().finally(() => handle.close());
}

async function readBytes(file: string, range?: ByteRange): Promise<StoredBytes> {
  const handle = await open(file, 'r');
  const { start, end } = range ?? { start: 0, end: (await handle.stat()).size - 1 };
  const length = end - start + 1;
  if (length > READ_AT_ONCE_BYTES) return { body: handle.createReadStream({ start, end }), length };
  const { buffer, bytesRead } = await handle
    .read(Buffer.allocUnsafe(length), 0, length, start)
    .finally(() => handle.close());
  return { body: buffer.subarray(0, bytesRead), length: bytesRead };
}

const MEDIA_FOLDER = 'media';

export function localFilePath(dataDir: string, key: string): string {
  return path.join(dataDir, MEDIA_FOLDER, key.slice(0, 2), key);
}

export function localFileStore(dataDir: string): FileStore {
  const root = path.join(dataDir, MEDIA_FOLDER);
  const pathOf = (key: string): string => localFilePath(dataDir, key);

  return {
    put: (key, content) =>
      withScratchFolder(dataDir, async (scratch) => {
        // Written aside and then renamed, so that a key never names half a file.
        const draft = path.join(scratch, key);
        await (Buffer.isBuffer(content) ? writeFile(draft, content) : copyFile(content.path, draft));
        await flush(draft);
        const folder = path.dirname(pathOf(key));
        if (await mkdir(folder, { recursive: true, mode: 0o700 }))
          await Promise.all([flush(root), flush(dataDir)]);
        await rename(draft, pathOf(key));
        await flush(folder);
      }),
    async read(key, range) {
      try {
        return await readBytes(pathOf(key), range);
      } catch (error) {
        if (isMissingFile(error)) return null;
        throw error;
      }
    },
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
