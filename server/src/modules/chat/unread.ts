import { sql, type RawBuilder } from 'kysely';
import { canSeeConversation } from '../../access/chat.ts';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { markTargetRead } from '../notifications/notify.ts';

/** `from … where …` over the conversations that the actor may read, with their own row as `member`. */
export function conversationsOf(actor: Actor): RawBuilder<unknown> {
  return sql`from conversation_members member join conversations on conversations.id = member.conversation_id
    where member.profile_id = ${actor.profileId} and ${canSeeConversation(actor, 'conversations')}`;
}

/** How many messages wait for the actor in a row of `conversationsOf`. */
export function unreadCount(actor: Actor): RawBuilder<number> {
  return sql`(select count(*) from messages
    where conversation_id = member.conversation_id and sequence > member.last_read_sequence
      and sender_id <> ${actor.profileId} and ${canSeeProfile(actor, 'messages.sender_id')})`;
}

export async function countUnreadMessages(ctx: Context, actor: Actor): Promise<number> {
  const { rows } = await sql<{ unread: number | null }>`
    select sum(${unreadCount(actor)})::integer as unread
    ${conversationsOf(actor)} and conversations.last_sequence > member.last_read_sequence`.execute(ctx.db);
  return rows[0]?.unread ?? 0;
}

export function markConversationRead(
  ctx: Context,
  actor: Actor,
  conversationId: string,
  upTo?: number,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await sql`update conversation_members
      set last_read_sequence = greatest(last_read_sequence,
        least(${upTo ?? null}::integer, (select last_sequence from conversations where id = ${conversationId})))
      where conversation_id = ${conversationId} and profile_id = ${actor.profileId}`.execute(tx.db);
    await markTargetRead(tx, actor.profileId, conversationId);
    tx.emit({ type: 'read', profileId: actor.profileId, conversationId });
  });
}
