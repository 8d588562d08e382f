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
import { opaque } from '../../platform/database/opaque.ts';
import { certainPrefixes } from '../../platform/text-search.ts';
import { jobCardRow, toJobCard, type JobCardRow } from './card.ts';
import { criteriaOf, meetsCriteria, type Criteria } from './filter.ts';

/**
 * How far a search goes in the list's order before it turns to the text index: in entries of the list's index, which
 * tell which jobs may have the words, and in jobs read. As subqueries, so that the planner does not sort them all instead.
 */
const SKIMMED = sql`(select 3000)`;
const READ = sql`(select 1500)`;

/** A budget is rare if so few of so many of the newest jobs meet it. */
const RARE_BUDGET = { jobs: sql.lit(3), among: sql.lit(100) };

const ORDERS = {
  newest: ['job.created_at', 'job.id', 'desc'],
  closing: ['job.open_until', 'job.id', 'asc'],
} as const;

interface Search extends Actor, Criteria {
  now: Date;
  prefixes: string | null;
}

function searchOf(ctx: Context, actor: Actor, filter: JobFilter): Search {
  // A job's words include its place, which a match must have unless remote work will do too.
  const prefixes = certainPrefixes([filter.q, filter.remote ? '' : filter.location].join(' '));
  return { now: ctx.clock.now(), prefixes, ...actor, ...criteriaOf(filter) };
}

/** Each art type has an index of its own by date. */
function shelfOf({ artType }: JobFilter): ArtType | undefined {
  return artType?.length === 1 ? artType[0] : undefined;
}

/**
 * The ways to put a search to the text index, of which exactly one holds. The index is slow to gather every job in a
 * wide budget, so it tests only a rare one; `is true` hides any other from it.
 */
function indexedTests(search: Search): { when: Predicate; test: Predicate }[] {
  const { budget_min, budget_max } = search;
  if (budget_min === null && budget_max === null) return [{ when: sql`true`, test: meetsCriteria(search) }];
  const inBudget = meetsCriteria({ ...criteriaOf({}), budget_min, budget_max });
  const inTheRest = meetsCriteria({ ...search, budget_min: null, budget_max: null });
  const isRare = sql<boolean>`(select count(*) <= ${RARE_BUDGET.jobs} from (
    select * from jobs where status = 'open' order by created_at desc limit ${RARE_BUDGET.among}) job where ${inBudget})`;
  // True of every job. Given a budget alone, the planner would sooner read the whole table.
  const hasFacets = sql`job.facets @@ (select 'paid | not_paid'::tsquery)`;
  return [
    { when: isRare, test: sql`${meetsCriteria(search)} and ${hasFacets}` },
    { when: sql`not ${isRare}`, test: sql`${inTheRest} and ${inBudget} is true` },
  ];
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
  const allowed = sql`${also} and ${canSeeJob(search, 'job')}`;
  const wanted = sql`${meetsCriteria(search)} and ${allowed}`;
  const inOrder = sql`from jobs job where ${listed} and ${shelf ? sql`job.art_type = ${sql.lit(shelf)}` : sql`true`} order by ${keyset.order}`;

  const bits = sql`(select word_bits(${search.prefixes}::tsvector))`;
  const walk =
    search.prefixes === null
      ? sql`(select * ${inOrder} limit ${READ}) job where ${wanted}`
      : sql`(select id, created_at, open_until from (select id, created_at, open_until, word_bits ${inOrder} limit ${SKIMMED}) job
          where (word_bits | ${bits}) = word_bits order by ${keyset.order} limit ${READ}) job,
        lateral (select job.id as candidate) entry, lateral (select from jobs job where job.id = candidate and ${wanted} offset 0) matching`;

  const indexed = indexedTests(search).map(
    ({ when, test }) => sql`(select id, created_at, open_until from jobs job
      where ${when} and ${listed} and ${test} and ${allowed} offset 0)`,
  );

  return sql`with walked as (select job.id from ${walk} order by ${keyset.order} limit ${keyset.limit})
    select id from walked where (select count(*) from walked) = ${keyset.limit}
    union all
    (select job.id from (${sql.join(indexed, sql` union all `)}) job
      where (select count(*) from walked) < ${keyset.limit} order by ${keyset.order} limit ${keyset.limit})`;
}

export async function searchJobs(ctx: Context, actor: Actor, query: JobSearchQuery): Promise<Page<JobCard>> {
  const { sort, limit } = query;
  const shelf = sort === 'newest' ? shelfOf(query) : undefined;
  const [afterTime = null, afterId = null] = decodeCursor(query.cursor, timeAndId) ?? [];
  const values = { afterTime, afterId, ...searchOf(ctx, actor, query) };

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
