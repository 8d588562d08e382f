import { sql, type RawBuilder } from 'kysely';

/** Hides a value from the planner, which then keeps one plan. Planning each search anew costs more than running it. */
export function opaque(value: unknown, type: string): RawBuilder<unknown> {
  return sql`(select ${value}::${sql.raw(type)})`;
}
