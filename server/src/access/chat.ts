import { sql } from 'kysely';
import { joinedGroupIds } from './groups.ts';
import { canSeeProfile, connectionIds, type Predicate, type Reader } from './profiles.ts';

/** The actor may read the `conversations` row named `alias`. */
export function canSeeConversation(actor: Reader, alias: string): Predicate {
  const conversation = sql.table(alias);
  return sql`(case when ${conversation}.kind = 'group' then ${conversation}.group_id in ${joinedGroupIds(actor)}
    else (select bool_or(party.profile_id = ${actor.profileId}) and bool_and(${canSeeProfile(actor, 'party.profile_id')})
      from conversation_members party where party.conversation_id = ${conversation}.id) end)`;
}

/** The actor may write in that conversation, given that they may read it. */
export function canWriteInConversation(actor: Reader, alias: string): Predicate {
  const conversation = sql.table(alias);
  return sql`(${conversation}.kind = 'group' or exists (select from ${connectionIds(actor.profileId)} connected
    where connected.id = case when ${conversation}.first_id = ${actor.profileId} then ${conversation}.second_id else ${conversation}.first_id end))`;
}

/** The actor may read the `messages` row named `alias`. */
export function canSeeMessage(actor: Reader, alias: string): Predicate {
  return sql`(${canSeeProfile(actor, `${alias}.sender_id`)} and exists (select from conversations thread
    where thread.id = ${sql.table(alias)}.conversation_id and ${canSeeConversation(actor, 'thread')}))`;
}
