import { type Kysely, type Migration, sql, type QueryExecutorProvider } from 'kysely';
import type { Logger } from 'pino';
import { OperatorError } from '../operator-error.ts';

export type Migrations = Record<string, Migration>;

export const MIGRATIONS_TABLE = 'migrations';

export async function appliedMigrations(db: QueryExecutorProvider): Promise<string[]> {
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.id(MIGRATIONS_TABLE)} order by name`.execute(db);
  return rows.map(({ name }) => name);
}

export function refuseNewerRelease(applied: string[], known: Migrations, subject: string): void {
  const unknown = applied.find((name) => !Object.hasOwn(known, name));
  if (unknown) {
    throw new OperatorError(
      `${subject} is from a newer release of Creative Network (it has the migration ${unknown}). Upgrade to open it.`,
    );
  }
}

/** Applies what is missing, in order of name. The caller's transaction holds a lock that other servers wait on. */
export async function migrate<Tables>(
  tx: Kysely<Tables>,
  migrations: Migrations,
  log: Logger,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('creative-network migrations'))`.execute(tx);
  await sql`create table if not exists ${sql.id(MIGRATIONS_TABLE)} (
    name text primary key,
    applied_at timestamptz(3) not null default now()
  )`.execute(tx);
  const applied = await appliedMigrations(tx);
  refuseNewerRelease(applied, migrations, 'The database');

  const pending = Object.entries(migrations)
    .filter(([name]) => !applied.includes(name))
    .sort(([first], [second]) => (first < second ? -1 : 1));
  for (const [name, migration] of pending) {
    await migration.up(tx);
    await sql`insert into ${sql.id(MIGRATIONS_TABLE)} (name) values (${name})`.execute(tx);
  }
  if (pending.length > 0) log.info({ migrations: pending.map(([name]) => name) }, 'migrated the database');
}
