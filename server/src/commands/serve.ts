import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app.ts';
import { demoSettings, isLoopback, readSettings, type Settings } from '../config.ts';
import { serveWebApp } from '../http/web-app.ts';
import { tuneHeap } from '../platform/heap.ts';
import { createLog } from '../platform/log.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { tasks } from '../tasks/index.ts';
import { startTasks } from '../tasks/runner.ts';
import { openOperatorChannel } from './operator-channel.ts';
import { seedWithProgress } from './seed-demo.ts';

const DRAIN_WITHIN_MS = 25_000;

function cannotListen({ host, port }: Settings, { code, message }: NodeJS.ErrnoException): OperatorError {
  if (code === 'EADDRINUSE')
    return new OperatorError(`Port ${port} is in use. Stop what uses it, or set another PORT.`);
  return new OperatorError(`Cannot listen on HOST ${host} and PORT ${port}: ${message}`);
}

/** Finds a busy port before the slow parts of start-up, and turns port 0 into one that links can name. */
async function withUsablePort(settings: Settings): Promise<Settings> {
  const probe = createServer().listen(settings.port, settings.host);
  await once(probe, 'listening').catch((error: Error) => Promise.reject(cannotListen(settings, error)));
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return readSettings({ PORT: String(port) });
}

/** Takes no new connections, and lets requests that have begun finish, up to a deadline. */
async function drain(server: FastifyInstance): Promise<void> {
  const closeIdle = setInterval(() => server.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => server.server.closeAllConnections(), DRAIN_WITHIN_MS);
  await server.close();
  clearInterval(closeIdle);
  clearTimeout(deadline);
}

/** Serves until SIGTERM or SIGINT. */
export async function serve({ webAppDir, demo }: { webAppDir: string; demo: boolean }): Promise<void> {
  tuneHeap();
  const given = await withUsablePort(readSettings());
  const settings = demo ? demoSettings(given) : given;
  const log = createLog(settings.logLevel);
  const { server, ctx } = await buildApp(settings, { log });
  if (demo) await seedWithProgress(ctx);
  await serveWebApp(server, settings, webAppDir);

  // Under npm, Ctrl+C arrives twice, so the handlers stay for the second one.
  const stopRequested = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await server
    .listen({ host: settings.host, port: settings.port })
    .catch((error: Error) => Promise.reject(cannotListen(settings, error)));
  const closeChannel = settings.database.kind === 'embedded' ? await openOperatorChannel(ctx) : undefined;
  const stopTasks = startTasks(ctx, tasks);
  console.error(`Creative Network is running at ${settings.publicUrl}/app/`);
  if (demo && !isLoopback(settings.host)) {
    console.error('Anyone who can reach this demo can sign in to its sample accounts.');
  }

  log.info({ signal: await stopRequested }, 'stopping');
  await Promise.all([stopTasks(), closeChannel?.()]);
  await drain(server);
}
