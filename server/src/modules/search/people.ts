import { handle, id, type FoundPerson, type Page, type PeopleQuery } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { cursorTime, decodeCursor, keysetAfter, toPage, type TimeKeyset } from '../../paging.ts';
import { matchesSearch, termsOfEachWord } from '../../platform/text-search.ts';
import { cardRow, toCard, type CardRow } from '../profiles/card.ts';
import { creatorMatches } from './creator-filter.ts';
import { isWanted, newestMatches, type Wanted } from './newest-matches.ts';

const tierTimeAndId = z.tuple([z.int().min(0).max(2), cursorTime, id]);

interface Row {
  tier: number;
  created_at: Date;
  card: CardRow;
  disciplines: string[];
}

/** The exact handle, then names, then headlines and skills: a page of each. No profile is in two tiers. */
function tiersOf(actor: Actor, query: PeopleQuery): ((keyset: TimeKeyset) => RawBuilder<unknown>)[] {
  const { q: typed = '' } = query;
  const visible = canSeeProfile(actor, 'hit.id');
  const anyone: Wanted = {
    table: 'profiles',
    column: 'search',
    terms: termsOfEachWord(typed),
    indexed: creatorMatches(query, 'hit'),
    allowed: visible,
  };
  if (!typed) return [(keyset) => newestMatches(anyone, keyset)];

  const isHandle = sql`hit.handle = ${handle.safeParse(typed).data ?? ''}`;
  const byHandle = ({
    after,
  }: TimeKeyset): RawBuilder<unknown> => sql`(select hit.id, hit.created_at from profiles hit
    where ${isHandle} and ${after} and ${isWanted({ ...anyone, terms: [] })})`;
  if (anyone.terms.length === 0) return [byHandle];

  const byName: Wanted = { ...anyone, column: 'name_search', allowed: sql`not ${isHandle} and ${visible}` };
  const byWords: Wanted = {
    ...anyone,
    allowed: sql`not ${matchesSearch('hit.name_search', typed)} and ${byName.allowed}`,
  };
  return [byHandle, (keyset) => newestMatches(byName, keyset), (keyset) => newestMatches(byWords, keyset)];
}

export async function searchPeople(
  ctx: Context,
  actor: Actor,
  query: PeopleQuery,
): Promise<Page<FoundPerson>> {
  const [reached = 0, ...position] = decodeCursor(query.cursor, tierTimeAndId) ?? [];
  const tiers = tiersOf(actor, query).map((pageOf, tier) => {
    const after = tier === reached && query.cursor ? (position as [Date, string]) : undefined;
    const hits = pageOf(keysetAfter(after, query.limit, 'hit.created_at', 'hit.id'));
    return sql`select ${sql.lit(tier)} as tier, * from ${hits} hit where ${sql.lit(tier >= reached)}`;
  });

  // The tiers run in turn, so one that fills the page spares those after it.
  const { rows } = await sql<Row>`
    select tier, hit.created_at, ${cardRow('person')} as card, person.disciplines
    from (${sql.join(tiers, sql` union all `)} limit ${sql.lit(query.limit + 1)}) hit
    join profiles person using (id) order by tier, hit.created_at desc, id desc`.execute(ctx.db);

  return toPage(
    rows,
    query.limit,
    ({ tier, created_at, card: [profileId] }) => [tier, created_at, profileId],
    ({ card, disciplines }) => ({ disciplines, ...toCard(ctx, card) }),
  );
}
