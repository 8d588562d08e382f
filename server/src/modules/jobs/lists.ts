import type { JobCard, JobStatus, Page, PageQuery } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { canSeeJob, jobIsOpen } from '../../access/jobs.ts';
import type { Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { byTime, toPage } from '../../paging.ts';
import { visibleProfile } from '../profiles/lookup.ts';
import { jobCardRow, toJobCard, type JobCardRow } from './card.ts';

interface Listing {
  from: RawBuilder<unknown>;
  where: Predicate;
  timeColumn: string;
}

async function listCards(
  ctx: Context,
  actor: Actor,
  query: PageQuery,
  listing: Listing,
): Promise<Page<JobCard>> {
  const keyset = byTime(query, listing.timeColumn, 'job.id');
  const { rows } = await sql<{ card: JobCardRow; sort_key: Date }>`
    select ${jobCardRow(actor, 'job')} as card, ${sql.ref(listing.timeColumn)} as sort_key
    from ${listing.from} where ${listing.where} and ${keyset.after} and ${canSeeJob(actor, 'job')}
    order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  return toPage(
    rows,
    query.limit,
    (row) => [row.sort_key, row.card[0]],
    (row) => toJobCard(ctx, row.card),
  );
}

function postedBy(ctx: Context, posterId: string, status: JobStatus | undefined): Listing {
  const open = jobIsOpen('job', ctx.clock.now());
  const having = {
    open,
    draft: sql`job.status = 'draft'`,
    closed: sql`job.status <> 'draft' and not ${open}`,
  };
  return {
    from: sql`jobs job`,
    where: sql`job.poster_id = ${posterId} and ${status ? having[status] : sql`true`}`,
    timeColumn: 'job.created_at',
  };
}

export function listPostedJobs(
  ctx: Context,
  actor: Actor,
  query: PageQuery & { status?: JobStatus | undefined },
): Promise<Page<JobCard>> {
  return listCards(ctx, actor, query, postedBy(ctx, actor.profileId, query.status));
}

export async function listProfileJobs(
  ctx: Context,
  actor: Actor,
  profileId: string,
  query: PageQuery,
): Promise<Page<JobCard>> {
  const page = await listCards(ctx, actor, query, postedBy(ctx, profileId, 'open'));
  if (page.items.length === 0) await visibleProfile(ctx, actor, profileId);
  return page;
}

export function listSavedJobs(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<JobCard>> {
  return listCards(ctx, actor, query, {
    from: sql`saved_jobs saved join jobs job on job.id = saved.job_id`,
    where: sql`saved.profile_id = ${actor.profileId}`,
    timeColumn: 'saved.saved_at',
  });
}
