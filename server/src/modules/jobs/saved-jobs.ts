import { sql } from 'kysely';
import { canSeeJob } from '../../access/jobs.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';

export async function saveJob(ctx: Context, actor: Actor, id: string): Promise<void> {
  const { rows } = await sql`
    with job as (select id from jobs where id = ${id} and ${canSeeJob(actor, 'jobs')} for key share),
    saved as (insert into saved_jobs (profile_id, job_id, saved_at)
      select ${actor.profileId}, id, ${ctx.clock.now()} from job on conflict do nothing)
    select id from job`.execute(ctx.db);
  found(rows[0], 'job');
}

export async function unsaveJob(ctx: Context, actor: Actor, id: string): Promise<void> {
  await ctx.db
    .deleteFrom('saved_jobs')
    .where('profile_id', '=', actor.profileId)
    .where('job_id', '=', id)
    .execute();
}
