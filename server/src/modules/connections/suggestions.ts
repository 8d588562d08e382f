import {
  DECLINE_WAIT_DAYS,
  id,
  type Page,
  type PageQuery,
  type Suggestion,
} from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { canSeeProfile, connectionIds, type Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { cursorTime, decodeCursor, toPage } from '../../paging.ts';
import { DAY, fromNow } from '../../platform/clock.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';

interface Row {
  id: string;
  created_at: Date;
  disciplines: string[];
  mutuals: number;
  shared: number;
  card: CardRow;
}

/** A run of the ranking that one index can produce. `floor` is the least `[mutuals, shared]` in it. */
interface Tier {
  floor: [number, number];
  source: RawBuilder<unknown>;
  mutuals: RawBuilder<unknown>;
  filter: Predicate;
  /** Left out where it is the same for every row, so that the newest-first index gives the order. */
  ranks?: true;
}

const position = z.tuple([z.int32().min(0), z.int32().min(0), cursorTime, id]);

/** A subquery with one row for each path from the actor, through a connection, to another profile. */
function secondDegree(actor: Actor): RawBuilder<unknown> {
  return sql`(select reached.id from ${connectionIds(actor.profileId)} friend,
    lateral (select id from ${connectionIds(sql.ref('friend.id'))} theirs offset 0) reached
    where ${canSeeProfile(actor, 'friend.id')})`;
}

function sharedCount(mine: string[]): RawBuilder<number> {
  return sql`(${sql.join([sql`0`, ...mine.map((each) => sql`(${each} = any(p.disciplines))::int`)], sql` + `)})`;
}

function tiersFor(actor: Actor, mine: string[]): Tier[] {
  const pairs = mine.flatMap((first, index) => mine.slice(index + 1).map((second) => [first, second]));
  const holdsAPair = sql.join(
    pairs.map((pair) => sql`p.disciplines @> ${pair}::text[]`),
    sql` or `,
  );
  const distant = (shared: number, filter: RawBuilder<unknown>): Tier => ({
    floor: [0, shared],
    source: sql`profiles p`,
    mutuals: sql`0`,
    filter: sql`(${filter}) and p.id not in ${secondDegree(actor)}`,
  });
  const sharesAny = sql`p.disciplines && ${mine}::text[]`;
  const near: Tier = {
    floor: [1, 0],
    // Sorted first and looked up one by one, so that only the leading profiles are read.
    source: sql`(select id, count(*)::int as paths from ${secondDegree(actor)} path group by id order by paths desc) near,
      lateral (select id, account_id, disciplines, created_at from profiles where id = near.id offset 0) p`,
    mutuals: sql`near.paths`,
    filter: sql`true`,
    ranks: true,
  };
  return [
    near,
    ...(mine.length >= 2 ? [{ ...distant(2, holdsAPair), ranks: true as const }] : []),
    ...(mine.length >= 1 ? [distant(1, sql`${sharesAny} and ${sharedCount(mine)} = 1`)] : []),
    distant(0, sql`not ${sharesAny}`),
  ];
}

/** Not the actor's own, nor anyone already connected, asked, asking or lately declined. */
function isStranger(ctx: Context, actor: Actor): Predicate {
  const waitStart = fromNow(ctx.clock, -DECLINE_WAIT_DAYS * DAY);
  const isOpen = sql`(status in ('pending', 'accepted') or (status = 'declined' and changed_at > ${waitStart}))`;
  return sql`p.account_id <> ${actor.accountId} and p.id not in (
    select addressee_id from connections where requester_id = ${actor.profileId} and ${isOpen}
    union all select requester_id from connections where addressee_id = ${actor.profileId} and ${isOpen})`;
}

export async function listSuggestions(
  ctx: Context,
  actor: Actor,
  query: PageQuery,
): Promise<Page<Suggestion>> {
  const after = decodeCursor(query.cursor, position);
  const { disciplines: mine } = await ctx.db
    .selectFrom('profiles')
    .select('disciplines')
    .where('id', '=', actor.profileId)
    .executeTakeFirstOrThrow();

  const rows: Row[] = [];
  for (const { floor, source, mutuals, filter, ranks } of tiersFor(actor, mine)) {
    if (rows.length > query.limit) break;
    if (after && (after[0] - floor[0] || after[1] - floor[1]) < 0) continue;

    const isSameRank = after?.[0] === floor[0] && after[1] === floor[1];
    const isPast = !after
      ? sql`true`
      : isSameRank && !ranks
        ? sql`(p.created_at, p.id) < (${after[2]}, ${after[3]})`
        : sql`(${mutuals}, ${sharedCount(mine)}, p.created_at, p.id) < (${sql.join(after)})`;
    const order = sql.raw(`${ranks ? 'mutuals desc, shared desc, ' : ''}created_at desc, id desc`);
    const tier = await sql<Row>`
      select chosen.*, ${cardOf('chosen.id')} as card from (
        select p.id, p.created_at, p.disciplines, ${mutuals} as mutuals, ${sharedCount(mine)} as shared
        from ${source}
        where ${filter} and ${isPast} and ${isStranger(ctx, actor)} and ${canSeeProfile(actor, 'p.id')}
        order by ${order} limit ${sql.lit(query.limit + 1)}
      ) chosen order by ${order}`.execute(ctx.db);
    rows.push(...tier.rows);
  }

  return toPage(
    rows,
    query.limit,
    (row) => [row.mutuals, row.shared, row.created_at, row.id],
    (row) => ({
      profile: toCard(ctx, row.card),
      mutualCount: row.mutuals,
      sharedDisciplines: row.disciplines.filter((each) => mine.includes(each)),
    }),
  );
}
