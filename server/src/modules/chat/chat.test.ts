import { randomUUID } from 'node:crypto';
import { api, SOCKET_CLOSE } from '@creative-network/contract';
import { describe, expect, test } from 'vitest';
import { makeGroup } from '../../../test/groups.ts';
import { useServer } from '../../../test/harness.ts';
import { block, connect } from '../../../test/network.ts';
import { openSocket, rawSocket } from '../../../test/socket.ts';
import { DAY } from '../../platform/clock.ts';

const server = useServer();

async function pair() {
  const [a, b] = [await server.person(), await server.person()];
  const connection = await connect(a, b);
  const { id } = await a.call(api.openConversation, { body: { profileId: b.id } });
  return { a, b, id, connection, socketA: await openSocket(a), socketB: await openSocket(b) };
}

const history = async (client, id) =>
  (await client.all(api.listMessages, { params: { id }, query: { limit: 7 } }))
    .map(({ text }) => text)
    .reverse();
const unread = async (client) =>
  (await client.call(api.getBadges)).profiles.find(({ profileId }) => profileId === client.id).messages;

describe('messages', () => {
  test('arrive live, count as unread, and are read on request', async () => {
    const { a, b, id, socketA, socketB } = await pair();
    expect((await b.call(api.openConversation, { body: { profileId: a.id } })).id).toBe(id);
    const ack = await socketA.say(id, ' Hello <b>Mira</b> ');
    expect(await socketB.next('message.new')).toMatchObject({
      profileId: b.id,
      message: { id: ack.id, text: 'Hello <b>Mira</b>', senderId: a.id },
    });
    await socketB.next(({ notification }) => notification?.type === 'message');
    await socketA.say(id, 'Second');
    expect(await b.all(api.listConversations)).toMatchObject([
      { id, unreadCount: 2, profile: { id: a.id }, lastMessage: { text: 'Second' } },
    ]);
    expect(await unread(a)).toBe(0);

    socketB.send({ type: 'read', profileId: b.id, conversationId: id, sequence: 1 });
    await socketB.next('read');
    expect(await unread(b)).toBe(1);
    socketB.send({ type: 'read', profileId: b.id, conversationId: id });
    await socketB.next('read');
    expect(await unread(b)).toBe(0);
  });

  test('a repeated clientId is stored once and acknowledged each time, even from racing sockets', async () => {
    const { a, b, id, socketA } = await pair();
    const clientId = randomUUID();
    const acks = await Promise.all(
      [socketA, await openSocket(a)].map((socket) => socket.say(id, 'Once', { clientId })),
    );
    acks.push(await socketA.say(id, 'Once', { clientId }));
    expect(acks).toMatchObject(Array(3).fill({ type: 'message.ack', id: acks[0].id }));
    expect(await history(b, id)).toEqual(['Once']);
  });

  test('those sent while a socket was down are all there, once and in order', async () => {
    const { b, id, socketA, socketB } = await pair();
    socketB.socket.terminate();
    await Promise.all(['1', '2', '3'].map((text) => socketA.say(id, text)));
    expect(await history(b, id)).toEqual(['1', '2', '3']);
  });

  test('both sides writing at once get one gapless order', async () => {
    const { a, id, socketA, socketB } = await pair();
    await Promise.all(
      Array.from({ length: 30 }, (_, index) => (index % 2 ? socketA : socketB).say(id, String(index))),
    );
    const messages = await a.all(api.listMessages, { params: { id }, query: { limit: 7 } });
    expect(messages.map(({ sequence }) => sequence)).toEqual(
      Array.from({ length: 30 }, (_, index) => 30 - index),
    );
  });

  test('go only to connections', async () => {
    const { a, b, id, connection, socketA } = await pair();
    const stranger = await server.person();
    expect((await stranger.attempt(api.openConversation, { body: { profileId: a.id } })).status).toBe(403);
    expect(await (await openSocket(stranger)).say(id, 'Hi')).toMatchObject({
      type: 'message.error',
      code: 'not_found',
    });

    await socketA.say(id, 'Before');
    await b.call(api.removeConnection, { params: { id: connection.id } });
    expect(await socketA.say(id, 'After')).toMatchObject({ type: 'message.error', code: 'forbidden' });
    expect(await a.all(api.listConversations)).toMatchObject([
      { canSend: false, lastMessage: { text: 'Before' } },
    ]);
  });

  test('blocking hides the conversation and drops its unread from the badge', async () => {
    const { a, b, id, socketA } = await pair();
    await socketA.say(id, 'One');
    await socketA.say(id, 'Two');
    expect(await unread(b)).toBe(2);
    await block(b, a);
    expect(await unread(b)).toBe(0);
    expect(await b.all(api.listConversations)).toEqual([]);
    expect(await socketA.say(id, 'Three')).toMatchObject({ code: 'not_found' });
  });

  test('are limited by the characters that a reader sees', async () => {
    const { id, socketA } = await pair();
    expect(await socketA.say(id, '👩🏽‍🎨'.repeat(4_000))).toMatchObject({ type: 'message.ack' });
    expect(await socketA.say(id, 'x'.repeat(4_001))).toMatchObject({
      code: 'invalid',
      message: 'A message can be at most 4,000 characters',
    });
    expect(await socketA.say(id, '  ')).toMatchObject({ code: 'invalid' });
  });

  test("carry the sender's own picture on a link that stops working when access ends", async () => {
    const { a, b, id, socketA, socketB } = await pair();
    expect(await socketA.say(id, undefined, { mediaId: (await b.upload()).id })).toMatchObject({
      code: 'invalid',
    });
    expect(await socketA.say(id, undefined, { mediaId: (await a.upload('resume.pdf')).id })).toMatchObject({
      code: 'invalid',
    });
    await socketA.say(id, undefined, { mediaId: (await a.upload()).id });
    const { url } = (await socketB.next('message.new')).message.media;
    expect((await fetch(url)).status).toBe(200);
    expect((await fetch(url.split('?')[0])).status).toBe(404);
    await block(a, b);
    expect((await fetch(url)).status).toBe(404);
  });

  test('in a group reach whoever is an active member at that moment, unless they blocked the sender', async () => {
    const [admin, sender, removed, blocker] = await Promise.all([1, 2, 3, 4].map(() => server.person()));
    const { id, conversationId } = await makeGroup(admin, {}, [sender, removed, blocker]);
    const sockets = await Promise.all([admin, sender, removed, blocker].map(openSocket));
    await admin.call(api.removeGroupMember, { params: { id, profileId: removed.id } });
    await block(blocker, sender);

    await sockets[1].say(conversationId, 'From the sender');
    await sockets[0].say(conversationId, 'From the admin');
    expect((await sockets[0].next('message.new')).message.text).toBe('From the sender');
    expect((await sockets[3].next('message.new')).message.text).toBe('From the admin');
    expect(await history(blocker, conversationId)).toEqual(['From the admin']);
    expect(await sockets[2].say(conversationId, 'Let me in')).toMatchObject({ code: 'not_found' });
    expect(sockets[2].frames.filter(({ type }) => type === 'message.new')).toEqual([]);
  });
});

