import type { ArtType, DiscoveryLane } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { DAY, HOUR } from '../../platform/clock.ts';

const TRENDING_WINDOW = 168 * HOUR;
const FRESH_WINDOW = 30 * DAY;

export interface RankedList {
  kind: DiscoveryLane | 'creators';
  discipline?: ArtType | undefined;
}

/** A query with an `id` column, and the order to put its rows in. It is the same for every reader. */
export interface Order {
  rows: RawBuilder<unknown>;
  by: RawBuilder<unknown>;
}

function recentWork({ discipline }: Partial<RankedList>, now: Date, window: number): RawBuilder<unknown> {
  return sql`(select id, author_id, engagement, created_at from posts
    where created_at >= ${new Date(now.getTime() - window)} and created_at <= ${now}
      and deleted_at is null and not is_private and shared_post_id is null
      and ${discipline ? sql`discipline = ${discipline}` : sql`true`})`;
}

// Private posts are left out, so that no order tells outsiders anything about them.
const attentionSoFar = sql`(select author_id, sum(engagement) as total from posts
  where engagement > 0 and not is_private group by author_id)`;

function trending(list: RankedList, now: Date): Order {
  const ageHours = sql`date_part('epoch', ${now}::timestamptz - created_at) / 3600`;
  return {
    rows: recentWork(list, now, TRENDING_WINDOW),
    by: sql`engagement / power(${ageHours} + 2, 1.5::float8) desc, created_at desc, id desc`,
  };
}

function inTurns(work: RawBuilder<unknown>): Order {
  return {
    rows: sql`(select id, created_at, coalesce(attention.total, 0) as attention,
        row_number() over (partition by author_id order by created_at desc, id desc) as turn
      from ${work} work left join ${attentionSoFar} attention using (author_id))`,
    by: sql`turn, attention, created_at desc, id desc`,
  };
}

function fresh(list: RankedList, now: Date): Order {
  return inTurns(recentWork(list, now, FRESH_WINDOW));
}

/** How Fresh opens: every creator's newest post. */
export function firstTurnOfFresh(now: Date): Order {
  return inTurns(sql`(select newest.* from profiles creator, lateral (
    select * from ${recentWork({}, now, FRESH_WINDOW)} work where author_id = creator.id
    order by created_at desc, id desc limit 1) newest)`);
}

/** The rest of Fresh. `firstTurn` selects the ids that it opened with. */
export function laterTurnsOfFresh(now: Date, firstTurn: RawBuilder<unknown>): Order {
  return inTurns(
    sql`(select * from ${recentWork({}, now, FRESH_WINDOW)} work where id not in (${firstTurn}))`,
  );
}

/** Attention to this week's work, discounted by the attention that the creator's other work has had. */
function creators(list: RankedList, now: Date): Order {
  return {
    rows: sql`(select author_id as id, week.latest,
        week.total / sqrt((coalesce(attention.total, 0) - week.total + 10)::float8) as rise
      from (select author_id, sum(engagement) as total, max(created_at) as latest
        from ${recentWork(list, now, TRENDING_WINDOW)} work group by author_id) week
      left join ${attentionSoFar} attention using (author_id))`,
    by: sql`rise desc, latest desc, id desc`,
  };
}

export function orderOf(list: RankedList, now: Date): Order {
  return { trending, fresh, creators }[list.kind](list, now);
}
