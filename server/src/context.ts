import type { Topic } from '@creative-network/contract';
import { sql, type Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { MediaLinks } from './modules/media/links.ts';
import type { Clock } from './platform/clock.ts';
import type { FileStore } from './platform/files/index.ts';
import type { Tables } from './tables.ts';

/** Events carry ids only: each listener reads what its own audience may see. */
export type AppEvent =
  | { type: 'sessionsRevoked'; accountId: string }
  | { type: 'notification'; recipientId: string; notificationId: string }
  | { type: 'message'; conversationId: string; messageId: string }
  | { type: 'read'; profileId: string; conversationId: string }
  | { type: 'changed'; profileId: string; topics: Topic[] };

/** What services work with. */
export interface Context {
  config: Config;
  db: Kysely<Tables>;
  clock: Clock;
  log: Logger;
  files: FileStore;
  mediaLinks: MediaLinks;
  /** Inside a transaction, the event waits for the commit. */
  emit(event: AppEvent): void;
}

/** Runs `work` in a transaction, or in the one that `ctx` is already in. Use only the context that it is given. */
export async function inTransaction<Result>(
  ctx: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);
  const held: AppEvent[] = [];
  const result = await ctx.db
    .transaction()
    .execute((db) => work({ ...ctx, db, emit: (event) => held.push(event) }));
  for (const event of held) ctx.emit(event);
  return result;
}

/** Waits for any other transaction that named `key`, for work that has no row to lock. */
export async function takeTurn(tx: Context, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(tx.db);
}
