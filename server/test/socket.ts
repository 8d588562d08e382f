import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { WebSocket } from 'ws';
import type { Client } from './client.ts';

/** A socket that has not signed in, with every frame that it has received. */
export async function rawSocket(url: string) {
  const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/ws`);
  const frames = [];
  const unclaimed = [];
  const changes = new EventEmitter().setMaxListeners(0);
  socket.on('message', (data) => {
    const frame = JSON.parse(String(data));
    frames.push(frame);
    unclaimed.push(frame);
    changes.emit('change');
  });
  /** Resolves to the close code. */
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  void closed.then(() => changes.emit('change'));
  await once(socket, 'open');
  socket.on('error', () => socket.terminate());

  /** The first frame of this type, or passing this check, that no earlier call took. */
  async function next(wanted: string | ((frame) => boolean)) {
    for (;;) {
      const index = unclaimed.findIndex(typeof wanted === 'string' ? ({ type }) => type === wanted : wanted);
      if (index >= 0) return unclaimed.splice(index, 1)[0];
      if (socket.readyState === socket.CLOSED) throw new Error(`The socket closed with ${await closed}`);
      await once(changes, 'change');
    }
  }

  return { socket, frames, closed, next, send: (frame: object) => socket.send(JSON.stringify(frame)) };
}

/** A signed-in socket that acts as the client's profile. */
export async function openSocket(client: Client) {
  const raw = await rawSocket(client.url);
  raw.send({ type: 'auth', token: client.token });
  await raw.next('ready');
  return {
    ...raw,
    /** Sends a message, and returns its `message.ack` or `message.error`. */
    say(
      conversationId: string,
      text?: string,
      more: { clientId?: string; mediaId?: string; profileId?: string } = {},
    ) {
      const frame = {
        type: 'message.send',
        profileId: client.id,
        clientId: randomUUID(),
        conversationId,
        text,
        ...more,
      };
      raw.send(frame);
      return raw.next(({ clientId }) => clientId === frame.clientId);
    },
  };
}
