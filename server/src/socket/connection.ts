import { clientFrame, SOCKET_CLOSE, type ServerFrame } from '@creative-network/contract';
import type { WebSocket } from '@fastify/websocket';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { Refusal } from '../errors.ts';
import { asRefusal } from '../http/error-replies.ts';
import { invalidInput } from '../http/validation.ts';
import type { Authenticator } from '../modules/accounts/authenticator.ts';
import { sendMessage } from '../modules/chat/messages.ts';
import { markConversationRead } from '../modules/chat/unread.ts';
import { MINUTE } from '../platform/clock.ts';
import { send, type Hub } from './hub.ts';
import { SOCKET_LIMITS } from './limits.ts';

/** Enough of a send, even a faulty one, to tell the client which message was refused. */
const attemptedSend = z.object({ type: z.literal('message.send'), clientId: z.string().max(100) });

function parseJson(data: Buffer): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    return null;
  }
}

/** Serves one socket: the first frame signs in, and later ones are handled in the order that they came. */
export function serveConnection(
  socket: WebSocket,
  ctx: Context,
  authenticator: Authenticator,
  hub: Hub,
): void {
  let token: string | undefined;
  let queue = Promise.resolve();
  let waitingBytes = 0;
  let window = { endsAt: 0, frames: 0 };

  const authTimer = setTimeout(() => socket.close(SOCKET_CLOSE.noAuthFrame), SOCKET_LIMITS.authMilliseconds);
  socket.once('close', () => clearTimeout(authTimer));

  function countFrame(): void {
    const now = ctx.clock.now().getTime();
    if (now >= window.endsAt) window = { endsAt: now + MINUTE, frames: 0 };
    window.frames += 1;
    if (ctx.config.rateLimits && window.frames > SOCKET_LIMITS.framesPerMinute) {
      throw new Refusal('rate_limited', 'You are sending too quickly. Wait a minute.');
    }
  }

  async function signIn(offered: string): Promise<ServerFrame | undefined> {
    if (token) throw new Refusal('invalid', 'This socket is already signed in');
    const { accountId, expiresAt } = await authenticator.session(offered);
    if (ctx.config.rateLimits && hub.peersOf(accountId).length >= SOCKET_LIMITS.socketsPerAccount) {
      socket.close(
        SOCKET_CLOSE.overLimit,
        `An account can have ${SOCKET_LIMITS.socketsPerAccount} sockets open`,
      );
    }
    if (socket.readyState !== socket.OPEN) return undefined;
    clearTimeout(authTimer);
    token = offered;
    hub.add({ socket, accountId, token, expiresAt });
    // A revocation during the first check would not have found this socket in the hub.
    await authenticator.session(token);
    return { type: 'ready' };
  }

  async function answer(input: unknown): Promise<ServerFrame | undefined> {
    countFrame();
    const { data: frame, error } = clientFrame.safeParse(input);
    if (frame?.type === 'auth') return signIn(frame.token);
    if (!token) throw new Refusal('unauthorized', 'The first frame must be {"type": "auth", "token": …}');
    if (!frame) throw invalidInput(error);
    if (frame.type === 'ping') return { type: 'pong' };

    const actor = await authenticator.actor(token, frame.profileId);
    if (frame.type === 'message.send') {
      return {
        type: 'message.ack',
        profileId: actor.profileId,
        clientId: frame.clientId,
        id: await sendMessage(ctx, actor, frame),
      };
    }
    await markConversationRead(ctx, actor, frame.conversationId, frame.sequence);
    return undefined;
  }

  async function handle(data: Buffer): Promise<void> {
    if (socket.readyState !== socket.OPEN && !token) return;
    const input = parseJson(data);
    try {
      const reply = await answer(input);
      if (reply) send(socket, reply);
    } catch (error) {
      const {
        status,
        body: { code, message },
      } = asRefusal(error as Refusal);
      if (status >= 500) ctx.log.error({ err: error }, 'frame failed');
      const clientId = attemptedSend.safeParse(input).data?.clientId;
      send(
        socket,
        clientId ? { type: 'message.error', clientId, code, message } : { type: 'error', code, message },
      );
      if (code === 'unauthorized') socket.close(SOCKET_CLOSE.unauthorized);
    }
  }

  socket.on('message', (data: Buffer) => {
    // Each frame is charged for its bookkeeping too, so that empty ones cannot queue without end.
    const cost = data.length + 256;
    if (waitingBytes + cost > SOCKET_LIMITS.waitingBytes)
      return socket.close(SOCKET_CLOSE.overLimit, 'Too many frames at once');
    waitingBytes += cost;
    queue = queue.then(() => handle(data)).finally(() => (waitingBytes -= cost));
  });
}
