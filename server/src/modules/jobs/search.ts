import {
  JOB_LIMITS,
  type JobCard,
  type JobCount,
  type JobCounts,
  type JobFilter,
  type JobSearchQuery,
  type JobSort,
  type Page,
} from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { canSeeJob } from '../../access/jobs.ts';
import type { Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { byTime, toPage, type TimeKeyset } from '../../paging.ts';
import { jobCardRow, toJobCard, type JobCardRow } from './card.ts';
import { criteriaOf, meetsCriteria, opaque } from './filter.ts';

/** How many jobs a search reads in order before it turns to the text index. */
const WALK = sql.lit(2_000);

type Search = JobFilter & { sort: JobSort };

const ORDERS = { newest: ['job.created_at', 'desc'], closing: ['job.open_until', 'asc'] } as const;

/**
 * Selects the ids of the keyset's first matches. Common matches are soonest found by reading jobs in order, and rare
 * ones through the text index; each way is 10 to 50 times slower at the other's work. A prepared plan cannot know
 * which it faces, so this tries the first, and runs the second only if that comes up short.
 */
function firstMatches(
  ctx: Context,
  actor: Actor,
  search: Search,
  keyset: TimeKeyset,
  also: Predicate = sql`true`,
): RawBuilder<unknown> {
  const listed = sql`job.status = 'open' and job.open_until > ${opaque(ctx.clock.now(), 'timestamptz')} and ${keyset.after}`;
  const wanted = sql`${meetsCriteria(criteriaOf(search))} and ${also} and ${canSeeJob(actor, 'job')}`;
  // Each art type has its own index by date.
  const onlyArt = search.sort === 'newest' && search.artType?.length === 1 && search.artType[0];
  const shelf = onlyArt ? sql`job.art_type = ${sql.lit(onlyArt)}` : sql`true`;
  return sql`with walked as (
      select job.id from (select * from jobs job where ${listed} and ${shelf} order by ${keyset.order} limit ${WALK}) job
      where ${wanted} order by ${keyset.order} limit ${keyset.limit})
    select id from walked where (select count(*) from walked) = ${keyset.limit}
    union all
    (select job.id from (select id, created_at, open_until from jobs job where ${listed} and ${wanted} offset 0) job
      where (select count(*) from walked) < ${keyset.limit} order by ${keyset.order} limit ${keyset.limit})`;
}

export async function searchJobs(ctx: Context, actor: Actor, query: JobSearchQuery): Promise<Page<JobCard>> {
  const [column, direction] = ORDERS[query.sort];
  const keyset = byTime(query, column, 'job.id', direction);
  const { rows } = await sql<{ card: JobCardRow; sort_key: number }>`
    select ${jobCardRow(actor, 'job')} as card, date_part('epoch', ${sql.ref(column)}) as sort_key
    from jobs job where job.id = any(array(${firstMatches(ctx, actor, query, keyset)}))
    order by ${keyset.order}`.execute(ctx.db);
  return toPage(
    rows,
    query.limit,
    (row) => [Math.round(row.sort_key * 1_000), row.card[0]],
    (row) => toJobCard(ctx, row.card),
  );
}

async function countMatches(
  ctx: Context,
  actor: Actor,
  filter: JobFilter,
  also?: Predicate,
): Promise<JobCount> {
  const cap = JOB_LIMITS.searchCount;
  const keyset = byTime({ limit: cap }, 'job.created_at', 'job.id');
  const { rows } = await firstMatches(ctx, actor, { ...filter, sort: 'newest' }, keyset, also).execute(
    ctx.db,
  );
  return { count: Math.min(rows.length, cap), more: rows.length > cap };
}

/** Counting costs several times what a page does, so it is asked for apart and never holds the page up. */
export async function countJobs(ctx: Context, actor: Actor, filter: JobFilter): Promise<JobCounts> {
  const { currency, budgetPeriod, ...anyPay } = filter;
  const inOtherPay = sql<boolean>`not ${meetsCriteria(criteriaOf({ currency, budgetPeriod }))}`;
  return {
    total: await countMatches(ctx, actor, filter),
    otherPay:
      (currency ?? budgetPeriod)
        ? await countMatches(ctx, actor, anyPay, inOtherPay)
        : { count: 0, more: false },
  };
}
