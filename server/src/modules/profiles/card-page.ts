import type { Page, PageQuery, ProfileCard } from '@creative-network/contract';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../context.ts';
import { byTime, toPage } from '../../paging.ts';
import { cardOf, toCard, type CardRow } from './card.ts';

interface Entry {
  profile_id: string;
  /** The list is in order of `time`, then `key`. */
  time: Date;
  key: string;
}

/** One page of a list of people, newest first unless told. `entries` leaves out those who may not be seen. */
export async function pageOfCards<Row extends Entry, Item>(
  ctx: Context,
  query: PageQuery,
  entries: Expression<Row>,
  toItem: (profile: ProfileCard, row: Row) => Item,
  direction?: 'asc',
): Promise<Page<Item>> {
  const keyset = byTime(query, 'entry.time', 'entry.key', direction);
  const { rows } = await sql<Row & { card: CardRow }>`
    select entry.*, ${cardOf('entry.profile_id')} as card from ${entries} entry
    where ${keyset.after} order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  return toPage(
    rows,
    query.limit,
    (row) => [row.time, row.key],
    (row) => toItem(toCard(ctx, row.card), row),
  );
}
