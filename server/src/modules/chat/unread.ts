import { sql } from 'kysely';
import { canSeeMessage } from '../../access/chat.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';

export async function countUnreadMessages(ctx: Context, actor: Actor): Promise<number> {
  const { unread } = await ctx.db
    .selectFrom('conversation_members as member')
    .innerJoin('messages', 'messages.conversation_id', 'member.conversation_id')
    .select(sql<number>`count(*)`.as('unread'))
    .where('member.profile_id', '=', actor.profileId)
    .where('messages.sender_id', '<>', actor.profileId)
    .where('messages.created_at', '>', sql<Date>`coalesce(member.last_read_at, '-infinity')`)
    .where(canSeeMessage(actor, 'messages'))
    .executeTakeFirstOrThrow();
  return unread;
}
