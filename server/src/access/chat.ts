import { sql } from 'kysely';
import type { Actor } from '../actor.ts';
import { joinedGroupIds } from './groups.ts';
import { canSeeProfile, type Predicate } from './profiles.ts';

/** The actor may read the `conversations` row named `alias`. */
export function canSeeConversation(actor: Actor, alias: string): Predicate {
  const conversation = sql.table(alias);
  return sql`(case when ${conversation}.kind = 'group' then ${conversation}.group_id in ${joinedGroupIds(actor)}
    else (select bool_or(party.profile_id = ${actor.profileId}) and bool_and(${canSeeProfile(actor, 'party.profile_id')})
      from conversation_members party where party.conversation_id = ${conversation}.id) end)`;
}

/** The actor may read the `messages` row named `alias`. */
export function canSeeMessage(actor: Actor, alias: string): Predicate {
  return sql`(${canSeeProfile(actor, `${alias}.sender_id`)} and exists (select from conversations thread
    where thread.id = ${sql.table(alias)}.conversation_id and ${canSeeConversation(actor, 'thread')}))`;
}
