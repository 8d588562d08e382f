import { api } from '@creative-network/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/harness.ts';
import { commentOn, like, publish, share } from '../../../test/posts.ts';

const server = useServer();
const times = (count, make) => Promise.all(Array.from({ length: count }, make));

async function stored(post) {
  const { rows } =
    await sql`select like_count, comment_count, share_count, engagement from posts where id = ${post.id}`.execute(
      server.ctx.db,
    );
  return rows[0];
}

/** The counters as the rows give them. */
async function recounted(post) {
  const { rows } = await sql`
    select profiles.account_id, kind.name from (
      select profile_id, 'like' as name from likes where post_id = ${post.id}
      union all select author_id, 'comment' from comments where post_id = ${post.id} and deleted_at is null
      union all select author_id, 'share' from posts where shared_post_id = ${post.id} and deleted_at is null
    ) kind join profiles on profiles.id = kind.profile_id`.execute(server.ctx.db);
  const count = (name, account) =>
    rows.filter((row) => row.name === name && (!account || row.account_id === account)).length;
  const author = await accountOf(post.author);
  const others = [...new Set(rows.map((row) => row.account_id))].filter((account) => account !== author);
  const part = (account) =>
    Math.min(count('like', account), 1) +
    2 * Math.min(count('comment', account), 3) +
    3 * Math.min(count('share', account), 1);
  return {
    like_count: count('like'),
    comment_count: count('comment'),
    share_count: count('share'),
    engagement: others.reduce((sum, account) => sum + part(account), 0),
  };
}

async function accountOf(profile) {
  return (
    await server.ctx.db
      .selectFrom('profiles')
      .select('account_id')
      .where('id', '=', profile.id)
      .executeTakeFirst()
  ).account_id;
}

async function purge(profile) {
  await server.ctx.db
    .deleteFrom('accounts')
    .where('id', '=', await accountOf(profile))
    .execute();
}

test("the author's six likes add nothing, and one stranger's five shares and ten comments add nine", async () => {
  const [mira, stranger] = await times(2, () => server.person());
  const post = await publish(mira);
  await Promise.all([mira, ...(await times(5, () => mira.studio()))].map((profile) => like(profile, post)));
  await Promise.all([times(5, () => share(stranger, post)), times(10, () => commentOn(stranger, post))]);
  expect(await stored(post)).toEqual({ like_count: 6, comment_count: 10, share_count: 5, engagement: 9 });
});

const at = ({ id }) => ({ params: { id } });
const ACTIONS = {
  like,
  unlike: (who, post) => who.call(api.unlikePost, at(post)),
  comment: (who, post) => commentOn(who, post),
  uncomment: async (who, post) => who.call(api.deleteComment, at(await commentOn(who, post))),
  share,
  unshare: async (who, post) => who.call(api.deletePost, at(await share(who, post))),
};

test('counters equal the rows after racing writes, and after each account is purged', async () => {
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    who: fc.nat(5),
    post: fc.nat(1),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 60 }), async (steps) => {
      const people = await times(3, () => server.person());
      const profiles = [...people, ...(await Promise.all(people.map((person) => person.studio())))];
      const posts = [await publish(people[0]), await publish(people[1])];
      await Promise.all(steps.map(({ action, who, post }) => ACTIONS[action](profiles[who], posts[post])));
      for (const post of posts) expect(await stored(post)).toEqual(await recounted(post));

      for (const leaver of [people[2], people[1]]) {
        await purge(leaver);
        expect(await stored(posts[0])).toEqual(await recounted(posts[0]));
      }
      await purge(people[0]);
      const left =
        await sql`select from post_tallies where post_id = any(${posts.map(({ id }) => id)})`.execute(
          server.ctx.db,
        );
      expect(left.rows).toEqual([]);
    }),
    { seed: 4, numRuns: 6, endOnFailure: true },
  );
});
