import { api } from '@creative-network/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { emptyDiscovery, ids, insertPosts } from '../../../test/discovery.ts';
import { useServer } from '../../../test/harness.ts';
import { commentOn, like, share } from '../../../test/posts.ts';
import { HOUR, MINUTE } from '../../platform/clock.ts';
import { Ranker } from './ranker.ts';
import { rankedPosts } from './service.ts';

const server = useServer();
const upTo = (max) => fc.integer({ min: 0, max });
let reader, accounts;

beforeAll(async () => {
  reader = await server.person();
  accounts = [];
  for (let n = 0; n < 4; n++) {
    const person = await server.person();
    accounts.push([person, await person.studio()]);
  }
});

/** The spec's formula, with the caps on what one account can add. */
function referenceOrder(posts, acts) {
  const scored = posts.map((post, index) => {
    let numerator = 0;
    for (let account = 0; account < accounts.length; account++) {
      if (account === post.account) continue;
      const count = (kind) =>
        acts.filter((act) => act.post === index && act.account === account && act.kind === kind).length;
      numerator +=
        Math.min(count('like'), 1) + 2 * Math.min(count('comment'), 3) + 3 * Math.min(count('share'), 1);
    }
    return { ...post, score: numerator / (post.age / HOUR + 2) ** 1.5 };
  });
  return ids(
    scored
      .filter(({ age }) => age <= 168 * HOUR)
      .sort((a, b) => b.score - a.score || a.age - b.age || (a.id < b.id ? 1 : -1)),
  );
}

test('Trending is in the order of a plain reference of the formula', async () => {
  const age = fc.oneof(upTo(3 * HOUR), upTo(200 * HOUR), fc.constantFrom(0, HOUR, 168 * HOUR));
  const drafts = fc.array(fc.record({ age, account: upTo(3) }), { minLength: 8, maxLength: 8 });
  const act = fc.record({
    post: upTo(5),
    account: upTo(3),
    profile: upTo(1),
    kind: fc.constantFrom('like', 'comment', 'comment', 'share'),
  });

  await fc.assert(
    fc.asyncProperty(drafts, fc.array(act, { maxLength: 50, size: 'max' }), async (drafts, acts) => {
      await emptyDiscovery(server);
      const posts = [];
      for (const draft of drafts) {
        const [id] = await insertPosts(server, accounts[draft.account][0], [draft]);
        posts.push({ ...draft, id });
      }
      for (const { post, account, profile, kind } of acts) {
        await { like, comment: commentOn, share }[kind](accounts[account][profile], posts[post]);
      }
      expect(ids(await reader.all(api.getDiscovery, { query: { limit: 3 } }))).toEqual(
        referenceOrder(posts, acts),
      );
    }),
    { seed: 4, numRuns: 12 },
  );
}, 120_000);

test('a scroll has no repeat or gap while likes, posts, deletions and time move, on any server', async () => {
  const drafts = fc.array(fc.record({ age: upTo(168 * HOUR), engagement: upTo(4) }), {
    minLength: 10,
    maxLength: 30,
    size: 'max',
  });
  const step = fc.record({
    limit: fc.integer({ min: 1, max: 6 }),
    liked: upTo(29),
    deleted: fc.option(upTo(29), { freq: 2 }),
    wait: upTo(30 * MINUTE),
  });
  const steps = fc.array(step, { minLength: 30, maxLength: 30 });
  const { account_id: accountId } = await server.ctx.db
    .selectFrom('profiles')
    .select('account_id')
    .where('id', '=', reader.id)
    .executeTakeFirstOrThrow();
  const [[author], [fan]] = accounts;

  await fc.assert(
    fc.asyncProperty(fc.constantFrom('trending', 'fresh'), drafts, steps, async (lane, drafts, steps) => {
      await emptyDiscovery(server);
      const posts = await insertPosts(server, author, drafts);
      let expected = ids(await reader.all(api.getDiscovery, { query: { lane, limit: 50 } }));
      expect(expected).toHaveLength(posts.length);
      const seen = [];
      let cursor;

      for (const { limit, liked, deleted, wait } of steps) {
        // A new ranker knows nothing, like another server.
        const page = await rankedPosts(
          server.ctx,
          new Ranker(server.ctx),
          { accountId, profileId: reader.id },
          { kind: lane, limit, cursor },
        );
        seen.push(...ids(page.items));
        cursor = page.nextCursor;
        if (!cursor) break;

        await fan.attempt(api.likePost, { params: { id: posts[liked % posts.length] } });
        await insertPosts(server, author, [{ engagement: 9 }]);
        if (posts[deleted] && !seen.includes(posts[deleted])) {
          await author.attempt(api.deletePost, { params: { id: posts[deleted] } });
          expected = expected.filter((id) => id !== posts[deleted]);
        }
        server.clock.advance(wait);
        await reader.call(api.getDiscovery, { query: { lane } });
        await server.runTask('drop-unused-rankings');
      }
      expect(seen).toEqual(expected);
    }),
    { seed: 4, numRuns: 12 },
  );
}, 120_000);
