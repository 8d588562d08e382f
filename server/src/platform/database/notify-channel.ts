import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionSettings } from './postgres.ts';

const CHANNEL = 'events';
/** NOTIFY takes under 8,000 bytes, so a batch goes as pieces of ASCII in one transaction. */
const PIECE_LENGTH = 7900;
const LAST_PIECE = '.';
const GAP = 'gap';
/** A busy server sends its messages in batches this far apart, and a quiet one sends each at once. */
const BATCH_EVERY_MS = 5;
const RECONNECT_AFTER_MS = 500;
const HEARTBEAT_EVERY_MS = 10_000;

interface Handlers<Message> {
  onMessage(message: Message): void;
  /** Messages may have been lost, in either direction. */
  onGap(): void;
}

/** Each piece starts with its number, since PostgreSQL drops equal payloads within a transaction. */
function toPieces(batch: unknown[]): string[] {
  const text = JSON.stringify(batch).replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  const count = Math.ceil(text.length / PIECE_LENGTH);
  return Array.from({ length: count }, (_, index) => {
    const label = index === count - 1 ? LAST_PIECE : index;
    return `${label} ${text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH)}`;
  });
}

/** JSON messages between the servers of one PostgreSQL database, in order, over a connection that heals itself. */
export class NotifyChannel<Message> {
  #client: pg.Client | undefined;
  #outbox: Message[] = [];
  #sending = Promise.resolve();
  #sentAt = -Infinity;
  #timer: NodeJS.Timeout | undefined;
  #closed = false;

  static async open<Message>(
    url: string,
    log: Logger,
    handlers: Handlers<Message>,
  ): Promise<NotifyChannel<Message>> {
    const channel = new NotifyChannel(url, log, handlers);
    await channel.#connect();
    return channel;
  }

  private constructor(
    private readonly url: string,
    private readonly log: Logger,
    private readonly handlers: Handlers<Message>,
  ) {}

  send(message: Message): void {
    if (this.#outbox.push(message) > 1) return;
    this.#sending = this.#sending.then(async () => {
      await (performance.now() - this.#sentAt < BATCH_EVERY_MS ? sleep(BATCH_EVERY_MS) : nextTurn());
      this.#sentAt = performance.now();
      await this.#notify(toPieces(this.#outbox.splice(0)));
    });
  }

  async close(): Promise<void> {
    this.#closed = true;
    await this.#sending;
    clearTimeout(this.#timer);
    const client = this.#client;
    this.#client = undefined;
    await client?.end();
  }

  /** What cannot be sent is dropped: on reconnecting, this server tells the others that there was a gap. */
  async #notify(payloads: string[]): Promise<void> {
    const client = this.#client;
    await client
      ?.query({
        name: 'notify',
        text: 'select pg_notify($1, unnest($2::text[]))',
        values: [CHANNEL, payloads],
      })
      .catch((error: Error) => this.#lose(client, error));
  }

  async #connect(): Promise<void> {
    const client = new pg.Client({
      ...connectionSettings(this.url),
      pipeline: true,
      query_timeout: HEARTBEAT_EVERY_MS,
    });
    client.on('error', (error) => this.#lose(client, error));
    try {
      await client.connect();
      const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
      client.on('notification', this.#receiver(rows[0]?.pid));
      await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (this.#closed) return client.end();
    this.#client = client;
    // A network that goes silent raises no error until something is sent.
    this.#timer = setInterval(() => void this.#notify([]), HEARTBEAT_EVERY_MS).unref();
  }

  #receiver(ownProcessId: number | undefined): (notification: pg.Notification) => void {
    let text = '';
    return ({ processId, payload = '' }) => {
      if (processId === ownProcessId) return;
      if (payload === GAP) return this.handlers.onGap();
      text += payload.slice(payload.indexOf(' ') + 1);
      if (!payload.startsWith(LAST_PIECE)) return;
      const batch = JSON.parse(text) as Message[];
      text = '';
      for (const message of batch) this.handlers.onMessage(message);
    };
  }

  #lose(client: pg.Client, error: Error): void {
    if (client !== this.#client) return;
    this.log.warn({ reason: error.message }, 'lost the connection that carries events between servers');
    this.#client = undefined;
    clearTimeout(this.#timer);
    client.connection.stream.destroy();
    this.handlers.onGap();
    this.#reconnectSoon();
  }

  #reconnectSoon(): void {
    if (this.#closed) return;
    this.#timer = setTimeout(() => {
      this.#connect().then(
        () => {
          this.log.info('events between servers are flowing again');
          this.handlers.onGap();
          return this.#notify([GAP]);
        },
        () => this.#reconnectSoon(),
      );
    }, RECONNECT_AFTER_MS).unref();
  }
}
