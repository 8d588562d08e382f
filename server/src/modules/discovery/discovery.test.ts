import { api } from '@creative-network/contract';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { emptyDiscovery, ids, insertPosts } from '../../../test/discovery.ts';
import { makeGroup } from '../../../test/groups.ts';
import { useServer } from '../../../test/harness.ts';
import { block, connect, report } from '../../../test/network.ts';
import { commentOn, like, publish, share } from '../../../test/posts.ts';
import { DAY, HOUR, MINUTE } from '../../platform/clock.ts';
import { LONG_FIRST_TURN } from './ranker.ts';

const server = useServer();
let reader, artist;

beforeEach(async () => {
  await emptyDiscovery(server);
  [reader, artist] = [await server.person(), await server.person()];
});

const lane = async (query = {}, client = reader) => ids(await client.all(api.getDiscovery, { query }));
const page = (query = {}) => reader.call(api.getDiscovery, { query });
const storedRankings = async () => (await server.ctx.db.selectFrom('rankings').select('id').execute()).length;
const byAge = (count, fields = {}) =>
  Array.from({ length: count }, (_, n) => ({ age: n * MINUTE, ...fields }));

describe('Trending', () => {
  test('shows a like on the very next first page, and stores nothing while the order is the same', async () => {
    const [newer, older] = await insertPosts(server, artist, byAge(2));
    expect(await lane()).toEqual([newer, older]);
    await like(reader, { id: older });
    expect((await page()).items).toMatchObject([{ id: older, liked: true, likeCount: 1 }, { id: newer }]);

    const before = await storedRankings();
    await like(await server.person(), { id: older });
    server.clock.advance(MINUTE);
    await Promise.all([lane(), lane(), lane()]);
    expect(await storedRankings()).toBe(before);
  });

  test('covers exactly 168 hours', async () => {
    const [inside] = await insertPosts(server, artist, [
      { age: 168 * HOUR },
      { age: 168 * HOUR + 1, engagement: 900 },
    ]);
    expect(await lane()).toEqual([inside]);
  });

  test('ignores the author and caps each other account, while the card shows plain counts', async () => {
    const post = await publish(artist);
    await like(artist, post);
    for (let n = 0; n < 5; n++) await like(await artist.studio(), post);
    const stranger = await server.person();
    for (let n = 0; n < 5; n++) await share(stranger, post);
    for (let n = 0; n < 10; n++) await commentOn(stranger, post);
    const [ten, eight] = await insertPosts(server, artist, [{ engagement: 10 }, { engagement: 8 }]);

    expect((await page()).items).toMatchObject([
      { id: ten },
      { id: post.id, likeCount: 6, commentCount: 10, shareCount: 5 },
      { id: eight },
    ]);
  });

  test('holds its order while a later post gains 50 likes and 20 minutes pass', async () => {
    const posts = await insertPosts(server, artist, byAge(45));
    const first = await page();
    await sql`update posts set engagement = 50 where id = ${posts[29]}`.execute(server.ctx.db);
    server.clock.advance(20 * MINUTE);
    expect((await page()).items[0].id).toBe(posts[29]);

    const second = await page({ cursor: first.nextCursor });
    const third = await page({ cursor: second.nextCursor });
    expect(ids([...first.items, ...second.items, ...third.items])).toEqual(posts);
    expect(third.nextCursor).toBeNull();
  });

  test('goes on from a cursor of release 0.1.0, which has two keys', async () => {
    const posts = await insertPosts(server, artist, byAge(2));
    const keys = JSON.parse(Buffer.from((await page({ limit: 1 })).nextCursor, 'base64url').toString());
    const cursor = Buffer.from(JSON.stringify(keys.slice(0, 2))).toString('base64url');
    expect(ids((await page({ cursor })).items)).toEqual([posts[1]]);
  });

  test('applies blocks, deletions and new connections in the middle of a scroll', async () => {
    const [blocked, friend] = [await server.person(), await server.person()];
    const [, , deleted, kept] = await insertPosts(server, artist, byAge(4));
    await insertPosts(server, blocked, [{ age: HOUR }]);
    await insertPosts(server, friend, [{ age: HOUR }]);
    const { nextCursor } = await page({ limit: 2 });

    await block(reader, blocked);
    await connect(reader, friend);
    await artist.call(api.deletePost, { params: { id: deleted } });
    expect(ids((await page({ cursor: nextCursor })).items)).toEqual([kept]);
  });

  test('keeps a ranking for as long as it is being scrolled, and drops it afterwards', async () => {
    const posts = await insertPosts(server, artist, byAge(5));
    let { nextCursor: cursor } = await page({ limit: 1 });
    for (const expected of posts.slice(1, 4)) {
      server.clock.advance(34 * MINUTE);
      await server.runTask('drop-unused-rankings');
      const next = await page({ limit: 1, cursor });
      expect(ids(next.items)).toEqual([expected]);
      cursor = next.nextCursor;
    }

    server.clock.advance(41 * MINUTE);
    await server.runTask('drop-unused-rankings');
    expect(await storedRankings()).toBe(0);
    const refused = await reader.attempt(api.getDiscovery, { query: { cursor } });
    expect(refused).toMatchObject({ status: 410, body: { code: 'cursor_expired' } });
    expect(await lane()).toEqual(posts);
  });

  test('fills a page from beyond a long run of excluded posts', async () => {
    await insertPosts(server, reader, byAge(900, { engagement: 5 }));
    const posts = await insertPosts(server, artist, byAge(21));
    const first = await page();
    expect(ids(first.items)).toEqual(posts.slice(0, 20));
    expect(await page({ cursor: first.nextCursor })).toMatchObject({
      items: [{ id: posts[20] }],
      nextCursor: null,
    });
  });

  test('is at most 2 seconds behind once ranking is no longer cheap', async () => {
    const posts = await insertPosts(server, artist, byAge(2_500));
    await page();
    await like(reader, { id: posts[9] });
    expect((await page()).items[9]).toMatchObject({ id: posts[9], likeCount: 1 });
    server.clock.advance(2_000);
    expect((await page()).items[0].id).toBe(posts[9]);
  });
});

