import { randomUUID } from 'node:crypto';
import {
  EMPTY_MESSAGE,
  type Message,
  type NewMessage,
  type Page,
  type PageQuery,
} from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { canSeeConversation, canSeeMessage, canWriteInConversation } from '../../access/chat.ts';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { fieldRefusal, found, violates } from '../../errors.ts';
import { decodeCursor, toPage } from '../../paging.ts';
import { setAttachments } from '../media/attachments.ts';
import { notifySelected } from '../notifications/notify.ts';
import { notConnected } from './conversations.ts';
import { messageRow, toMessage, type MessageRow } from './view.ts';

const sequenceCursor = z.tuple([z.int32()]);

async function checkAccess(
  ctx: Context,
  actor: Actor,
  conversationId: string,
): Promise<{ canSend: boolean }> {
  const visible = await ctx.db
    .selectFrom('conversations')
    .select(sql<boolean>`${canWriteInConversation(actor, 'conversations')}`.as('canSend'))
    .where('id', '=', conversationId)
    .where(canSeeConversation(actor, 'conversations'))
    .executeTakeFirst();
  return found(visible, 'conversation');
}

/** `from … where …` over the profiles, as `reader`, that may read the `messages` row right now. */
function readersOf(messageId: string): RawBuilder<unknown> {
  const reader = { accountId: sql`reader.account_id`, profileId: sql`reader.id` };
  return sql`from messages
    join conversation_members seat on seat.conversation_id = messages.conversation_id
    join profiles reader on reader.id = seat.profile_id
    where messages.id = ${messageId} and ${canSeeMessage(reader, 'messages')}`;
}

async function store(
  tx: Context,
  actor: Actor,
  { clientId, conversationId, text, mediaId }: NewMessage,
): Promise<string> {
  if (!text && !mediaId) throw fieldRefusal('text', EMPTY_MESSAGE);
  if (!(await checkAccess(tx, actor, conversationId)).canSend) throw notConnected();

  const id = randomUUID();
  const now = tx.clock.now();
  // The conversation stays locked until the commit, so sequence numbers become visible in order.
  await sql`with counted as (
      update conversations set last_sequence = last_sequence + 1, last_message_at = ${now}
      where id = ${conversationId} returning id, last_sequence)
    insert into messages (id, conversation_id, sequence, sender_id, text, client_id, created_at)
    select ${id}, id, last_sequence, ${actor.profileId}, ${text ?? null}, ${clientId}, ${now} from counted`.execute(
    tx.db,
  );
  if (mediaId) {
    await setAttachments(tx, actor, {
      subjectId: id,
      slot: 'message.image',
      mediaIds: [mediaId],
      field: 'mediaId',
      kinds: ['image'],
    });
  }

  tx.emit({ type: 'message', conversationId, messageId: id });
  const notices = sql`select reader.id as recipient_id, messages.conversation_id as target_id, messages.sender_id as actor_id,
    null::text as detail ${readersOf(id)}`;
  await notifySelected(tx, 'message', notices);
  return id;
}

/** Returns the message's id. A repeated `clientId` stores nothing and returns the first one's. */
export async function sendMessage(ctx: Context, actor: Actor, input: NewMessage): Promise<string> {
  const earlier = await ctx.db
    .selectFrom('messages')
    .select('id')
    .where((eb) => eb.and({ sender_id: actor.profileId, client_id: input.clientId }))
    .executeTakeFirst();
  if (earlier) return earlier.id;
  try {
    return await inTransaction(ctx, (tx) => store(tx, actor, input));
  } catch (error) {
    if (violates(error, 'messages_once')) return sendMessage(ctx, actor, input);
    throw error;
  }
}

export async function listMessages(
  ctx: Context,
  actor: Actor,
  conversationId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  const [before] = decodeCursor(query.cursor, sequenceCursor) ?? [];
  await checkAccess(ctx, actor, conversationId);
  const rows = await ctx.db
    .selectFrom('messages')
    .select(['sequence', messageRow.as('message')])
    .where('conversation_id', '=', conversationId)
    .where(before === undefined ? sql<boolean>`true` : sql<boolean>`sequence < ${before}`)
    .where(canSeeProfile(actor, 'messages.sender_id'))
    .orderBy('sequence', 'desc')
    .limit(sql.lit(query.limit + 1))
    .execute();
  return toPage(
    rows,
    query.limit,
    (row) => [row.sequence],
    (row) => toMessage(ctx, actor, row.message),
  );
}

/** A stored message and everyone who may read it at this moment, its sender included. */
export async function messageWithReaders(
  ctx: Context,
  messageId: string,
): Promise<{ message: MessageRow; readers: Actor[] } | undefined> {
  const { rows } = await sql<{ message: MessageRow; readers: Actor[] }>`
    select ${messageRow} as message, array_to_json(array(
      select json_build_object('accountId', reader.account_id, 'profileId', reader.id) ${readersOf(messageId)})) as readers
    from messages where id = ${messageId}`.execute(ctx.db);
  return rows[0];
}
