import { api } from '@creative-network/contract';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../../test/harness.ts';
import { block, connect, connectionIdsOf, report, request, unblock } from '../../../test/network.ts';
import { publish } from '../../../test/posts.ts';

const server = useServer();
const two = () => Promise.all([server.person(), server.person()]);
const sees = async (reader, { id }, endpoint = api.getProfile) =>
  (await reader.attempt(endpoint, { params: { id } })).status === 200;
const blockedBy = async (client) => (await client.all(api.listBlocks)).map(({ profile }) => profile.id);

describe('blocking', () => {
  it('ends the connection and hides both sides until it is lifted', async () => {
    const [me, pest] = await two();
    await connect(pest, me);
    await pest.call(api.recordProfileView, { params: { id: me.id } });
    await block(me, pest);
    await block(me, pest);

    expect([
      await sees(me, pest),
      await sees(pest, me),
      await sees(pest, me, api.getProfileSections),
    ]).toEqual([false, false, false]);
    expect(await me.all(api.listProfileViews)).toEqual([]);
    expect(await blockedBy(me)).toEqual([pest.id]);
    await unblock(pest, me);
    expect(await sees(pest, me)).toBe(false);

    await unblock(me, pest);
    expect([await sees(me, pest), await sees(pest, me)]).toEqual([true, true]);
    expect([await connectionIdsOf(me), await blockedBy(me)]).toEqual([[], []]);
  });

  it("shuts out the whole account without showing the blocker which profiles are that account's", async () => {
    const [me, pest] = await two();
    const studio = await pest.studio();
    await connect(studio, me);
    const before = await me.call(api.getProfile, { params: { id: studio.id } });
    await block(me, pest);

    expect(await sees(studio, me)).toBe(false);
    expect(await connectionIdsOf(studio)).toEqual([]);
    expect(await me.call(api.getProfile, { params: { id: studio.id } })).toEqual(before);
    expect(await connectionIdsOf(me)).toEqual([studio.id]);
    expect(await blockedBy(me)).toEqual([pest.id]);
  });

  it('answers the blocked exactly as it would for a profile that does not exist', async () => {
    const [me, pest] = await two();
    await block(me, pest);
    const tries = (id) =>
      Promise.all(
        [
          pest.attempt(api.requestConnection, { body: { addresseeId: id } }),
          pest.attempt(api.blockProfile, { params: { profileId: id } }),
          pest.attempt(api.recordProfileView, { params: { id } }),
          pest.attempt(api.createReport, { body: { targetKind: 'profile', targetId: id } }),
        ].map(async (reply) => (await reply).body),
      );
    expect(await tries(me.id)).toEqual(await tries(crypto.randomUUID()));
  });

  it('leaves no request behind when one races the block', async () => {
    const [me, pest] = await two();
    await Promise.allSettled([request(pest, me), block(me, pest)]);
    await unblock(me, pest);
    expect(await connectionIdsOf(me, 'incoming')).toEqual([]);
    expect(await me.all(api.listNotifications)).toEqual([]);
  });

  it('refuses your own profiles', async () => {
    const me = await server.person();
    await expect(block(me, await me.studio())).rejects.toThrow('You cannot block your own profile');
    await expect(report(me, 'post', (await publish(me)).id)).rejects.toThrow('This is your own post');
  });
});

describe('reports and "Not interested"', () => {
  it("hides a reported post from the reporter's account only, and keeps it for the operator", async () => {
    const [me, author] = await two();
    const post = await publish(author, { text: 'Buy followers' });
    const first = await report(me, 'post', post.id);
    expect(await report(me, 'post', post.id)).toEqual(first);
    await me.call(api.unhidePost, { params: { id: post.id } });

    expect(await sees(await me.studio(), post, api.getPost)).toBe(false);
    expect(await sees(await server.person(), post, api.getPost)).toBe(true);
    await author.call(api.deletePost, { params: { id: post.id } });
    const kept = await server.ctx.db
      .selectFrom('reports')
      .selectAll()
      .where('target_id', '=', post.id)
      .execute();
    expect(kept).toMatchObject([{ owner_id: author.id, excerpt: 'Buy followers', reason: 'spam' }]);
  });

  it('hides a reported profile with its posts, and still lets it be blocked', async () => {
    const [me, author] = await two();
    const post = await publish(author);
    await report(me, 'profile', author.id);
    expect([await sees(me, author), await sees(me, post, api.getPost), await sees(author, me)]).toEqual([
      false,
      false,
      true,
    ]);
    await block(me, author);
    expect(await blockedBy(me)).toEqual([author.id]);
    await unblock(me, author);
    expect(await sees(me, author)).toBe(true);
  });

  it('shows a thing again once its own reporter withdraws, and can take a new report of it', async () => {
    const [me, author] = await two();
    const post = await publish(author);
    const other = await server.person();
    await report(other, 'post', post.id);
    const params = { id: (await report(me, 'post', post.id)).id };
    await other.call(api.withdrawReport, { params });
    const studio = await me.studio();
    expect(await studio.all(api.listReports)).toMatchObject([{ ...params, owner: { id: author.id } }]);

    await studio.call(api.withdrawReport, { params });
    await studio.call(api.withdrawReport, { params });
    expect(await me.all(api.listReports)).toEqual([]);
    expect([await sees(me, post, api.getPost), await sees(other, post, api.getPost)]).toEqual([true, false]);
    expect(await other.all(api.listReports)).toHaveLength(1);
    await report(me, 'post', post.id);
    expect(await sees(me, post, api.getPost)).toBe(false);
  });

  it('hides a post that is not of interest until that is undone', async () => {
    const [me, author] = await two();
    const post = await publish(author);
    const params = { id: post.id };
    await me.call(api.hidePost, { params });
    await me.call(api.hidePost, { params });
    expect(await sees(me, post, api.getPost)).toBe(false);
    await me.call(api.unhidePost, { params });
    expect(await sees(me, post, api.getPost)).toBe(true);
  });
});
