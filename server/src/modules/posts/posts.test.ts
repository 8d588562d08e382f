import { randomUUID } from 'node:crypto';
import { api } from '@creative-network/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { makeGroup } from '../../../test/groups.ts';
import { useServer } from '../../../test/harness.ts';
import { block, connect } from '../../../test/network.ts';
import { commentOn, like, publish, share } from '../../../test/posts.ts';
import { searchTerms } from '../../platform/text-search.ts';
import { tagTerms } from './search-terms.ts';

const server = useServer();
const people = (count) => Promise.all(Array.from({ length: count }, () => server.person()));
const at = ({ id }) => ({ params: { id } });
const read = (reader, post) => reader.call(api.getPost, at(post));

async function isFoundBy(post, tsquery) {
  const { rows } =
    await sql`select from posts where id = ${post.id} and search @@ ${tsquery}::tsquery`.execute(
      server.ctx.db,
    );
  return rows.length === 1;
}

describe('publishing', () => {
  test('acceptance check 7: two photos and a PDF lead the feed as three attachments', async () => {
    const mira = await server.person();
    await publish(mira);
    const files = [await mira.upload('adobe-rgb.jpg'), await mira.upload(), await mira.upload('resume.pdf')];
    const mediaIds = files.map(({ id }) => id);
    await publish(mira, { text: '', mediaIds, alts: { [mediaIds[1]]: 'Four squares' } });

    const [top] = (await mira.call(api.getFeed)).items;
    expect(top).toMatchObject({ authorId: mira.id, mediaIds, isOwn: true, likeCount: 0, liked: false });
    expect(top.media.map(({ kind, alt }) => [kind, alt])).toEqual([
      ['image', null],
      ['image', 'Four squares'],
      ['document', null],
    ]);
  });

  test('bad input names its field and makes no post', async () => {
    const [mira, tomas] = await people(2);
    const fieldsOf = async (body) => (await mira.attempt(api.createPost, { body })).body.fields;
    expect(await fieldsOf({ text: ' \n' })).toEqual({ text: 'Write something or add an attachment' });
    expect(await fieldsOf({ text: 'a'.repeat(3001) })).toEqual({
      text: 'A post can be at most 3,000 characters',
    });
    expect(await fieldsOf({ mediaIds: Array.from({ length: 11 }, () => randomUUID()) })).toEqual({
      mediaIds: 'A post can have at most 10 attachments',
    });
    expect(await fieldsOf({ mediaIds: [(await tomas.upload()).id] })).toHaveProperty('mediaIds');
    expect(await mira.all(api.getFeed)).toEqual([]);
  });

  test('3,000 characters of any kind come back as they were typed', async () => {
    const text = `${'👩🏽‍🎨'.repeat(2980)} '"\\ <b>#a'b</b> $1;`;
    expect((await publish(await server.person(), { text })).text).toBe(text);
  });

  test('a retry makes one post and one comment', async () => {
    const mira = await server.person();
    const clientId = randomUUID();
    const [post] = await Promise.all([1, 2].map(() => publish(mira, { clientId })));
    await Promise.all(
      [1, 2].map(() => mira.call(api.createComment, { ...at(post), body: { clientId, text: 'Hi' } })),
    );
    expect(await mira.all(api.getFeed)).toMatchObject([{ id: post.id, commentCount: 1 }]);
  });

  test("the discipline is the author's first unless one is chosen", async () => {
    const mira = await server.person({ disciplines: ['film', 'music'] });
    expect((await publish(mira)).discipline).toBe('film');
    const { id, discipline } = await publish(mira, { discipline: 'Visual Art' });
    expect(discipline).toBe('visual_art');
    const edited = await mira.call(api.updatePost, { params: { id }, body: { discipline: null } });
    expect(edited.discipline).toBe('film');
  });

  test('text and alt text are findable, and a tag only as that exact tag', async () => {
    const mira = await server.person();
    const { id } = await mira.upload();
    const post = await publish(mira, {
      text: 'Harbour at dawn #SãoPaulo',
      mediaIds: [id],
      alts: { [id]: 'Red cranes' },
    });
    for (const typed of ['harb', 'cranes', 'saopaulo'])
      expect(await isFoundBy(post, searchTerms(typed))).toBe(true);
    expect(await isFoundBy(post, tagTerms('#saopaulo')[0])).toBe(true);
    for (const typed of ['#sao', '#harbour']) expect(await isFoundBy(post, tagTerms(typed)[0])).toBe(false);
  });
});

