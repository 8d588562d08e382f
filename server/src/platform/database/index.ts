import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import { startEmbedded } from './embedded.ts';
import type { DatabaseLocation } from './location.ts';
import { migrate, type Migrations } from './migrate.ts';
import { connectToPostgres } from './postgres.ts';
import { scheduleUpkeep } from './upkeep.ts';

export type { DatabaseLocation };

interface OpenDatabase<Tables> {
  db: Kysely<Tables>;
  close(): Promise<void>;
}

/** Leaves the schema as it is. */
export function connectToDatabase<Tables>(location: DatabaseLocation, log: Logger): Promise<Kysely<Tables>> {
  return location.kind === 'postgres' ? connectToPostgres(location.url, log) : startEmbedded(location, log);
}

/** Connects and brings the schema up to date. */
export async function openDatabase<Tables>(
  location: DatabaseLocation,
  { migrations, log }: { migrations: Migrations; log: Logger },
): Promise<OpenDatabase<Tables>> {
  const db = await connectToDatabase<Tables>(location, log);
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
