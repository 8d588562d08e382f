import type { Job, JobCard, PosterRecord } from '@creative-network/contract';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { canSeeJob, jobIsOpen } from '../../access/jobs.ts';
import type { Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';
import { attachedMedia, toMedia, type MediaRow } from '../media/view.ts';
import { jobCardRow, toJobCard, type JobCardRow } from './card.ts';
import type { JobTables } from './tables.ts';

type RecordRow = [memberSince: string, hires: number, answered: number, due: number];

type DetailRow = Pick<
  Selectable<JobTables['jobs']>,
  | 'time_zone'
  | 'starts_on'
  | 'ends_on'
  | 'skills'
  | 'questions'
  | 'deliverables'
  | 'usage_rights'
  | 'credit'
  | 'test_terms'
> & { card: JobCardRow; files: MediaRow[]; own: boolean; record: RecordRow; other_roles: JobCardRow[] };

/** People waiting on a job that is still open are not yet owed an answer, so they do not count against the poster. */
function recordOfPoster(now: Date): RawBuilder<RecordRow> {
  return sql`(select json_build_array(poster.created_at,
      count(*) filter (where sent.status = 'hired'),
      count(*) filter (where sent.status in ('hired', 'rejected')),
      count(*) filter (where sent.status in ('hired', 'rejected') or not ${jobIsOpen('posted', now)}))
    from jobs posted join applications sent on sent.job_id = posted.id
    where posted.poster_id = poster.id and sent.status <> 'withdrawn')`;
}

function toRecord([memberSince, hires, answered, due]: RecordRow): PosterRecord {
  return {
    memberSince: new Date(memberSince).toISOString(),
    hires,
    answeredShare: due > 0 ? answered / due : null,
  };
}

function toJob(ctx: Context, actor: Actor, row: DetailRow): Job {
  const card: JobCard = toJobCard(ctx, row.card);
  return {
    ...card,
    timeZone: row.time_zone,
    startsOn: row.starts_on,
    endsOn: row.ends_on,
    skills: row.skills,
    questions: row.questions,
    references: row.files.map((file) => toMedia(ctx, file, card.status === 'draft' ? actor : undefined)),
    deliverables: row.deliverables,
    usageRights: row.usage_rights,
    credit: row.credit,
    testTerms: row.test_terms,
    own: row.own,
    posterRecord: toRecord(row.record),
    otherRoles: row.other_roles.map((role) => toJobCard(ctx, role)),
  };
}

async function selectJobs(
  ctx: Context,
  actor: Actor,
  which: Predicate,
  otherRoles: RawBuilder<unknown>,
): Promise<Job[]> {
  const { rows } = await sql<DetailRow>`
    select ${jobCardRow(actor, 'job')} as card, job.time_zone, job.starts_on, job.ends_on, job.skills,
      job.questions, job.deliverables, job.usage_rights, job.credit, job.test_terms,
      ${attachedMedia('job.id', 'job.references')} as files, poster.account_id = ${actor.accountId} as own,
      ${recordOfPoster(ctx.clock.now())} as record, ${otherRoles} as other_roles
    from jobs job join profiles poster on poster.id = job.poster_id
    where ${which} and ${canSeeJob(actor, 'job')}
    order by job.position`.execute(ctx.db);
  return rows.map((row) => toJob(ctx, actor, row));
}

export async function getJob(ctx: Context, actor: Actor, id: string): Promise<Job> {
  const otherRoles = sql`array_to_json(array(select ${jobCardRow(actor, 'role')} from jobs role
    where role.project_id = job.project_id and role.id <> job.id and ${canSeeJob(actor, 'role')} order by role.position))`;
  const [job] = await selectJobs(ctx, actor, sql`job.id = ${id}`, otherRoles);
  return found(job, 'job');
}

/** A project's roles, in order. They are listed side by side, so none repeats the others. */
export function getRoles(ctx: Context, actor: Actor, projectId: string): Promise<Job[]> {
  return selectJobs(ctx, actor, sql`job.project_id = ${projectId}`, sql`'[]'::json`);
}
