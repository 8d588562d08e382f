import type { Logger } from 'pino';
import type { DatabaseLocation } from './database/index.ts';
import { NotifyChannel } from './database/notify-channel.ts';

export interface EventBus<Event> {
  /** Listeners in this process get the event before this returns. Call it after the commit, with ids only. */
  publish(event: Event): void;
  subscribe(listener: (event: Event) => void): () => void;
  /** Sends the other servers what is still waiting, first. */
  close(): Promise<void>;
}

/** Some events of other servers may not have arrived: clear caches, and have clients catch up. */
export interface EventsMissed {
  type: 'eventsMissed';
}

export async function openEventBus<Event extends { type: string }>(
  location: DatabaseLocation,
  log: Logger,
): Promise<EventBus<Event | EventsMissed>> {
  const listeners = new Set<(event: Event | EventsMissed) => void>();

  function deliver(event: Event | EventsMissed): void {
    for (const listener of listeners) {
      try {
        listener(event);
      } catch (error) {
        log.error({ err: error, event: event.type }, 'an event listener failed');
      }
    }
  }

  const otherServers =
    location.kind === 'postgres'
      ? await NotifyChannel.open<Event | EventsMissed>(location.url, log, {
          onMessage: deliver,
          onGap: () => deliver({ type: 'eventsMissed' }),
        })
      : undefined;

  return {
    publish(event) {
      otherServers?.send(event);
      deliver(event);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: async () => otherServers?.close(),
  };
}
