import type { Availability, ProfileCard, ProfileKind } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import { lastingUrl } from '../media/view.ts';

export type CardRow = [
  id: string,
  kind: ProfileKind,
  handle: string,
  displayName: string,
  headline: string | null,
  location: string | null,
  availability: Availability | null,
  avatarMediaId: string | null,
];

const CARD_COLUMNS = [
  'id',
  'kind',
  'handle',
  'display_name',
  'headline',
  'location',
  'availability',
  'avatar_media_id',
];

/** Selects the `profiles` row named `alias` for `toCard`. */
export function cardRow(alias: string): RawBuilder<CardRow> {
  return sql.raw(`json_build_array(${CARD_COLUMNS.map((column) => `${alias}.${column}`).join(', ')})`);
}

/** Selects, for `toCard`, the profile whose id is in `idColumn`. The caller has checked that it may be seen. */
export function cardOf(idColumn: string): RawBuilder<CardRow> {
  return sql`(select ${cardRow('card')} from profiles card where card.id = ${sql.ref(idColumn)})`;
}

export function toCard(ctx: Context, row: CardRow): ProfileCard {
  const [id, kind, handle, displayName, headline, location, availability, avatarMediaId] = row;
  return {
    id,
    kind,
    handle,
    displayName,
    headline,
    location,
    availability,
    avatarUrl: lastingUrl(ctx, avatarMediaId),
  };
}
