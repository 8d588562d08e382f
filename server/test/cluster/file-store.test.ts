import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, describe, expect, inject, test } from 'vitest';
import { readSettings } from '../../src/config.ts';
import { openFileStore, type ByteRange } from '../../src/platform/files/index.ts';

const folder = mkdtempSync(path.join(tmpdir(), 'file-store-'));
afterAll(() => rmSync(folder, { recursive: true }));

describe.each([
  ['the data folder', {}],
  ['object storage', inject('s3Settings')],
])('%s', (_name, settings) => {
  const store = openFileStore(readSettings({ DATA_DIR: folder, ...settings }));

  async function expectStored(key: string, bytes: Buffer, range?: ByteRange) {
    const { body, length } = await store.read(key, range);
    const read = Buffer.isBuffer(body) ? body : await buffer(body);
    expect([length, read.equals(bytes)]).toEqual([bytes.length, true]);
  }

  test.each([100, 3_000_000])(
    'keeps %i bytes, from memory or from a file, and reads any part',
    async (size) => {
      const [bytes, file] = [randomBytes(size), path.join(folder, randomUUID())];
      writeFileSync(file, bytes);
      for (const content of [bytes, { path: file }]) {
        const key = `${randomUUID()}.640`;
        await store.put(key, content);
        await expectStored(key, bytes);
        await expectStored(key, bytes.subarray(7, size - 1), { start: 7, end: size - 2 });
      }
    },
  );

  test('removes a file, and removing it again is no error', async () => {
    const key = randomUUID();
    await store.put(key, randomBytes(10));
    await store.remove(key);
    await store.remove(key);
    expect(await store.read(key)).toBeNull();
  });
});
