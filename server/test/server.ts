import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino, type Logger } from 'pino';
import { buildApp } from '../src/app.ts';
import type { Config } from '../src/config.ts';
import { serveWebApp } from '../src/http/web-app.ts';
import { startSession } from '../src/modules/accounts/sessions.ts';
import { tasks } from '../src/tasks/index.ts';
import { Client } from './client.ts';
import { testDatabase } from './database.ts';
import { freePort } from './processes.ts';

export type TestServerOptions = Partial<Config> & {
  /** The folder of a web build to serve. */
  webApp?: string;
  log?: Logger;
};
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs with the real time until it is moved; `set` also stops it. */
function movableClock() {
  let offset = 0;
  let stoppedAt: number | undefined;
  return {
    now: () => new Date((stoppedAt ?? Date.now()) + offset),
    advance: (milliseconds: number) => void (offset += milliseconds),
    set(moment: Date | string) {
      stoppedAt = new Date(moment).getTime();
      offset = 0;
    },
  };
}

/** The real server on loopback, with a database and a data folder of its own. Background tasks run only when asked. */
export async function startTestServer({
  webApp,
  log = pino({ level: 'error' }),
  ...overrides
}: TestServerOptions = {}) {
  const database = await testDatabase();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'creative-network-'));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const clock = movableClock();
  const config = {
    publicUrl: url,
    dataDir,
    database: database.location,
    oidc: null,
    s3: null,
    rateLimits: false,
    trustedProxies: ['loopback'],
    demo: false,
    ...overrides,
  };
  const { server, ctx } = await buildApp(config, {
    log,
    clock,
    checkReplies: true,
  });
  if (webApp) await serveWebApp(server, config, webApp);
  await server.listen({ host: '127.0.0.1', port });

  /** A session with no profile. The same subject is the same account. */
  async function signIn(subject: string = randomUUID()) {
    const { token } = await startSession(ctx, { issuer: 'test', subject, email: `${subject}@example.test` });
    return new Client(url, token);
  }

  return {
    url,
    ctx,
    clock,
    signIn,
    anonymous: new Client(url),
    /** A new account, acting as its personal profile. */
    person: async (fields?: Parameters<Client['addProfile']>[0]) => (await signIn()).addProfile(fields),
    runTask: (name: string) => tasks.find((task) => task.name === name).run(ctx),
    async close() {
      await server.close();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