describe.each(['trending', 'fresh'])('%s', (name) => {
  test('leaves out your account, your connections, private groups, shares and what you hid', async () => {
    const [studio, friend, pending, blocker] = [
      await reader.studio(),
      await server.person(),
      await server.person(),
      await server.person(),
    ];
    await connect(friend, reader);
    await reader.call(api.requestConnection, { body: { addresseeId: pending.id } });
    await block(blocker, reader);
    const closed = await makeGroup(artist, { privacy: 'private' }, [reader]);
    const open = await makeGroup(artist, { privacy: 'public' });

    const shown = [await publish(pending), await publish(artist, { groupId: open.id })];
    const friends = await publish(friend);
    for (const author of [reader, studio, blocker]) await publish(author);
    await publish(artist, { groupId: closed.id });
    await share(artist, shown[0]);
    await report(reader, 'post', (await publish(artist)).id);
    await reader.call(api.hidePost, { params: { id: (await publish(artist)).id } });

    expect((await lane({ lane: name })).sort()).toEqual(ids(shown).sort());
    expect((await lane({ lane: name }, studio)).sort()).toEqual(ids([...shown, friends]).sort());
  });

  test('is narrowed by a discipline, however it is spelt', async () => {
    await insertPosts(server, artist, byAge(120, { discipline: 'film' }));
    const paintings = await insertPosts(
      server,
      artist,
      [1, 2, 3].map((days) => ({ age: days * DAY, discipline: 'visual_art' })),
    );
    expect(await lane({ lane: name, discipline: 'Visual Art', limit: 2 })).toEqual(paintings);
    expect(await lane({ lane: name, discipline: 'music' })).toEqual([]);
  });
});

test('Fresh starts with the least noticed creator, and gives each one turn before anyone has a second', async () => {
  const [newcomer, known] = [await server.person(), await server.person()];
  const star = await insertPosts(server, artist, [
    { age: 0 },
    { age: 1 },
    { age: 90 * DAY, engagement: 500 },
  ]);
  const middling = await insertPosts(server, known, [{ age: HOUR, engagement: 3 }]);
  const unseen = await insertPosts(server, newcomer, [
    { age: 2 * HOUR },
    { age: 3 * HOUR },
    { age: 29 * DAY },
  ]);
  expect(await lane({ lane: 'fresh', limit: 2 })).toEqual([
    unseen[0],
    middling[0],
    star[0],
    unseen[1],
    star[1],
    unseen[2],
  ]);
});

test('Fresh goes on past a long first turn with no repeat or gap', async () => {
  // Each creator's second post is a day older than their first.
  await sql`with creators as (
      insert into profiles (id, account_id, kind, handle, display_name, created_at)
      select gen_random_uuid(), account_id, 'business', 'creator' || n, 'Creator', created_at - n * interval '1 second'
      from profiles, generate_series(1, ${sql.lit(LONG_FIRST_TURN + 7)}) n where id = ${artist.id} returning *
    )
    insert into posts (id, author_id, account_id, created_at, text)
    select gen_random_uuid(), id, account_id, created_at - days * interval '1 day', 'A study'
    from creators, generate_series(0, 1) days`.execute(server.ctx.db);
  const posts = await server.ctx.db.selectFrom('posts').select('id').orderBy('created_at', 'desc').execute();

  await server.ctx.db.deleteFrom('rankings').execute();
  await page({ lane: 'fresh' });
  const stored = await sql`select max(length(ids)) / 16 as longest from rankings`.execute(server.ctx.db);
  expect(stored.rows).toEqual([{ longest: LONG_FIRST_TURN + 7 }]);
  expect(await lane({ lane: 'fresh', limit: 50 })).toEqual(ids(posts));
});

test('a creator with a first good week rises above a star with a usual one', async () => {
  const [rising, quiet, absent, friend] = [
    await server.person(),
    await server.person(),
    await server.person(),
    await server.person(),
  ];
  await connect(reader, friend);
  await insertPosts(server, artist, [{ engagement: 40 }, { age: 60 * DAY, engagement: 2_000 }]);
  await insertPosts(server, rising, [{ engagement: 6, discipline: 'music' }, { engagement: 6 }]);
  await insertPosts(server, quiet, [{}]);
  await insertPosts(server, absent, [{ age: 8 * DAY, engagement: 50 }]);
  for (const excluded of [reader, friend]) await insertPosts(server, excluded, [{ engagement: 99 }]);

  expect(ids(await reader.all(api.listRisingCreators, { query: { limit: 2 } }))).toEqual(
    ids([rising, artist, quiet]),
  );
  expect(ids(await reader.all(api.listRisingCreators, { query: { discipline: 'music' } }))).toEqual([
    rising.id,
  ]);
});

test.each([
  ['lane', 'popular'],
  ['discipline', 'cooking'],
  ['cursor', 'abc'],
])('refuses %s=%s by name', async (field, value) => {
  const { status, body } = await reader.attempt(api.getDiscovery, { query: { [field]: value } });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});
