import { randomUUID } from 'node:crypto';
import { api } from '@creative-network/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeGroup } from '../../../test/groups.ts';
import { useServer } from '../../../test/harness.ts';
import { block, connect, request } from '../../../test/network.ts';
import { publish } from '../../../test/posts.ts';

const server = useServer();
const people = (count) => Promise.all(Array.from({ length: count }, () => server.person()));
const idsOf = (posts) => posts.map(({ id }) => id);

test('Home pages through exactly the posts of the reader, their connections and their groups', async () => {
  const [reader, friend, admirer, blocked, pending, stranger] = await people(6);
  const authors = [reader, friend, admirer, blocked, pending, await reader.studio(), stranger];
  await Promise.all([connect(reader, friend), connect(admirer, reader), request(pending, reader)]);
  const groups = [
    null,
    await makeGroup(stranger, { privacy: 'private' }, [reader]),
    await makeGroup(stranger),
    await makeGroup(stranger, { privacy: 'private' }),
  ];
  await block(reader, blocked);
  const belongs = ({ author, group, deleted }) =>
    !deleted && author !== 3 && group !== 3 && (author <= 2 || group === 1);

  // Few distinct times make ties, and a crowd of strangers' posts makes skimming fall short.
  const post = fc.record({
    author: fc.nat(6),
    group: fc.nat(3),
    minute: fc.nat(9),
    deleted: fc.nat(5).map((n) => n === 0),
  });
  const crowd = fc.record({ size: fc.constantFrom(0, 55, 80), minute: fc.nat(10) });
  await fc.assert(
    fc.asyncProperty(
      fc.array(post, { minLength: 1, maxLength: 60, size: 'max' }),
      crowd,
      fc.integer({ min: 1, max: 8 }),
      async (some, { size, minute }, limit) => {
        const posts = [...some, ...Array(size).fill({ author: 6, group: 0, minute })].map((each) => ({
          ...each,
          id: randomUUID(),
        }));
        await server.ctx.db.deleteFrom('posts').execute();
        await server.ctx.db
          .insertInto('posts')
          .values(
            posts.map((each) => ({
              id: each.id,
              author_id: authors[each.author].id,
              account_id: randomUUID(),
              group_id: groups[each.group]?.id,
              is_private: groups[each.group]?.privacy === 'private',
              text: 'A study',
              created_at: new Date(Date.UTC(2027, 0, 1, 0, each.minute)),
              deleted_at: each.deleted ? new Date() : null,
            })),
          )
          .execute();
        const expected = posts.filter(belongs).sort((a, b) => b.minute - a.minute || (a.id < b.id ? 1 : -1));
        expect(idsOf(await reader.all(api.getFeed, { query: { limit } }))).toEqual(idsOf(expected));
      },
    ),
    { seed: 5, numRuns: 25 },
  );
});

test('between pages a new post moves nothing, and a block or a deletion takes effect', async () => {
  const [reader, friend, troll] = await people(3);
  await Promise.all([connect(reader, friend), connect(reader, troll)]);
  const posts = [];
  for (const author of [friend, troll, friend, friend, friend]) posts.push(await publish(author));
  const { nextCursor: cursor } = await reader.call(api.getFeed, { query: { limit: 2 } });

  await publish(friend);
  await block(reader, troll);
  await friend.call(api.deletePost, { params: { id: posts[2].id } });
  expect(await reader.call(api.getFeed, { query: { cursor } })).toMatchObject({
    items: [{ id: posts[0].id }],
    nextCursor: null,
  });
});
