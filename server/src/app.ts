import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { migrations } from '../migrations/index.ts';
import type { Config } from './config.ts';
import type { AppEvent, Context } from './context.ts';
import { serveOpenApi } from './http/openapi.ts';
import { createRouter } from './http/router.ts';
import { createHttpServer } from './http/server.ts';
import { useContractSchemas } from './http/validation.ts';
import { serveSignIn } from './identity/routes.ts';
import { createAuthenticator } from './modules/accounts/authenticator.ts';
import { loadSecret } from './modules/accounts/secrets.ts';
import { createMediaLinks } from './modules/media/links.ts';
import { serveMedia } from './modules/media/routes.ts';
import { moduleRoutes } from './modules/routes.ts';
import { systemClock, type Clock } from './platform/clock.ts';
import { openDatabase } from './platform/database/index.ts';
import { openEventBus, type EventBus, type EventsMissed } from './platform/events.ts';
import { serveSocket } from './socket/serve.ts';
import { openFileStore } from './platform/files/index.ts';
import type { Tables } from './tables.ts';

interface AppOptions {
  log: Logger;
  clock?: Clock;
  /** Fails any reply that strays from the contract. For tests. */
  checkReplies?: boolean;
}

interface App {
  /** Not yet listening. Closing it closes everything else. */
  server: FastifyInstance;
  ctx: Context;
}

interface OpenContext {
  ctx: Context;
  events: EventBus<AppEvent | EventsMissed>;
  close(): Promise<void>;
}

/** What services need, with no HTTP server. */
export async function openContext(
  config: Config,
  { log, clock = systemClock }: AppOptions,
): Promise<OpenContext> {
  const database = await openDatabase<Tables>(config.database, { migrations, log });
  const events = await openEventBus<AppEvent>(config.database, log);
  const { db } = database;
  const ctx: Context = {
    config,
    db,
    clock,
    log,
    files: openFileStore(config),
    mediaLinks: createMediaLinks(config.publicUrl, await loadSecret(db, 'media-links'), clock),
    emit: (event) => events.publish(event),
  };
  return { ctx, events, close: () => events.close().then(database.close) };
}

export async function buildApp(config: Config, options: AppOptions): Promise<App> {
  const { log, checkReplies = false } = options;
  const { ctx, events, close } = await openContext(config, options);

  const authenticator = createAuthenticator(ctx);
  events.subscribe((event) => {
    if (event.type === 'sessionsRevoked') authenticator.forget(event.accountId);
    if (event.type === 'eventsMissed') authenticator.forget();
  });

  const server = await createHttpServer(config, log);
  server.addHook('onClose', close);
  useContractSchemas(server, checkReplies);
  await serveOpenApi(server, config.publicUrl);

  const route = createRouter(server, authenticator);
  await serveSignIn(server, route, ctx);
  await serveMedia(server, route, ctx);
  moduleRoutes(route, ctx);
  await serveSocket(server, ctx, { authenticator, events });

  return { server, ctx };
}
