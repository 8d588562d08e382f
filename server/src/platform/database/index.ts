import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import { startEmbedded } from './embedded.ts';
import type { DatabaseLocation } from './location.ts';
import { migrate, type Migrations } from './migrate.ts';
import { connectToPostgres } from './postgres.ts';
import { scheduleUpkeep } from './upkeep.ts';

export type { DatabaseLocation };

export interface OpenDatabase<Tables> {
  db: Kysely<Tables>;
  close(): Promise<void>;
}

/** Connects and brings the schema up to date. */
export async function openDatabase<Tables>(
  location: DatabaseLocation,
  { migrations, log }: { migrations: Migrations; log: Logger },
): Promise<OpenDatabase<Tables>> {
  const db =
    location.kind === 'postgres'
      ? await connectToPostgres<Tables>(location.url, log)
      : await startEmbedded<Tables>(location, log);
  try {
    await db.transaction().execute((tx) => migrate(tx, migrations, log));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const stopUpkeep = location.kind === 'postgres' ? undefined : scheduleUpkeep(db, log);
  return {
    db,
    async close() {
      await stopUpkeep?.();
      await db.destroy();
    },
  };
}
