import { sql, type RawBuilder } from 'kysely';

/** A time as the API writes it. Node takes several times as long to make the same text. */
export function isoTime(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
