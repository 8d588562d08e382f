import {
  JOB_LIMITS,
  type ArtType,
  type JobCard,
  type JobCount,
  type JobCounts,
  type JobFilter,
  type JobSearchQuery,
  type Page,
} from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { canSeeJob } from '../../access/jobs.ts';
import type { Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import {
  decodeCursor,
  keysetAfter,
  timeAndId,
  toPage,
  type TimeKeyset,
  type TimeOrder,
} from '../../paging.ts';
import { runCompiledOnce } from '../../platform/database/compile-once.ts';
import { certainPrefixes } from '../../platform/text-search.ts';
import { jobCardRow, toJobCard, type JobCardRow } from './card.ts';
import { criteriaOf, meetsCriteria, opaque, type Criteria } from './filter.ts';

/**
 * How far a search goes in the list's order before it turns to the text index: in entries of the list's index, which
 * tell which jobs may have the words, and in jobs read. As subqueries, so that the planner does not sort them all instead.
 */
const SKIMMED = sql`(select 8000)`;
const READ = sql`(select 1500)`;

const ORDERS = {
  newest: ['job.created_at', 'job.id', 'desc'],
  closing: ['job.open_until', 'job.id', 'asc'],
} as const;

interface Search extends Actor, Criteria {
  now: Date;
  prefixes: string | null;
}

function searchOf(ctx: Context, actor: Actor, filter: JobFilter): Search {
  return { ...actor, ...criteriaOf(filter), now: ctx.clock.now(), prefixes: certainPrefixes(filter.q ?? '') };
}

/** Each art type has an index of its own by date. */
function shelfOf({ artType }: JobFilter): ArtType | undefined {
  return artType?.length === 1 ? artType[0] : undefined;
}

/**
 * Selects the ids of the keyset's first matches. Common matches are soonest found by reading jobs in order, and rare
 * ones through the text index; each way is 10 to 50 times slower at the other's work. A prepared plan cannot know
 * which it faces, so this tries the first, and runs the second only if that comes up short.
 */
function firstMatches(
  search: Search,
  shelf: ArtType | undefined,
  keyset: TimeKeyset,
  also: Predicate = sql`true`,
): RawBuilder<unknown> {
  const listed = sql`job.status = 'open' and job.open_until > ${opaque(search.now, 'timestamptz')} and ${keyset.after}`;
  const wanted = sql`${meetsCriteria(search)} and ${also} and ${canSeeJob(search, 'job')}`;
  const inOrder = sql`from jobs job where ${listed} and ${shelf ? sql`job.art_type = ${sql.lit(shelf)}` : sql`true`} order by ${keyset.order}`;

  const bits = sql`(select word_bits(${search.prefixes}::tsvector))`;
  const walk =
    search.prefixes === null
      ? sql`(select * ${inOrder} limit ${READ}) job where ${wanted}`
      : sql`(select id, created_at, open_until from (select id, created_at, open_until, word_bits ${inOrder} limit ${SKIMMED}) job
          where (word_bits | ${bits}) = word_bits order by ${keyset.order} limit ${READ}) job,
        lateral (select job.id as candidate) entry, lateral (select from jobs job where job.id = candidate and ${wanted} offset 0) matching`;

  return sql`with walked as (select job.id from ${walk} order by ${keyset.order} limit ${keyset.limit})
    select id from walked where (select count(*) from walked) = ${keyset.limit}
    union all
    (select job.id from (select id, created_at, open_until from jobs job where ${listed} and ${wanted} offset 0) job
      where (select count(*) from walked) < ${keyset.limit} order by ${keyset.order} limit ${keyset.limit})`;
}

export async function searchJobs(ctx: Context, actor: Actor, query: JobSearchQuery): Promise<Page<JobCard>> {
  const { sort, limit } = query;
  const shelf = sort === 'newest' ? shelfOf(query) : undefined;
  const [afterTime = null, afterId = null] = decodeCursor(query.cursor, timeAndId) ?? [];
  const values = { ...searchOf(ctx, actor, query), afterTime, afterId };

  const rows = await runCompiledOnce(ctx.db, `jobs ${sort} ${shelf} ${limit}`, values, (search) => {
    const position =
      search.afterTime && search.afterId ? ([search.afterTime, search.afterId] as [Date, string]) : undefined;
    const order: TimeOrder = ORDERS[sort];
    const keyset = keysetAfter(position, limit, ...order);
    return sql<{ card: JobCardRow; sort_key: number }>`
      select ${jobCardRow(search, 'job')} as card, date_part('epoch', ${sql.ref(order[0])}) as sort_key
      from jobs job where job.id = any(array(${firstMatches(search, shelf, keyset)}))
      order by ${keyset.order}`;
  });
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
  const keyset = keysetAfter(undefined, cap, ...ORDERS.newest);
  const { rows } = await firstMatches(searchOf(ctx, actor, filter), shelfOf(filter), keyset, also).execute(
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