describe('editing and deleting', () => {
  test('an edit keeps what it leaves out, and cannot empty the post', async () => {
    const mira = await server.person();
    const { id } = await mira.upload();
    const post = await publish(mira, {
      text: 'Draft',
      mediaIds: [id],
      alts: { [id]: 'Cranes' },
      discipline: 'film',
    });
    const edited = await mira.call(api.updatePost, { ...at(post), body: { text: 'Final' } });
    expect(edited).toMatchObject({
      text: 'Final',
      media: [{ id, alt: 'Cranes' }],
      discipline: 'film',
      editedAt: expect.any(String),
    });
    expect(await isFoundBy(post, searchTerms('final cranes'))).toBe(true);
    expect(await isFoundBy(post, searchTerms('draft'))).toBe(false);
    expect(
      (await mira.attempt(api.updatePost, { ...at(post), body: { text: '', mediaIds: [] } })).status,
    ).toBe(400);
  });

  test("only the author's account edits; it or the group's admin deletes", async () => {
    const [admin, mira, member] = await people(3);
    const group = await makeGroup(admin, {}, [mira, member]);
    const [inGroup, outside] = [await publish(mira, { groupId: group.id }), await publish(mira)];
    expect(await read(admin, inGroup)).toMatchObject({ isOwn: false, canDelete: true });
    expect((await admin.attempt(api.updatePost, { ...at(inGroup), body: { text: 'Mine' } })).status).toBe(
      403,
    );
    expect((await member.attempt(api.deletePost, at(inGroup))).status).toBe(403);
    expect((await admin.attempt(api.deletePost, at(outside))).status).toBe(403);

    await admin.call(api.deletePost, at(inGroup));
    await (await mira.studio()).call(api.deletePost, at(outside));
    expect(await mira.all(api.getFeed)).toEqual([]);
  });

  test('an author who left a private group can still delete what they posted there', async () => {
    const [admin, author] = [await server.person(), await server.person()];
    const group = await makeGroup(admin, { privacy: 'private' }, [author]);
    const post = await publish(author, { groupId: group.id });
    await author.call(api.leaveGroup, at(group));

    await author.call(api.deletePost, at(post));
    expect(await admin.all(api.listGroupPosts, at(group))).toEqual([]);
  });

  test('a deleted post leaves its shares without an original and its saves unavailable', async () => {
    const [mira, tomas] = await people(2);
    const post = await publish(mira);
    const shared = await share(tomas, post);
    await tomas.call(api.savePost, at(post));
    await mira.call(api.deletePost, at(post));

    expect(await read(tomas, shared)).toMatchObject({ sharedPostId: post.id, sharedPost: null });
    expect((await tomas.attempt(api.createPost, { body: { sharedPostId: shared.id } })).status).toBe(404);
    expect(await tomas.all(api.listSaved)).toEqual([{ id: post.id, unavailable: true, saved: true }]);
    await tomas.call(api.unsavePost, at(post));
    expect(await tomas.all(api.listSaved)).toEqual([]);
  });
});

describe('sharing and groups', () => {
  test('a share points at the original and is resolved against its reader', async () => {
    const [mira, tomas, ada] = await people(3);
    const post = await publish(mira);
    const first = await share(tomas, post);
    expect(await share(ada, first)).toMatchObject({
      sharedPostId: post.id,
      sharedPost: { author: { id: mira.id } },
    });
    expect((await read(mira, post)).shareCount).toBe(2);
    await block(mira, ada);
    expect((await read(ada, first)).sharedPost).toBeNull();
  });

  test("a private group's post is closed to outsiders on every path, and cannot be shared", async () => {
    const [admin, member, outsider] = await people(3);
    await connect(admin, outsider);
    const group = await makeGroup(admin, { privacy: 'private' }, [member]);
    const post = await publish(admin, { groupId: group.id, mediaIds: [(await admin.upload()).id] });

    expect(await member.all(api.listGroupPosts, at(group))).toMatchObject([
      { id: post.id, group: { name: group.name } },
    ]);
    expect((await read(member, post)).media[0].url).toContain('expires=');
    expect((await member.attempt(api.createPost, { body: { sharedPostId: post.id } })).status).toBe(403);

    for (const endpoint of [
      api.getPost,
      api.likePost,
      api.unlikePost,
      api.savePost,
      api.listLikers,
      api.listComments,
      api.deletePost,
    ]) {
      expect((await outsider.attempt(endpoint, at(post))).status).toBe(404);
    }
    expect((await outsider.attempt(api.createComment, { ...at(post), body: { text: 'Hi' } })).status).toBe(
      404,
    );
    expect((await outsider.attempt(api.listGroupPosts, at(group))).status).toBe(404);
    expect((await outsider.attempt(api.createPost, { body: { text: 'Hi', groupId: group.id } })).status).toBe(
      403,
    );
    expect(await outsider.all(api.getFeed)).toEqual([]);
    expect(await outsider.all(api.listProfilePosts, at(admin))).toEqual([]);
  });
});

