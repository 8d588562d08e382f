import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { MIGRATIONS_TABLE } from '../platform/database/migrate.ts';

export type Database = Context['db'];

export interface Table {
  name: string;
  /** Without those that the database computes. */
  columns: string[];
  /** The columns that a sequence numbers. */
  counters: string[];
}

/** Asks the database itself, so that no table can be forgotten. */
export async function listTables(db: Database): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name, array_agg(attname::text order by attnum) as columns,
      coalesce(array_agg(attname::text) filter (where attidentity <> ''), '{}') as counters
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname <> ${MIGRATIONS_TABLE}
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows;
}

/** Lets `work` load rows in any order, with their counts as they were. Every reference is checked afterwards. */
export async function withoutTriggers(
  tx: Database,
  tables: Table[],
  work: () => Promise<void>,
): Promise<void> {
  const { rows: keys } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    order by oid`.execute(tx);

  for (const key of keys) await sql.raw(key.drop).execute(tx);
  for (const { name } of tables) await sql`alter table ${sql.id(name)} disable trigger user`.execute(tx);
  await work();
  for (const { name } of tables) await sql`alter table ${sql.id(name)} enable trigger user`.execute(tx);
  for (const key of keys) await sql.raw(key.add).execute(tx);
}
