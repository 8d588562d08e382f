import { HIRING_LIMITS, type JobBrief } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { canSeeApplication } from '../../access/applications.ts';
import { jobIsOpen } from '../../access/jobs.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found, Refusal } from '../../errors.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';

export type JobBriefRow = [
  id: string,
  title: string,
  projectTitle: string | null,
  isOpen: boolean,
  poster: CardRow,
];

/** Selects the `jobs` row named `alias` for `toJobBrief`. */
export function jobBriefRow(alias: string, now: Date): RawBuilder<JobBriefRow> {
  const job = sql.table(alias);
  return sql`json_build_array(${job}.id, ${job}.title, (select title from projects where id = ${job}.project_id),
    ${jobIsOpen(alias, now)}, ${cardOf(`${alias}.poster_id`)})`;
}

export function toJobBrief(ctx: Context, [id, title, projectTitle, isOpen, poster]: JobBriefRow): JobBrief {
  return { id, title, projectTitle, isOpen, poster: toCard(ctx, poster) };
}

/** When those still waiting on the `jobs` row named `alias` are left without a decision. Null if it never closes. */
export function lapseTime(alias: string): RawBuilder<Date | null> {
  const job = sql.table(alias);
  return sql`(least(${job}.closed_at, ${job}.closes_at) + ${sql.lit(`${HIRING_LIMITS.lapseDays * 24} hours`)}::interval)`;
}

/** Once a job is open again, those still waiting count in its reminders, and hear of its next lapse. */
export async function forgetLapse(tx: Context, jobId: string): Promise<void> {
  await sql`update applications a set lapse_announced = false from jobs
    where jobs.id = ${jobId} and ${jobIsOpen('jobs', tx.clock.now())} and a.job_id = jobs.id and a.lapse_announced`.execute(
    tx.db,
  );
}

export interface PostedJob {
  id: string;
  openings: number;
  is_open: boolean;
}

/** The actor's own job. Inside a transaction it is locked, so that its decisions and applications take turns. */
export async function postedJob(ctx: Context, actor: Actor, jobId: string): Promise<PostedJob> {
  const row = await ctx.db
    .selectFrom('jobs')
    .select([
      'id',
      'poster_id',
      'openings',
      sql<boolean>`${jobIsOpen('jobs', ctx.clock.now())}`.as('is_open'),
    ])
    .where('id', '=', jobId)
    .where('poster_id', '=', actor.profileId)
    .$if(ctx.db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  return found(row, 'list of applicants');
}

/** The openings that the poster sees filled. */
export async function countHires(ctx: Context, poster: Actor, jobId: string): Promise<number> {
  const { hires } = await ctx.db
    .selectFrom('applications')
    .select((eb) => eb.fn.countAll<number>().as('hires'))
    .where('job_id', '=', jobId)
    .where('review_status', '=', 'hired')
    .where(canSeeApplication(poster, 'applications'))
    .executeTakeFirstOrThrow();
  return hires;
}

export function jobClosed(): Refusal {
  return new Refusal('job_closed', 'This job is closed');
}

/** Makes the open apps of these profiles fetch their applications and jobs again. */
export function refreshHiring(ctx: Context, profileIds: (string | null)[]): void {
  for (const profileId of new Set(profileIds)) {
    if (profileId) ctx.emit({ type: 'changed', profileId, topics: ['applications', 'jobs'] });
  }
}