describe('likes, comments and saves', () => {
  test('acceptance check 8: the counts rise by one and the post is in Saved', async () => {
    const [mira, tomas] = await people(2);
    const post = await publish(mira);
    await like(tomas, post);
    await commentOn(tomas, post);
    await tomas.call(api.savePost, at(post));
    await tomas.call(api.savePost, at(post));

    const expected = { id: post.id, likeCount: 1, commentCount: 1, liked: true, saved: true };
    expect(await tomas.all(api.listSaved)).toMatchObject([expected]);
    expect(await tomas.all(api.listLiked)).toMatchObject([expected]);
    const studio = await tomas.studio();
    expect(await read(studio, post)).toMatchObject({ likeCount: 1, liked: false, saved: false });
    expect(await studio.all(api.listLiked)).toEqual([]);
  });

  test('a like that arrives twice counts once, and toggling it is no news', async () => {
    const [mira, tomas, ...fans] = await people(9);
    const post = await publish(mira);
    await Promise.all(fans.map((fan) => like(fan, post)));
    expect(await Promise.all([like(tomas, post), like(tomas, post)])).toEqual(
      Array(2).fill({ liked: true, likeCount: 8 }),
    );
    expect(await mira.all(api.listNotifications)).toMatchObject([
      { type: 'like', count: 8, actorId: tomas.id },
    ]);

    await mira.call(api.readAllNotifications);
    expect(await tomas.call(api.unlikePost, at(post))).toEqual({ liked: false, likeCount: 7 });
    await like(tomas, post);
    expect(await mira.all(api.listNotifications, { query: { show: 'unread' } })).toEqual([]);
  });

  test('likers and comments page without those whom the reader blocked', async () => {
    const [mira, troll, ...fans] = await people(5);
    const post = await publish(mira);
    for (const person of [troll, ...fans]) await Promise.all([like(person, post), commentOn(person, post)]);
    await block(mira, troll);
    const latestFirst = fans.map(({ id }) => id).reverse();
    const args = { ...at(post), query: { limit: 2 } };
    expect((await mira.all(api.listLikers, args)).map(({ id }) => id)).toEqual(latestFirst);
    expect((await mira.all(api.listComments, args)).map(({ authorId }) => authorId)).toEqual(latestFirst);
    expect((await mira.attempt(api.listProfilePosts, at(troll))).status).toBe(404);
  });

  test('a comment has 1 to 1,000 characters, and only its author deletes it', async () => {
    const [mira, tomas] = await people(2);
    const post = await publish(mira);
    for (const text of [' ', 'a'.repeat(1001)]) {
      expect(
        (await tomas.attempt(api.createComment, { ...at(post), body: { text } })).body.fields,
      ).toHaveProperty('text');
    }
    const comment = await commentOn(tomas, post, 'a'.repeat(1000));
    expect(await mira.all(api.listNotifications)).toMatchObject([{ type: 'comment', targetId: post.id }]);
    expect((await mira.attempt(api.deleteComment, at(comment))).status).toBe(403);

    await Promise.all([1, 2].map(() => tomas.attempt(api.deleteComment, at(comment))));
    expect((await read(mira, post)).commentCount).toBe(0);
    expect(await mira.all(api.listComments, at(post))).toEqual([]);
    expect(await mira.all(api.listNotifications)).toEqual([]);
  });
});
