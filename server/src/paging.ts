import { id, type Page, type PageQuery } from '@creative-network/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { fieldRefusal } from './errors.ts';
import { opaque } from './platform/database/opaque.ts';

/** Where a page ended: the last row's sort keys. Dates travel as milliseconds. */
type CursorKeys = readonly (string | number | Date | null)[];

export const cursorTime = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0))
  .transform((milliseconds) => new Date(milliseconds));
export const timeAndId = z.tuple([cursorTime, id]);

function encodeCursor(keys: CursorKeys): string {
  const plain = keys.map((key) => (key instanceof Date ? key.getTime() : key));
  return Buffer.from(JSON.stringify(plain)).toString('base64url');
}

export function decodeCursor<Keys>(cursor: string | undefined, keys: z.ZodType<Keys>): Keys | undefined {
  if (cursor === undefined) return undefined;
  try {
    return keys.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw fieldRefusal('cursor', 'This cursor is not from this list');
  }
}

/** Makes a page from a query that asked for `limit + 1` rows; the extra one shows that there is more. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keysOf: (row: Row) => CursorKeys,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(toItem), nextCursor: last ? encodeCursor(keysOf(last)) : null };
}

export interface TimeKeyset {
  /** For `where`: the rows past the cursor. */
  after: RawBuilder<SqlBool>;
  /** For `order by`. */
  order: RawBuilder<unknown>;
  /** For `limit`. A literal, so that a prepared statement's plan knows how few rows are wanted. */
  limit: RawBuilder<number>;
}

export type TimeOrder = readonly [timeColumn: string, idColumn: string, direction?: 'desc' | 'asc'];

/** The parts of a list ordered by a time, then an id. Its cursor's keys are `[time, id]`. */
export function byTime(query: PageQuery, ...order: TimeOrder): TimeKeyset {
  return keysetAfter(decodeCursor(query.cursor, timeAndId), query.limit, ...order);
}

/** The same, for a cursor that is already decoded. */
export function keysetAfter(
  position: [Date, string] | undefined,
  limit: number,
  ...[timeColumn, idColumn, direction = 'desc']: TimeOrder
): TimeKeyset {
  const [time, key] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const beyond = sql.raw(direction === 'desc' ? '<' : '>');
  return {
    // Shown how near the list's end a cursor is, the planner would plan each late page anew.
    after: position
      ? sql`(${time}, ${key}) ${beyond} (${opaque(position[0], 'timestamptz')}, ${opaque(position[1], 'uuid')})`
      : sql`true`,
    order: sql`${time} ${sql.raw(direction)}, ${key} ${sql.raw(direction)}`,
    limit: sql.lit(limit + 1),
  };
}
