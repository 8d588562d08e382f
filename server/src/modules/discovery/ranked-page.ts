import { id, type Page, type RankedQuery } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { decodeCursor, toPage } from '../../paging.ts';
import { runCompiledOnce } from '../../platform/database/compile-once.ts';
import type { RankedList } from './orders.ts';
import type { Ranker } from './ranker.ts';
import { rankingSlice, type Ranking, type Slice } from './ranking-store.ts';

/** The last key is 1 in the first turn of Fresh. */
const rankingAndPlace = z.tuple([id, z.int().min(0), z.literal([0, 1]).optional()]);
const WIDEST_SLICE = 20_000;

interface Placed<Row> {
  row: Row;
  place: number;
}

interface RankedView<Row, Item> {
  name: string;
  /** Selects, as `row`, the thing whose id is `ranked.id`, or nothing if the reader is not shown it. */
  select(reader: Actor): RawBuilder<unknown>;
  toItem(ctx: Context, reader: Actor, row: Row): Item;
}

type RankedPager<Item> = (
  ctx: Context,
  ranker: Ranker,
  reader: Actor,
  query: RankedQuery & RankedList,
) => Promise<Page<Item>>;

/** The order is the ranking's and holds still; what is shown of it is decided on each page, for its reader. */
export function rankedPager<Row, Item>(view: RankedView<Row, Item>): RankedPager<Item> {
  return async (ctx, ranker, reader, { cursor, limit, ...list }) => {
    const position = decodeCursor(cursor, rankingAndPlace);
    let ranking = position
      ? { isFirstTurn: position[2] === 1, ...(await ranker.held(position[0])) }
      : await ranker.current(list);
    // `offset 0` keeps this a look-up for each id in turn, which stops once the page is full.
    const read = ({ rankingId, start, count }: Slice): Promise<Placed<Row>[]> =>
      runCompiledOnce(
        ctx.db,
        `${view.name} ${limit}`,
        { rankingId, start, count, ...reader },
        (values) => sql<Placed<Row>>`select shown.row, ranked.place
        from ${rankingSlice(values)}, lateral (${view.select(values)} offset 0) shown
        order by ranked.place limit ${sql.lit(limit + 1)}`,
      );

    const rows: (Placed<Row> & { ranking: Ranking })[] = [];
    let start = position?.[1] ?? 0;
    let count = limit * 2 + 10;
    while (rows.length <= limit && (start < ranking.size || ranking.isFirstTurn)) {
      if (start >= ranking.size) [ranking, start] = [await ranker.after(ranking), 0];
      const slice = { rankingId: ranking.id, start: String(start), count: String(count) };
      for (const { row, place } of await read(slice)) rows.push({ row, place: start + place, ranking });
      start += count;
      count = Math.min(count * 8, WIDEST_SLICE);
    }
    return toPage(
      rows,
      limit,
      (last) => [last.ranking.id, last.place, last.ranking.isFirstTurn ? 1 : 0],
      ({ row }) => view.toItem(ctx, reader, row),
    );
  };
}
