import { existsSync } from 'node:fs';
import { openContext } from '../app.ts';
import { restore } from '../backup/restore.ts';
import { readSettings } from '../config.ts';
import { FolderInUseError } from '../platform/database/folder-lock.ts';
import { createLog } from '../platform/log.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { runOperation } from './operations.ts';
import { runInServer } from './operator-channel.ts';

/** Runs one of the operator's commands, whether or not a server is running. */
export async function operate(command: string, argument: string): Promise<void> {
  const settings = readSettings();
  if (settings.database.kind === 'embedded' && !existsSync(settings.database.directory)) {
    throw new OperatorError(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  const opened = await openContext(settings, { log: createLog('warn') }).catch((error: unknown) => {
    if (!(error instanceof FolderInUseError)) throw error;
  });
  if (!opened) return runInServer(settings.dataDir, command, argument, console.log);
  await runOperation(opened.ctx, command, argument, console.log).finally(opened.close);
}

export function restoreFrom(folder: string): Promise<void> {
  return restore(readSettings(), folder, createLog('warn'), console.log);
}
