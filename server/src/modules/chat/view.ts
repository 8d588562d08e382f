import type { Message } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { attachedMedia, toMedia, type MediaRow } from '../media/view.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';

export type MessageRow = [
  id: string,
  conversationId: string,
  sequence: number,
  text: string | null,
  clientId: string,
  createdAt: string,
  sender: CardRow,
  images: MediaRow[],
];

/** Selects the `messages` row for `toMessage`. */
export const messageRow: RawBuilder<MessageRow> = sql`json_build_array(
  messages.id, messages.conversation_id, messages.sequence, messages.text, messages.client_id, messages.created_at,
  ${cardOf('messages.sender_id')}, ${attachedMedia('messages.id', 'message.image')})`;

export function toMessage(ctx: Context, reader: Actor, row: MessageRow): Message {
  const [id, conversationId, sequence, text, clientId, createdAt, senderRow, [image]] = row;
  const sender = toCard(ctx, senderRow);
  const media = image ? toMedia(ctx, image, reader) : null;
  return {
    id,
    conversationId,
    sequence,
    senderId: sender.id,
    sender,
    text,
    mediaId: media?.id ?? null,
    media,
    clientId,
    status: 'sent',
    createdAt: new Date(createdAt).toISOString(),
  };
}
