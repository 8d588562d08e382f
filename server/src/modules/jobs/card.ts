import type { ArtType, BudgetPeriod, JobCard, JobStatus, JobType } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { isoTime } from '../../platform/database/iso-time.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';

export type JobCardRow = [
  id: string,
  poster: CardRow,
  project: JobCard['project'],
  title: string,
  description: string,
  artType: ArtType,
  jobType: JobType,
  location: string | null,
  remote: boolean,
  budgetMin: number | null,
  budgetMax: number | null,
  currency: string,
  budgetPeriod: BudgetPeriod,
  openings: number,
  deadline: string | null,
  closesAt: string | null,
  status: JobStatus,
  createdAt: string,
  saved: boolean,
  myApplication: JobCard['myApplication'],
  applicants: JobCard['applicants'],
];

const PLAIN_COLUMNS = [
  'title',
  'description',
  'art_type',
  'job_type',
  'location',
  'remote',
  'budget_min',
  'budget_max',
  'currency',
  'budget_period',
  'openings',
  'deadline',
];

/** Selects the `jobs` row named `alias` for `toJobCard`. The caller has checked that it may be seen. */
export function jobCardRow(actor: Actor, alias: string): RawBuilder<JobCardRow> {
  const job = sql.raw(alias);
  return sql`json_build_array(${job}.id, ${cardOf(`${alias}.poster_id`)},
    case when ${job}.project_id is not null then
      (select json_build_object('id', parent.id, 'title', parent.title) from projects parent where parent.id = ${job}.project_id) end,
    ${sql.raw(PLAIN_COLUMNS.map((column) => `${alias}.${column}`).join(', '))},
    ${isoTime(`${alias}.closes_at`)}, ${job}.status, ${isoTime(`${alias}.created_at`)},
    exists (select from saved_jobs kept where kept.profile_id = ${actor.profileId} and kept.job_id = ${job}.id),
    (select json_build_object('id', mine.id, 'status', mine.status, 'applicantId', mine.applicant_id)
      from applications mine where mine.job_id = ${job}.id and mine.account_id = ${actor.accountId}),
    case when ${job}.poster_id = ${actor.profileId} then (
      select json_build_object(
        'total', count(*) filter (where review_status <> 'withdrawn'),
        'unseen', count(*) filter (where review_status = 'submitted' and seen_at is null),
        'undecided', count(*) filter (where review_status in ('submitted', 'shortlisted')),
        'hired', count(*) filter (where review_status = 'hired'))
      from applications received
      where received.job_id = ${job}.id and ${canSeeProfile(actor, 'received.applicant_id')}) end)`;
}

export function toJobCard(ctx: Context, row: JobCardRow): JobCard {
  const [
    id,
    poster,
    project,
    title,
    description,
    artType,
    jobType,
    location,
    remote,
    budgetMin,
    budgetMax,
    currency,
    budgetPeriod,
    openings,
    deadline,
    closesAt,
    storedStatus,
    createdAt,
    saved,
    myApplication,
    applicants,
  ] = row;
  const expired = storedStatus === 'open' && closesAt !== null && new Date(closesAt) <= ctx.clock.now();
  return {
    id,
    posterId: poster[0],
    poster: toCard(ctx, poster),
    project,
    title,
    description,
    artType,
    jobType,
    location,
    remote,
    budgetMin,
    budgetMax,
    currency,
    budgetPeriod,
    openings,
    deadline,
    closesAt,
    status: expired ? 'closed' : storedStatus,
    createdAt,
    saved,
    myApplication,
    applicants,
  };
}
