import { localFileStore } from './local.ts';
import { s3FileStore, type S3Bucket } from './s3.ts';
import type { FileStore } from './store.ts';

export type { S3Bucket } from './s3.ts';
export type { ByteRange, FileStore } from './store.ts';

export function openFileStore({ dataDir, s3 }: { dataDir: string; s3?: S3Bucket | null }): FileStore {
  return s3 ? s3FileStore(s3) : localFileStore(dataDir);
}