describe('a socket', () => {
  test.each([{ type: 'auth', token: 'made-up' }, { type: 'ping' }])(
    'is closed when its first frame is %j',
    async (frame) => {
      const raw = await rawSocket(server.url);
      raw.send(frame);
      expect(await raw.closed).toBe(SOCKET_CLOSE.unauthorized);
    },
  );

  test("serves a profile made after it opened, and nobody else's", async () => {
    const { a, b, id, socketA, socketB } = await pair();
    expect(await socketA.say(id, 'As B', { profileId: b.id })).toMatchObject({ code: 'forbidden' });
    const studio = await a.studio();
    await connect(studio, b);
    await socketB.say(
      (await b.call(api.openConversation, { body: { profileId: studio.id } })).id,
      'To the studio',
    );
    expect(await socketA.next('message.new')).toMatchObject({ profileId: studio.id });
  });

  test('survives a frame that is not JSON, and is closed by an oversized one', async () => {
    const { socket, next, closed } = await openSocket(await server.person());
    socket.send('{');
    expect(await next('error')).toMatchObject({ code: 'invalid' });
    socket.send('x'.repeat(300_000));
    expect(await closed).toBe(1009);
  });

  test('closes with its session on sign-out, deletion and expiry', async () => {
    const { a, b, socketA, socketB } = await pair();
    await a.call(api.signOut);
    await b.call(api.deleteAccount);
    const late = await openSocket(await server.person());
    server.clock.advance(90 * DAY);
    late.send({ type: 'read', conversationId: randomUUID() });
    expect(await Promise.all([socketA.closed, socketB.closed, late.closed])).toEqual(
      Array(3).fill(SOCKET_CLOSE.unauthorized),
    );
  });
});
