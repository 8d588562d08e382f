import { api } from '@creative-network/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/harness.ts';
import { block, request } from '../../../test/network.ts';
import { commentOn, like, publish } from '../../../test/posts.ts';
import { openSocket } from '../../../test/socket.ts';

const server = useServer();
const people = (count) => Promise.all(Array.from({ length: count }, () => server.person()));
const unread = async (client) =>
  (await client.call(api.getBadges)).profiles.find(({ profileId }) => profileId === client.id).notifications;

test('a notification arrives live, counts on its own profile, and can be read', async () => {
  const [owner, visitor] = await people(2);
  const studio = await owner.studio();
  const socket = await openSocket(owner);
  await request(visitor, studio);

  const { profileId, notification } = await socket.next('notification.new');
  expect(profileId).toBe(studio.id);
  expect(notification).toMatchObject({ type: 'connection_request', actorId: visitor.id, readAt: null });
  expect([await unread(owner), await unread(studio)]).toEqual([0, 1]);

  await visitor.call(api.readNotification, { params: { id: notification.id } });
  expect(await unread(studio)).toBe(1);
  await studio.call(api.readNotification, { params: { id: notification.id } });
  expect(await studio.all(api.listNotifications, { query: { show: 'unread' } })).toEqual([]);
});

test('repeats share a row, whose count starts again once it is read', async () => {
  const [author, first, second] = await people(3);
  const post = await publish(author);
  await commentOn(first, post);
  await commentOn(second, post);
  expect(await author.all(api.listNotifications)).toMatchObject([
    { type: 'comment', count: 2, actorId: second.id, subject: post.text },
  ]);

  await author.call(api.readAllNotifications);
  await commentOn(first, post);
  expect(await author.all(api.listNotifications)).toMatchObject([
    { count: 1, actorId: first.id, readAt: null },
  ]);
});

test('it names nobody who is blocked, and goes with its subject', async () => {
  const [author, first, second] = await people(3);
  const post = await publish(author);
  await like(first, post);
  await like(second, post);
  await block(author, second);
  expect(await author.all(api.listNotifications)).toMatchObject([{ type: 'like', actorId: first.id }]);

  await author.call(api.deletePost, { params: { id: post.id } });
  expect(await author.all(api.listNotifications)).toEqual([]);
  expect(await unread(author)).toBe(0);
});

test('it does not name someone whose comment was deleted', async () => {
  const [author, first, second] = await people(3);
  const post = await publish(author);
  await commentOn(first, post);
  const { id } = await commentOn(second, post);
  await second.call(api.deleteComment, { params: { id } });
  expect(await author.all(api.listNotifications)).toMatchObject([{ type: 'comment', actorId: first.id }]);
});

test("a toggle silences its own kind only, and one's own profiles never notify", async () => {
  const [author, fan] = await people(2);
  const post = await publish(author);
  expect(await author.call(api.updateNotificationSettings, { body: { likes: false } })).toMatchObject({
    likes: false,
    comments: true,
  });
  await like(fan, post);
  await commentOn(await author.studio(), post);
  expect(await author.all(api.listNotifications)).toEqual([]);

  await commentOn(fan, post);
  await author.call(api.updateNotificationSettings, { body: { likes: true } });
  await like(await server.person(), post);
  expect((await author.all(api.listNotifications)).map(({ type }) => type)).toEqual(['like', 'comment']);
});

test('a device token follows the last account that used it, and goes with the session', async () => {
  const [first, second] = await people(2);
  const stored = () => server.ctx.db.selectFrom('device_tokens').select('platform').execute();
  await first.call(api.registerDevice, { body: { token: 'device-1', platform: 'ios' } });
  await second.call(api.registerDevice, { body: { token: 'device-1', platform: 'android' } });
  await first.call(api.signOut);
  expect(await stored()).toEqual([{ platform: 'android' }]);
  await second.call(api.signOut);
  expect(await stored()).toEqual([]);
});
