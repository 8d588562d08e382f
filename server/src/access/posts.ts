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
