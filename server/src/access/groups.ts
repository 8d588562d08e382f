import { sql, type RawBuilder } from 'kysely';
import type { Predicate, Reader } from './profiles.ts';

/** A subquery of the ids of the groups where the actor is an active member. */
export function joinedGroupIds(actor: Reader): RawBuilder<string> {
  return sql`(select group_id from group_members where profile_id = ${actor.profileId} and status = 'active')`;
}

/** The actor may see the posts and members of the `groups` row named `alias`. Every group itself is listed. */
export function canSeeInsideGroup(actor: Reader, alias: string): Predicate {
  const group = sql.table(alias);
  return sql`(${group}.privacy = 'public' or ${group}.id in ${joinedGroupIds(actor)})`;
}
