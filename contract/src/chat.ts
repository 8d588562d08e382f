import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { id, page, pageQuery, timestamp } from './fields.ts';
import { LIMITS } from './limits.ts';
import { media } from './media.ts';
import { profileCard } from './profile-card.ts';
import { optionalText } from './rules/text.ts';

export const EMPTY_MESSAGE = 'Write a message or add a picture';

export const newMessage = z.object({
  clientId: id,
  conversationId: id,
  text: optionalText('A message', LIMITS.message),
  mediaId: id.nullish(),
});
export type NewMessage = z.infer<typeof newMessage>;

export const message = z.object({
  id,
  conversationId: id,
  /** Its place in the conversation. Later messages have higher numbers. */
  sequence: z.int(),
  senderId: id,
  sender: profileCard,
  text: z.string().nullable(),
  mediaId: id.nullable(),
  media: media.nullable(),
  clientId: id,
  /** "sending" and "failed" exist only on the sender's device. */
  status: z.literal('sent'),
  createdAt: timestamp,
});
export type Message = z.infer<typeof message>;

export const conversation = z.object({
  id,
  kind: z.enum(['direct', 'group']),
  groupId: id.nullable(),
  group: z.object({ id, name: z.string(), coverUrl: z.url().nullable() }).nullable(),
  /** The other side of a direct conversation. Null once their account is gone. */
  profile: profileCard.nullable(),
  /** False in a direct conversation whose two sides are no longer connected. */
  canSend: z.boolean(),
  lastMessage: message.nullable(),
  lastMessageAt: timestamp.nullable(),
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversation>;

export const chatEndpoints = endpoints('chat', {
  openConversation: {
    method: 'POST',
    path: '/conversations',
    summary: 'Find or start the direct conversation with a connection',
    body: z.object({ profileId: id }),
    reply: conversation,
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'The inbox, latest first',
    query: pageQuery,
    reply: page(conversation),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'A conversation',
    reply: conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'Messages, newest first',
    query: pageQuery,
    reply: page(message),
  },
});
