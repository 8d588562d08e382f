import { z } from 'zod';
import { newMessage, type Message } from './chat.ts';
import type { Topic } from './endpoint.ts';
import type { ErrorCode } from './errors.ts';
import { id } from './fields.ts';
import type { Notification } from './notifications.ts';

export const SOCKET_PATH = '/ws';

/** Why the server closed a socket. After any code but `unauthorized`, reconnect and fetch what was missed. */
export const SOCKET_CLOSE = { unauthorized: 4401, noAuthFrame: 4408, resync: 4409, overLimit: 4429 } as const;

/** One socket serves all of an account's profiles. Left out, the personal profile acts. */
const profileId = id.optional();

export const clientFrame = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('auth'), token: z.string().max(200) }),
    z.object({ type: z.literal('ping') }),
    newMessage.extend({ type: z.literal('message.send'), profileId }),
    z.object({
      type: z.literal('read'),
      profileId,
      conversationId: id,
      /** The last message that was shown. Left out, everything so far is read. */
      sequence: z.int32().optional(),
    }),
  ],
  'A frame is a JSON object whose type is auth, ping, message.send or read',
);
export type ClientFrame = z.input<typeof clientFrame>;

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'message.ack'; profileId: string; clientId: string; id: string }
  | { type: 'message.error'; clientId: string; code: ErrorCode; message: string }
  | { type: 'message.new'; profileId: string; message: Message }
  | { type: 'read'; profileId: string; conversationId: string }
  | { type: 'notification.new'; profileId: string; notification: Notification }
  | { type: 'changed'; profileId: string; topics: Topic[] }
  | { type: 'error'; code: ErrorCode; message: string };
