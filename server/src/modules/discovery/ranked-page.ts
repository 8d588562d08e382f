import { id, type Page, type PageQuery } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { decodeCursor, toPage } from '../../paging.ts';
import type { RankedList } from './orders.ts';
import type { Ranker } from './ranker.ts';
import { rankingSlice } from './ranking-store.ts';

const rankingAndPlace = z.tuple([id, z.int().min(0)]);
const WIDEST_SLICE = 20_000;

export interface RankedReader<Row, Item> {
  /** Selects, as `row`, the thing whose id is `ranked.id`, or nothing if this reader is not shown it. */
  row: RawBuilder<unknown>;
  toItem(row: Row): Item;
}

/** The order is the ranking's and holds still; what is shown of it is decided now, for this reader. */
export async function rankedPage<Row, Item>(
  ctx: Context,
  ranker: Ranker,
  list: RankedList,
  { cursor, limit }: PageQuery,
  reader: RankedReader<Row, Item>,
): Promise<Page<Item>> {
  const position = decodeCursor(cursor, rankingAndPlace);
  const ranking = await (position ? ranker.held(position[0]) : ranker.current(list));

  const rows: { row: Row; place: number }[] = [];
  let start = position?.[1] ?? 0;
  let width = limit * 2 + 10;
  while (rows.length <= limit && start < ranking.size) {
    // `offset 0` keeps this a look-up for each id in turn, which stops once the page is full.
    const shown = await sql<{ row: Row; place: number }>`
      select shown.row, ranked.place from ${rankingSlice(ranking.id, start, width)}, lateral (${reader.row} offset 0) shown
      order by ranked.place limit ${sql.lit(limit + 1)}`.execute(ctx.db);
    for (const { row, place } of shown.rows) rows.push({ row, place: start + place });
    start += width;
    width = Math.min(width * 8, WIDEST_SLICE);
  }
  return toPage(
    rows,
    limit,
    ({ place }) => [ranking.id, place],
    ({ row }) => reader.toItem(row),
  );
}
