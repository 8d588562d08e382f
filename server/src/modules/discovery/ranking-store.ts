import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import { fromNow, MINUTE } from '../../platform/clock.ts';
import type { Order } from './orders.ts';

/** A ranking stays this long after a page of it was last served. */
const HOLD = 35 * MINUTE;
/** Each renewal adds a margin, so that most pages write nothing. */
export const RENEWAL_MARGIN = 5 * MINUTE;

const ID_BYTES = sql.lit(16);

export interface Ranking {
  id: string;
  size: number;
  /** It holds only the first turn of Fresh, and the list goes on after it. */
  isFirstTurn?: boolean;
}

/** Sorts inside the database, and writes nothing if that order is already stored. */
export async function storeRanking(ctx: Context, { rows, by }: Order): Promise<Ranking> {
  const { rows: stored } = await sql<Ranking>`
    with sorted as (select coalesce(string_agg(uuid_send(id), '' order by ${by}), '') as ids from ${rows} candidate),
    named as (select encode(substring(sha256(ids) for ${ID_BYTES}), 'hex')::uuid as id, ids from sorted),
    written as (
      insert into rankings (id, ids, kept_until)
      select id, ids, ${fromNow(ctx.clock, HOLD + RENEWAL_MARGIN)} from named
      where not exists (select from rankings where id = named.id and kept_until > ${fromNow(ctx.clock, HOLD)})
      on conflict (id) do update set kept_until = excluded.kept_until
    )
    select id, length(ids) / ${ID_BYTES} as size from named`.execute(ctx.db);
  return stored[0] as Ranking;
}

export function renewRanking(ctx: Context, id: string): Promise<Ranking | undefined> {
  return ctx.db
    .updateTable('rankings')
    .set({ kept_until: fromNow(ctx.clock, HOLD + RENEWAL_MARGIN) })
    .where('id', '=', id)
    .returning(['id', sql<number>`length(ids) / ${ID_BYTES}`.as('size')])
    .executeTakeFirst();
}

export type Slice = Record<'rankingId' | 'start' | 'count', string>;

/** For `from`: `count` ids of a ranking from `start` on, as `ranked (id, place)`, with `place` counting from 1. */
export function rankingSlice({ rankingId, start, count }: Slice): RawBuilder<unknown> {
  return sql`unnest((
      select array(select encode(substring(slice from byte for ${ID_BYTES}), 'hex')::uuid
        from generate_series(1, length(slice), ${ID_BYTES}) byte)
      from (select substring(ids from ${start}::int * ${ID_BYTES} + 1 for ${count}::int * ${ID_BYTES}) as slice
        from rankings where id = ${rankingId} offset 0) stored
    )) with ordinality ranked (id, place)`;
}
