import { closeSync, openSync } from 'node:fs';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../operator-error.ts';

export class FolderInUseError extends OperatorError {}

/** Takes a kernel lock, which ends with the process however it dies. Returns the function that releases it. */
export function lockFolder(directory: string): () => void {
  const descriptor = openSync(`${directory}.lock`, 'a');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new FolderInUseError(
    `The database in ${directory} is in use by another process. Stop that one, or set another DATA_DIR.`,
  );
}
