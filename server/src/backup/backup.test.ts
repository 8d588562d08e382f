import { appendFile, cp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { api } from '@creative-network/contract';
import { sql } from 'kysely';
import { pino } from 'pino';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { Client } from '../../test/client.ts';
import { createPostgresDatabase } from '../../test/database.ts';
import { useTemporaryPaths } from '../../test/folders.ts';
import { useServer } from '../../test/harness.ts';
import { like } from '../../test/posts.ts';
import { AWKWARD_TEXT, buildSampleNetwork, type SampleNetwork } from '../../test/sample-network.ts';
import { startTestServer } from '../../test/server.ts';
import { credentialsOf, signInWithPassword } from '../../test/people.ts';
import { backUp } from './back-up.ts';
import { manifestPath, tablePath } from './format.ts';
import { restore } from './restore.ts';

const RELEASES = path.join(import.meta.dirname, '../../test/backups');
const log = pino({ level: 'silent' });
const quietly = () => undefined;
const server = useServer();
const newPath = useTemporaryPaths();
const backup = newPath();
let network: SampleNetwork;

const manifestOf = async (folder: string) => JSON.parse(await readFile(manifestPath(folder), 'utf8'));

async function emptyInstallation() {
  const dataDir = newPath();
  const postgres =
    process.env.TEST_DATABASE_URL && (await createPostgresDatabase(process.env.TEST_DATABASE_URL));
  if (postgres) onTestFinished(postgres.drop);
  return {
    dataDir,
    database: postgres ? postgres.location : { kind: 'embedded', directory: path.join(dataDir, 'database') },
  };
}

async function restoredServer(folder: string) {
  const installation = await emptyInstallation();
  await restore(installation, folder, log, quietly);
  const restored = await startTestServer(installation);
  onTestFinished(restored.close);
  return restored;
}

beforeAll(async () => {
  network = await buildSampleNetwork(server.person);
  await backUp(server.ctx, backup, quietly);
});

test('a restored server holds the same rows and files, keeps sessions, and goes on counting', async () => {
  const restored = await restoredServer(backup);
  const again = newPath();
  await backUp(restored.ctx, again, quietly);
  const [before, after] = [await manifestOf(backup), await manifestOf(again)];
  expect(after).toEqual({ ...before, createdAt: after.createdAt });
  expect(Object.keys(after.files).length).toBeGreaterThan(1);

  const { post, application } = network.things;
  const owner = new Client(restored.url, network.owner.token);
  await like(owner, post);
  expect(await owner.call(api.getPost, { params: { id: post.id } })).toMatchObject({
    likeCount: 2,
    commentCount: 1,
  });
  await owner.call(api.writeOnTimeline, { params: { id: application.id }, body: { text: 'Hello again' } });
  expect((await owner.all(api.listTimeline, { params: { id: application.id } }))[0].text).toBe('Hello again');

  await expect(backUp(restored.ctx, again, quietly)).rejects.toThrow('is not empty');
  await restored.ctx.files.remove(network.things.document.id);
  await expect(backUp(restored.ctx, newPath(), quietly)).rejects.toThrow('lacks files of 1 uploads');
});

test('restore refuses a database in use, and a backup that is unfinished, damaged or newer', async () => {
  const { config } = server.ctx;
  await expect(restore(config, backup, log, quietly)).rejects.toThrow('never overwrites');
  await expect(restore(config, newPath(), log, quietly)).rejects.toThrow('not a finished backup');

  const copy = newPath();
  await cp(backup, copy, { recursive: true });
  await appendFile(tablePath(copy, 'posts'), '\n');
  await expect(restore(config, copy, log, quietly)).rejects.toThrow('posts.jsonl is damaged');

  await writeFile(
    manifestPath(copy),
    JSON.stringify({ ...(await manifestOf(copy)), migrations: ['9999-future'] }),
  );
  await expect(restore(config, copy, log, quietly)).rejects.toThrow('newer release');
});

test.each(await readdir(RELEASES))('the backup from release %s opens whole', async (release) => {
  const folder = path.join(RELEASES, release);
  const { tables, createdAt } = await manifestOf(folder);
  const restored = await restoredServer(folder);
  for (const [name, { rows }] of Object.entries(tables)) {
    const counted = await sql`select count(*) from ${sql.id(name)}`.execute(restored.ctx.db);
    expect(counted.rows, name).toEqual([{ count: rows }]);
  }

  const friend = await signInWithPassword(restored.url, credentialsOf('friend'));
  restored.clock.set(createdAt);
  const [post] = await friend.all(api.listSaved);
  expect(post).toMatchObject({ text: AWKWARD_TEXT, liked: true, likeCount: 1, author: { handle: 'owner' } });
  expect((await fetch(post.media[0].url)).status).toBe(200);

  const [{ id, jobId }] = await friend.all(api.listMyApplications);
  const application = await friend.call(api.getApplication, { params: { id } });
  expect(await (await fetch(application.document.url)).text()).toMatch(/^%PDF/);
  expect(await friend.call(api.getJob, { params: { id: jobId } })).toMatchObject({
    budgetMin: 12.345,
    currency: 'KWD',
  });
  expect(JSON.stringify(await friend.all(api.listConversations))).toContain('São Paulo');
});
