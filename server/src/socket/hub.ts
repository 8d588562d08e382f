import { SOCKET_CLOSE, type ServerFrame } from '@creative-network/contract';
import type { WebSocket } from '@fastify/websocket';
import type { Clock } from '../platform/clock.ts';
import { SOCKET_LIMITS } from './limits.ts';

/** A socket whose session has been verified. */
interface Peer {
  socket: WebSocket;
  accountId: string;
  token: string;
  expiresAt: Date;
}

export function send(socket: WebSocket, frame: ServerFrame): void {
  // A client that has stopped reading would otherwise fill the server's memory. It catches up when it reconnects.
  if (socket.bufferedAmount > SOCKET_LIMITS.unreadBytes) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

/** This process's open sockets, by account. */
export class Hub {
  private readonly byAccount = new Map<string, Set<Peer>>();

  constructor(private readonly clock: Clock) {}

  get isEmpty(): boolean {
    return this.byAccount.size === 0;
  }

  /** Keeps the peer until its socket closes. */
  add(peer: Peer): void {
    const peers = this.byAccount.get(peer.accountId) ?? new Set();
    this.byAccount.set(peer.accountId, peers.add(peer));
    peer.socket.once('close', () => {
      peers.delete(peer);
      if (peers.size === 0) this.byAccount.delete(peer.accountId);
    });
  }

  peersOf(accountId: string): Peer[] {
    return [...(this.byAccount.get(accountId) ?? [])];
  }

  closeAll(code: number): void {
    for (const peers of this.byAccount.values()) for (const { socket } of peers) socket.close(code);
  }

  sendTo(accountId: string, frame: ServerFrame): void {
    for (const { socket, expiresAt } of this.peersOf(accountId)) {
      if (expiresAt > this.clock.now()) send(socket, frame);
      else socket.close(SOCKET_CLOSE.unauthorized);
    }
  }
}
