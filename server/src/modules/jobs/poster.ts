import { sql, type Selectable } from 'kysely';
import { canSeeJob, canSeeProject } from '../../access/jobs.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found, Refusal } from '../../errors.ts';
import type { JobTables } from './tables.ts';

export interface Poster extends Actor {
  /** What a search can find their jobs by. */
  names: string;
  timeZone: string;
}

export async function posterOf(ctx: Context, actor: Actor): Promise<Poster> {
  const row = await ctx.db
    .selectFrom('profiles')
    .innerJoin('accounts', 'accounts.id', 'profiles.account_id')
    .select(['display_name', 'handle', 'time_zone'])
    .where('profiles.id', '=', actor.profileId)
    .executeTakeFirstOrThrow();
  return { ...actor, names: `${row.display_name} ${row.handle}`, timeZone: row.time_zone };
}

const POSTINGS = {
  jobs: { noun: 'job', canSee: canSeeJob },
  projects: { noun: 'project', canSee: canSeeProject },
};

/** Locks a job or project for a change, which only its posting profile may make. */
export async function lockOwn<Table extends keyof typeof POSTINGS>(
  tx: Context,
  actor: Actor,
  table: Table,
  id: string,
): Promise<Selectable<JobTables[Table]>> {
  const { noun, canSee } = POSTINGS[table];
  const visible = sql`from ${sql.table(table)} where id = ${id} and ${canSee(actor, table)}`;
  const own = await sql<Selectable<JobTables[Table]>>`
    select * ${visible} and poster_id = ${actor.profileId} for no key update`.execute(tx.db);
  if (own.rows[0]) return own.rows[0];
  found((await sql`select id ${visible}`.execute(tx.db)).rows[0], noun);
  throw new Refusal('forbidden', `Only the profile that posted this ${noun} can change it`);
}
