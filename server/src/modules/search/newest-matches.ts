import { sql, type RawBuilder } from 'kysely';
import type { Predicate } from '../../access/profiles.ts';
import type { TimeKeyset } from '../../paging.ts';

/** How many of the newest rows are read before turning to the text index. */
export const RECENT_ROWS = 4_000;

export interface Wanted {
  table: 'posts' | 'portfolio_projects' | 'profiles';
  /** Conditions on `hit` that an index may answer. */
  matches: Predicate;
  /** Conditions on `hit` that are checked one row at a time, until the page is full. */
  allowed: Predicate;
}

/**
 * A subquery of the `id` and `created_at` of a page of matches. `keyset` is over `hit.created_at` and `hit.id`.
 *
 * A common word is found soonest by reading from the newest row on, and a rare one through the text index. The
 * planner cannot tell which a prefix is, so this tries the first way briefly and takes the second if that falls short.
 */
export function newestMatches({ table, matches, allowed }: Wanted, keyset: TimeKeyset): RawBuilder<unknown> {
  const { after, order, limit } = keyset;
  const from = sql.table(table);
  return sql`(with recent as materialized (
      select hit.id, hit.created_at
      from (select * from ${from} hit where ${after} order by ${order} limit ${sql.lit(RECENT_ROWS)}) hit
      where (select ${matches} and ${allowed}) order by ${order} limit ${limit}
    )
    select * from recent where (select count(*) from recent) = ${limit}
    union all (
      select hit.id, hit.created_at
      from (select * from (select * from ${from} hit where ${matches} offset 0) hit where ${after} order by ${order} offset 0) hit
      where (select count(*) from recent) < ${limit} and (select ${allowed}) order by ${order} limit ${limit}
    ))`;
}
