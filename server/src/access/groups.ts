import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../actor.ts';

/** A subquery of the ids of the groups where the actor is an active member. */
export function joinedGroupIds(actor: Actor): RawBuilder<string> {
  return sql`(select group_id from group_members where profile_id = ${actor.profileId} and status = 'active')`;
}
