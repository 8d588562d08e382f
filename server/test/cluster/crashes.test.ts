import { expect, inject, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../command.ts';
import { useTemporaryPaths } from '../folders.ts';
import { openSocket } from '../socket.ts';
import { startPostgres } from './services.ts';
import { startWriters, through } from './writers.ts';

const newPath = useTemporaryPaths();

async function serverWith(settings = {}) {
  const server = await startServerProcess({ DATA_DIR: newPath(), ...settings });
  onTestFinished(() => server.stop());
  return server;
}

test('kill -9 during writes to the embedded database, 20 times', { timeout: 600_000 }, async () => {
  const server = await serverWith();
  const writers = await startWriters(server.url);
  for (let round = 0; round < 20; round++) {
    await writers.progress(2 + (round % 4));
    await server.stop('SIGKILL');
    await server.start();
  }
  await writers.stopAndVerify();
});

test('PostgreSQL crashes and restarts under load, 3 times', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const settings = { DATABASE_URL: postgres.url, ...inject('s3Settings') };
  const [first, second] = [await serverWith(settings), await serverWith(settings)];
  const writers = await startWriters(first.url, second.url);

  for (let round = 0; round < 3; round++) {
    await writers.progress();
    await postgres.crash();
    const health = await fetch(`${first.url}/health`);
    expect([health.status, health.headers.get('retry-after')]).toEqual([503, '2']);
    await postgres.start();
  }
  await writers.progress();
  await writers.stopAndVerify();

  // A socket is told to catch up until both servers have their event connections back.
  await expect
    .poll(
      async () => {
        const listener = await openSocket(through(second.url, writers.reader));
        await (await openSocket(writers.author)).say(writers.conversation.id, 'Back again');
        return listener.next(({ message }) => message?.text === 'Back again');
      },
      { timeout: 30_000 },
    )
    .toBeDefined();
});
