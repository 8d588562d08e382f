import { sql } from 'kysely';
import type { Actor } from '../actor.ts';
import { joinedGroupIds } from './groups.ts';
import { canSeeProfile, notHiddenBy, type Predicate } from './profiles.ts';

/** The actor may see, and so like, save or comment on, the `posts` row named `alias`. */
export function canSeePost(actor: Actor, alias: string): Predicate {
  const post = sql.table(alias);
  return sql`(${post}.deleted_at is null
    and (not ${post}.is_private or ${post}.group_id in ${joinedGroupIds(actor)})
    and ${notHiddenBy(actor, `${alias}.id`)}
    and ${canSeeProfile(actor, `${alias}.author_id`)})`;
}

/** The `posts` row named `alias` is the account's own, or in a group where the actor is an admin. */
export function canDeletePost(actor: Actor, alias: string): Predicate {
  const post = sql.table(alias);
  return sql`(${post}.account_id = ${actor.accountId} or (${post}.group_id is not null and ${post}.group_id in (
    select group_id from group_members where profile_id = ${actor.profileId} and status = 'active' and role = 'admin')))`;
}
