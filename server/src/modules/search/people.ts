import { handle, id, type FoundPerson, type Page, type PeopleQuery } from '@creative-network/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { canSeeProfile, type Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { byTime, cursorTime, decodeCursor, encodeCursor, toPage } from '../../paging.ts';
import { matchesSearch } from '../../platform/text-search.ts';
import { cardRow, toCard, type CardRow } from '../profiles/card.ts';
import { creatorMatches } from './creator-filter.ts';
import { newestMatches } from './newest-matches.ts';

const tierTimeAndId = z.tuple([z.int().min(0).max(2), cursorTime, id]);

interface Row {
  tier: number;
  created_at: Date;
  card: CardRow;
  disciplines: string[];
}

/** The exact handle, then names, then headlines and skills. No profile is in two tiers. */
function tiersOf(typed: string | undefined): Predicate[] {
  if (!typed) return [sql`true`];
  const isHandle = sql`hit.handle = ${handle.safeParse(typed).data ?? ''}`;
  const isName = matchesSearch('hit.name_search', typed);
  return [
    sql`${isHandle}`,
    sql`${isName} and not ${isHandle}`,
    sql`${matchesSearch('hit.search', typed)} and not ${isName} and not ${isHandle}`,
  ];
}

export async function searchPeople(
  ctx: Context,
  actor: Actor,
  query: PeopleQuery,
): Promise<Page<FoundPerson>> {
  const [reached = 0, ...position] = decodeCursor(query.cursor, tierTimeAndId) ?? [];
  const tiers = tiersOf(query.q).map((inTier, tier) => {
    const cursor = query.cursor && tier === reached ? encodeCursor(position) : undefined;
    const hits = newestMatches(
      {
        table: 'profiles',
        matches: sql`${inTier} and ${creatorMatches(query, 'hit')}`,
        allowed: canSeeProfile(actor, 'hit.id'),
      },
      byTime({ limit: query.limit, cursor }, 'hit.created_at', 'hit.id'),
    );
    return sql`select ${sql.lit(tier)} as tier, * from ${hits} hit where ${sql.lit(tier >= reached)}`;
  });

  const { rows } = await sql<Row>`
    select tier, hit.created_at, ${cardRow('person')} as card, person.disciplines
    from (${sql.join(tiers, sql` union all `)} order by tier, created_at desc, id desc limit ${sql.lit(query.limit + 1)}) hit
    join profiles person using (id) order by tier, hit.created_at desc, id desc`.execute(ctx.db);

  return toPage(
    rows,
    query.limit,
    ({ tier, created_at, card: [profileId] }) => [tier, created_at, profileId],
    ({ card, disciplines }) => ({ ...toCard(ctx, card), disciplines }),
  );
}
