import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredBytes {
  body: Readable | Buffer;
  length: number;
}

/** Files by key. A key is made of letters, digits, dots and hyphens. */
export interface FileStore {
  /** Resolves once the file would survive a power cut. `content` is the bytes, or the path of a file to copy. */
  put(key: string, content: Buffer | { path: string }): Promise<void>;
  read(key: string, range?: ByteRange): Promise<StoredBytes | null>;
  /** Succeeds for a key that holds nothing. */
  remove(key: string): Promise<void>;
}
