import { SOCKET_CLOSE } from '@creative-network/contract';
import { LRUCache } from 'lru-cache';
import type { AppEvent, Context } from '../context.ts';
import { Refusal } from '../errors.ts';
import type { Authenticator } from '../modules/accounts/authenticator.ts';
import { messageWithReaders } from '../modules/chat/messages.ts';
import { toMessage } from '../modules/chat/view.ts';
import { findNotification } from '../modules/notifications/inbox.ts';
import type { Hub } from './hub.ts';

export type BusEvent = AppEvent | { type: 'eventsMissed' };

/** Returns a listener that turns events into frames for whoever is connected and may see them. */
export function createDelivery(
  ctx: Context,
  authenticator: Authenticator,
  hub: Hub,
): (event: BusEvent) => void {
  // A profile never changes hands.
  const accountIds = new LRUCache<string, string>({
    max: 50_000,
    ignoreFetchAbort: true,
    fetchMethod: async (profileId) =>
      (
        await ctx.db
          .selectFrom('profiles')
          .select('account_id')
          .where('id', '=', profileId)
          .executeTakeFirst()
      )?.account_id,
  });
  const lastDeliveries = new Map<string, Promise<void>>();

  async function connectedAccount(profileId: string): Promise<string | undefined> {
    const accountId = await accountIds.fetch(profileId);
    return accountId && hub.peersOf(accountId).length > 0 ? accountId : undefined;
  }

  async function deliverMessage(messageId: string): Promise<void> {
    const stored = await messageWithReaders(ctx, messageId);
    if (!stored) return;
    for (const reader of stored.readers.filter(({ accountId }) => hub.peersOf(accountId).length > 0)) {
      hub.sendTo(reader.accountId, {
        type: 'message.new',
        profileId: reader.profileId,
        message: toMessage(ctx, reader, stored.message),
      });
    }
  }

  /** One conversation's messages go out one after the other, to keep their order. */
  function inTurn(conversationId: string, deliver: () => Promise<void>): Promise<void> {
    const delivery = (lastDeliveries.get(conversationId) ?? Promise.resolve())
      .then(deliver, deliver)
      .finally(() => {
        if (lastDeliveries.get(conversationId) === delivery) lastDeliveries.delete(conversationId);
      });
    lastDeliveries.set(conversationId, delivery);
    return delivery;
  }

  async function closeRevoked(accountId: string): Promise<void> {
    for (const { socket, token } of hub.peersOf(accountId)) {
      await authenticator
        .session(token)
        .catch((error: unknown) =>
          socket.close(error instanceof Refusal ? SOCKET_CLOSE.unauthorized : SOCKET_CLOSE.resync),
        );
    }
  }

  async function deliver(event: BusEvent): Promise<void> {
    switch (event.type) {
      case 'eventsMissed':
        return hub.closeAll(SOCKET_CLOSE.resync);
      case 'sessionsRevoked':
        return closeRevoked(event.accountId);
      case 'message':
        return inTurn(event.conversationId, () => deliverMessage(event.messageId));
      case 'notification': {
        const profileId = event.recipientId;
        const accountId = await connectedAccount(profileId);
        const notification =
          accountId && (await findNotification(ctx, { accountId, profileId }, event.notificationId));
        if (accountId && notification)
          hub.sendTo(accountId, { type: 'notification.new', profileId, notification });
        return;
      }
      case 'read':
      case 'changed': {
        const accountId = await connectedAccount(event.profileId);
        if (accountId) hub.sendTo(accountId, event);
      }
    }
  }

  return (event) => {
    if (hub.isEmpty) return;
    deliver(event).catch((error: unknown) => {
      if (hub.isEmpty) return;
      // Who missed the frame is unknown, so every client fetches what it missed.
      ctx.log.error({ err: error }, 'delivery failed');
      hub.closeAll(SOCKET_CLOSE.resync);
    });
  };
}
