import { randomUUID } from 'node:crypto';
import type { Conversation, Page, PageQuery } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { canWriteInConversation } from '../../access/chat.ts';
import { canSeeProfile, connectionIds } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { found, Refusal } from '../../errors.ts';
import { byTime, toPage } from '../../paging.ts';
import { lastingUrl } from '../media/view.ts';
import { cardRow, toCard, type CardRow } from '../profiles/card.ts';
import { conversationsOf, unreadCount } from './unread.ts';
import { messageRow, toMessage, type MessageRow } from './view.ts';

interface Row {
  id: string;
  kind: Conversation['kind'];
  last_message_at: Date | null;
  group: [id: string, name: string, coverMediaId: string | null] | null;
  other: CardRow | null;
  can_send: boolean;
  last_message: MessageRow | null;
  unread: number;
}

export function notConnected(): Refusal {
  return new Refusal('forbidden', 'You can message only your connections');
}

async function selectConversations(ctx: Context, actor: Actor, rest: RawBuilder<unknown>): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select conversations.id, conversations.kind, conversations.last_message_at,
      (select json_build_array(id, name, cover_media_id) from groups where id = conversations.group_id) as "group",
      (select ${cardRow('other')} from profiles other
        where other.id in (conversations.first_id, conversations.second_id) and other.id <> ${actor.profileId}) as other,
      ${canWriteInConversation(actor, 'conversations')} as can_send,
      (select ${messageRow} from messages where conversation_id = conversations.id and ${canSeeProfile(actor, 'messages.sender_id')}
        order by sequence desc limit 1) as last_message,
      ${unreadCount(actor)} as unread
    ${conversationsOf(actor)} and ${rest}`.execute(ctx.db);
  return rows;
}

function toConversation(ctx: Context, actor: Actor, row: Row): Conversation {
  const group = row.group && {
    id: row.group[0],
    name: row.group[1],
    coverUrl: lastingUrl(ctx, row.group[2]),
  };
  const lastMessage = row.last_message && toMessage(ctx, actor, row.last_message);
  return {
    id: row.id,
    kind: row.kind,
    groupId: group?.id ?? null,
    group,
    profile: row.other && toCard(ctx, row.other),
    canSend: row.can_send,
    lastMessage,
    lastMessageAt: lastMessage?.createdAt ?? null,
    unreadCount: row.unread,
  };
}

export async function getConversation(ctx: Context, actor: Actor, id: string): Promise<Conversation> {
  const [row] = await selectConversations(ctx, actor, sql`conversations.id = ${id}`);
  return toConversation(ctx, actor, found(row, 'conversation'));
}

/** A conversation enters the inbox with its first message. */
export async function listConversations(
  ctx: Context,
  actor: Actor,
  query: PageQuery,
): Promise<Page<Conversation>> {
  const keyset = byTime(query, 'conversations.last_message_at', 'conversations.id');
  const rows = await selectConversations(
    ctx,
    actor,
    sql`conversations.last_message_at is not null and ${keyset.after} order by ${keyset.order} limit ${keyset.limit}`,
  );
  return toPage(
    rows,
    query.limit,
    (row) => [row.last_message_at, row.id],
    (row) => toConversation(ctx, actor, row),
  );
}

export function openConversation(ctx: Context, actor: Actor, profileId: string): Promise<Conversation> {
  return inTransaction(ctx, async (tx) => {
    const other = await tx.db
      .selectFrom('profiles')
      .select(sql<boolean>`profiles.id in ${connectionIds(actor.profileId)}`.as('connected'))
      .where('id', '=', profileId)
      .where(canSeeProfile(actor, 'profiles.id'))
      .executeTakeFirst();
    if (!found(other, 'profile').connected) throw notConnected();

    const sides = [actor.profileId, profileId].sort();
    const { id } = await tx.db
      .insertInto('conversations')
      .values({ id: randomUUID(), kind: 'direct', first_id: sides[0], second_id: sides[1] })
      .onConflict((conflict) => conflict.columns(['first_id', 'second_id']).doUpdateSet({ kind: 'direct' }))
      .returning('id')
      .executeTakeFirstOrThrow();
    await tx.db
      .insertInto('conversation_members')
      .values(sides.map((side) => ({ conversation_id: id, profile_id: side })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return getConversation(tx, actor, id);
  });
}
