import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { api } from '@creative-network/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { Client } from '../../../test/client.ts';
import { useServer } from '../../../test/harness.ts';
import { publish } from '../../../test/posts.ts';
import { buildWorld } from '../../../test/world.ts';
import { DAY } from '../../platform/clock.ts';
import { startSession } from './sessions.ts';

const server = useServer();
const signInAgain = (subject) => startSession(server.ctx, { issuer: 'test', subject, email: null });

async function tablesMentioning(words: string[]) {
  const { rows: tables } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    server.ctx.db,
  );
  const found = [];
  for (const { tablename } of tables) {
    const { rows } =
      await sql`select from ${sql.table(tablename)} stored where stored::text ~ ${words.join('|')}`.execute(
        server.ctx.db,
      );
    if (rows.length > 0) found.push(tablename);
  }
  return found;
}

async function storedFilesOf(mediaIds: string[]) {
  const names = await readdir(path.join(server.ctx.config.dataDir, 'media'), {
    recursive: true,
    withFileTypes: true,
  });
  return names.filter(
    (entry) => entry.isFile() && mediaIds.some((id) => path.join(entry.parentPath, entry.name).includes(id)),
  );
}

test('signing in within 30 days restores everything, and the handle stays reserved meanwhile', async () => {
  const mira = await (await server.signIn('mira')).addProfile({ handle: 'mira_lens' });
  const [post, reader] = [await publish(mira), await server.person()];
  await mira.call(api.deleteAccount);
  expect((await mira.attempt(api.getMe)).status).toBe(401);
  expect((await reader.attempt(api.getPost, { params: { id: post.id } })).status).toBe(404);
  await expect(server.person({ handle: 'mira_lens' })).rejects.toThrow('Handle taken');

  server.clock.advance(29 * DAY);
  await server.runTask('purge-deleted-accounts');
  expect(await signInAgain('mira')).toMatchObject({ isNew: false, restored: true });
  server.clock.advance(2 * DAY);
  await server.runTask('purge-deleted-accounts');
  expect((await reader.attempt(api.getPost, { params: { id: post.id } })).status).toBe(200);
});

test('signing in after 30 days starts afresh, even before the purge has run', async () => {
  await (await (await server.signIn('late')).addProfile()).call(api.deleteAccount);
  server.clock.advance(30 * DAY);
  const session = await signInAgain('late');
  expect(session).toMatchObject({ isNew: true, restored: false });
  await server.runTask('purge-deleted-accounts');
  expect(await new Client(server.url, session.token).call(api.getMe)).toEqual({ profiles: [] });
});

test('a purge that is interrupted resumes, leaves no row or file, and leaves others their own', async () => {
  const { db } = server.ctx;
  const world = await buildWorld(server);
  const { owner, sibling, connection, member } = world.readers;
  const { account_id: accountId } = await db
    .selectFrom('profiles')
    .select('account_id')
    .where('id', '=', owner.id)
    .executeTakeFirst();
  const mediaIds = (
    await db.selectFrom('media').select('id').where('account_id', '=', accountId).execute()
  ).map(({ id }) => id);
  const traces = [
    accountId,
    owner.id,
    sibling.id,
    'zz(profile|portfolio|post|private|comment|job|draft|direct|timeline|ownonly)',
    'Nobody else came',
    ...mediaIds,
  ];
  expect((await tablesMentioning(traces)).length).toBeGreaterThan(25);
  expect((await storedFilesOf(mediaIds)).length).toBeGreaterThanOrEqual(mediaIds.length);

  await owner.call(api.deleteAccount);
  server.clock.advance(30 * DAY);
  await sql`create table obstacle (account_id uuid references accounts)`.execute(db);
  await sql`insert into obstacle values (${accountId})`.execute(db);
  await expect(server.runTask('purge-deleted-accounts')).rejects.toThrow('obstacle');
  await sql`drop table obstacle`.execute(db);
  await server.runTask('purge-deleted-accounts');
  await server.runTask('sweep-uploads');

  expect(await tablesMentioning(traces)).toEqual([]);
  expect(await storedFilesOf(mediaIds)).toEqual([]);

  const get = (client, endpoint, thing) => client.call(endpoint, { params: { id: thing.id } });
  expect(await get(member, api.getPost, world.bystanderShare)).toMatchObject({
    sharedPostId: world.post.id,
    sharedPost: null,
  });
  expect(await get(member, api.getPost, world.bystanderPost)).toMatchObject({
    likeCount: 0,
    commentCount: 0,
  });
  expect(await member.all(api.listSaved)).toMatchObject([{ unavailable: true }, { unavailable: true }]);
  expect(await get(member, api.getGroup, world.group)).toMatchObject({
    createdById: null,
    membership: { role: 'admin' },
  });
  expect((await get(connection, api.listMessages, world.direct)).items).toMatchObject([
    { text: 'Their own words' },
  ]);
  const application = await get(connection, api.getApplication, world.received);
  expect(application).toMatchObject({ job: null, coverNote: 'Received note' });
  expect((await fetch(application.document.url)).status).toBe(200);
}, 120_000);
