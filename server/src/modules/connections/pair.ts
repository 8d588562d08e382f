import { sql, type RawBuilder } from 'kysely';
import type { Predicate } from '../../access/profiles.ts';
import { takeTurn, type Context } from '../../context.ts';

/** The `connections` row is the one pending or accepted connection between two profiles. */
export function isLiveBetween(one: string, other: string | RawBuilder<unknown>): Predicate {
  return sql`(least(requester_id, addressee_id) = least(${one}::uuid, ${other}::uuid)
    and greatest(requester_id, addressee_id) = greatest(${one}::uuid, ${other}::uuid)
    and status in ('pending', 'accepted'))`;
}

/** Makes requests, answers and blocks between two profiles take turns, until the transaction ends. */
export async function lockPair(tx: Context, one: string, other: string): Promise<void> {
  await takeTurn(tx, [one, other].sort().join());
}
