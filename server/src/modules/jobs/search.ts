import {
  JOB_LIMITS,
  type JobCount,
  type JobFilter,
  type JobResults,
  type JobSearchQuery,
} from '@creative-network/contract';
import { sql } from 'kysely';
import { canSeeJob, jobIsOpen } from '../../access/jobs.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { byTime, toPage } from '../../paging.ts';
import { jobCardRow, toJobCard, type JobCardRow } from './card.ts';
import { criteriaOf, meetsCriteria } from './filter.ts';

const COUNT_LIMIT = sql.lit(JOB_LIMITS.searchCount + 1);

function toCount(matches: number): JobCount {
  return { count: Math.min(matches, JOB_LIMITS.searchCount), more: matches > JOB_LIMITS.searchCount };
}

export async function searchJobs(ctx: Context, actor: Actor, query: JobSearchQuery): Promise<JobResults> {
  const [column, direction] =
    query.sort === 'newest' ? (['created_at', 'desc'] as const) : (['open_until', 'asc'] as const);
  const keyset = byTime(query, `job.${column}`, 'job.id', direction);
  const { rows } = await sql<{ card: JobCardRow; sort_key: Date; matches: number }>`
    with matching as (
      select job.id, job.${sql.ref(column)} from jobs job
      where ${jobIsOpen('job', ctx.clock.now())} and ${meetsCriteria(criteriaOf(query))} and ${keyset.after}
        and ${canSeeJob(actor, 'job')}
      order by ${keyset.order} limit ${query.cursor ? keyset.limit : COUNT_LIMIT})
    select ${jobCardRow(actor, 'job')} as card, job.${sql.ref(column)} as sort_key, (select count(*) from matching) as matches
    from (select id from matching job order by ${keyset.order} limit ${keyset.limit}) chosen join jobs job using (id)
    order by ${keyset.order}`.execute(ctx.db);
  return {
    ...toPage(
      rows,
      query.limit,
      (row) => [row.sort_key, row.card[0]],
      (row) => toJobCard(ctx, row.card),
    ),
    total: query.cursor ? null : toCount(rows[0]?.matches ?? 0),
  };
}

/** Counts the jobs that the filter would find if it took any currency and period, but does not find. */
export async function countOtherPayJobs(ctx: Context, actor: Actor, filter: JobFilter): Promise<JobCount> {
  const { currency, budgetPeriod, ...anyPay } = filter;
  const { rows } = await sql`select from jobs job
    where ${jobIsOpen('job', ctx.clock.now())} and ${meetsCriteria(criteriaOf(anyPay))}
      and not ${meetsCriteria(criteriaOf({ currency, budgetPeriod }))} and ${canSeeJob(actor, 'job')}
    limit ${COUNT_LIMIT}`.execute(ctx.db);
  return toCount(rows.length);
}
