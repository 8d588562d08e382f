import { SOCKET_PATH } from '@creative-network/contract';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { Refusal } from '../errors.ts';
import type { Authenticator } from '../modules/accounts/authenticator.ts';
import type { EventBus } from '../platform/events.ts';
import { serveConnection } from './connection.ts';
import { createDelivery, type BusEvent } from './delivery.ts';
import { Hub } from './hub.ts';
import { SOCKET_LIMITS } from './limits.ts';

const GOING_AWAY = 1001;
const CLOSE_HANDSHAKE_MILLISECONDS = 1_000;

/** Drops a socket that did not answer the last ping. */
function keepAlive(socket: WebSocket): void {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, SOCKET_LIMITS.heartbeatMilliseconds);
  socket.once('close', () => clearInterval(timer));
}

export async function serveSocket(
  server: FastifyInstance,
  ctx: Context,
  { authenticator, events }: { authenticator: Authenticator; events: EventBus<BusEvent> },
): Promise<void> {
  const hub = new Hub(ctx.clock);
  const stopDelivering = events.subscribe(createDelivery(ctx, authenticator, hub));
  let isStopping = false;

  await server.register(websocket, {
    options: { maxPayload: SOCKET_LIMITS.frameBytes },
    // These are the client's faults, such as an oversized frame, and the socket has already told it which.
    errorHandler: (error) => ctx.log.debug({ err: error }, 'socket closed'),
    preClose(done) {
      isStopping = true;
      stopDelivering();
      for (const socket of server.websocketServer.clients) {
        socket.close(GOING_AWAY);
        setTimeout(() => socket.terminate(), CLOSE_HANDSHAKE_MILLISECONDS).unref();
      }
      server.websocketServer.close(() => done());
    },
  });

  // The plugin has stopped upgrading by then, and would answer 404.
  async function refuseWhileStopping(): Promise<void> {
    if (isStopping) throw new Refusal('unavailable', 'The server is stopping. Connect again in a moment.');
  }
  server.get(SOCKET_PATH, { websocket: true, onRequest: refuseWhileStopping }, (socket) => {
    keepAlive(socket);
    serveConnection(socket, ctx, authenticator, hub);
  });
}
