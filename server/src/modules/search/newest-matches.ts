import { sql, type RawBuilder } from 'kysely';
import type { Predicate } from '../../access/profiles.ts';
import type { TimeKeyset } from '../../paging.ts';
import { opaque } from '../../platform/database/opaque.ts';

/** How many of the newest rows are read to learn how common the matches are. */
export const SAMPLED_ROWS = 400;
/** How many rows can be read in order for the price of fetching one through the text index. */
const SKIMMED_PER_FETCH = sql.lit(4);
/** A word that so few of the sampled rows have may be rare, and one that so many have is everywhere. */
const BY_CHANCE = sql.lit(1);
const EVERYWHERE = sql.lit(SAMPLED_ROWS / 10);

/** What is wanted of the row named `hit`. */
export interface Wanted {
  table: 'posts' | 'portfolio_projects' | 'profiles';
  /** A `tsvector` column, which must match every `tsquery` in `terms`. */
  column: 'search' | 'name_search';
  terms: string[];
  /** Other conditions that the text index answers. */
  indexed?: Predicate;
  /** Those of `indexed` that also have an index by time. */
  shelf?: Predicate;
  /** Nothing older is wanted. */
  since?: RawBuilder<Date>;
  /** Conditions that are checked one row at a time, until the page is full. */
  allowed: Predicate;
}

const ANY = sql<boolean>`true`;

function hasWords({ column, terms }: Wanted, query = opaque(terms.join(' & '), 'tsquery')): Predicate {
  return terms.length > 0 ? sql`hit.${sql.ref(column)} @@ ${query}` : ANY;
}

function isInRange({ shelf = ANY, since }: Wanted): Predicate {
  return since ? sql`${shelf} and hit.created_at >= ${since}` : shelf;
}

/** The row is wanted. In a scalar subquery, so that the planner neither makes it a join nor uses the text index. */
export function isWanted(wanted: Wanted): Predicate {
  const { indexed = ANY, allowed } = wanted;
  return sql`${isInRange(wanted)} and (select ${hasWords(wanted)} and ${indexed} and ${allowed})`;
}

/** The index lists every row of each prefix that it is given, so beside a rare word it is spared the commonest. */
function tellingTerms({ column, terms }: Wanted, sample: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(with counted as materialized (
      select term, (select count(*) from ${sample} hit where hit.${sql.ref(column)} @@ term) as hits
      from unnest(${opaque(terms, 'tsquery[]')}::tsquery[]) term
    )
    select string_agg('(' || term::text || ')', ' & ')::tsquery from counted
    where hits < ${EVERYWHERE} or (select min(hits) from counted) > ${BY_CHANCE})`;
}

/**
 * A subquery of the `id` and `created_at` of a page of matches, in order. `keyset` is over `hit.created_at` and `hit.id`.
 *
 * A common word is found soonest by reading from the newest row on, and a rare one through the text index, which must
 * fetch and sort every match. The planner cannot tell which a prefix is. So this estimates the matches from a sample,
 * reads in order for as long as the index would take, and turns to the index only if that falls short.
 */
export function newestMatches(wanted: Wanted, { after, order, limit }: TimeKeyset): RawBuilder<unknown> {
  const { table, indexed = ANY, allowed } = wanted;
  const from = sql`from ${sql.table(table)} hit`;
  const sampled = sql.lit(SAMPLED_ROWS);
  const sample = sql`(select * ${from} where ${after} order by ${order} limit ${sampled})`;
  const tableSize = sql`(select greatest(reltuples, ${sampled}) from pg_class where oid = ${sql.lit(table)}::regclass)`;
  const inOrder = sql`${from} where ${isInRange(wanted)} and ${after} order by ${order}`;
  const reach = sql`(select length from reach)`;
  const readItAll = wanted.since ? sql`(select true ${inOrder} offset ${reach} limit 1) is null` : sql`false`;
  const words = hasWords(wanted);
  const indexedWords = wanted.terms.length > 1 ? hasWords(wanted, tellingTerms(wanted, sample)) : words;

  return sql`(with reach as materialized (
      select (greatest(count(*) - ${BY_CHANCE}, 0) * ${tableSize} / ${sampled} * ${SKIMMED_PER_FETCH})::bigint as length
      from ${sample} hit where ${words} and ${indexed}
    ),
    skimmed as materialized (
      select hit.id, hit.created_at from (select * ${inOrder} limit ${reach}) hit
      where ${words} and ${indexed} and (select ${allowed}) order by ${order} limit ${limit}
    ),
    outcome as materialized (select count(*) = ${limit} or ${readItAll} as is_whole from skimmed)
    (select * from skimmed hit where (select is_whole from outcome) order by ${order} limit ${limit})
    union all (
      select hit.id, hit.created_at
      from (select * from (select * ${from} where ${indexedWords} and ${indexed} offset 0) hit
        where ${after} order by ${order} offset 0) hit
      where not (select is_whole from outcome) and ${isWanted(wanted)} order by ${order} limit ${limit}
    ))`;
}
