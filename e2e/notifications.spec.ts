import { api } from '@creative-network/contract';
import { makeGroup } from '../server/test/groups.ts';
import { connect, request } from '../server/test/network.ts';
import { commentOn, like, publish } from '../server/test/posts.ts';
import { openSocket } from '../server/test/socket.ts';
import { button, expect, expectAccessible, shown, test } from './support/fixtures.ts';

test('notifications arrive live, are grouped, and open their subject', async ({ server, person }) => {
  const mira = await person({}, '/notifications');
  const { page } = mira;
  const post = await publish(mira, { text: 'Harbour at dawn' });
  await expect(shown(page, 'Nothing yet')).toBeVisible();

  for (const displayName of ['Ada', 'Jun', 'Tomas']) await like(await server.person({ displayName }), post);
  const row = page.getByRole('button', { name: /Tomas and 2 others liked your post. Harbour at dawn/ });
  await expect(row).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Notifications, 1 unread' })).toBeVisible();
  await expectAccessible(page);

  await row.click();
  await expect(page).toHaveURL(`/app/posts/${post.id}`);
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Notifications', exact: true })).toBeVisible();
});

test('an acceptance, a comment and each kind of message open their subject, and are then read', async ({
  server,
  open,
}) => {
  const [mira, jun] = [await server.person(), await server.person({ displayName: 'Jun' })];
  await connect(mira, jun);
  const post = await publish(mira);
  await commentOn(jun, post, 'Lovely light');
  const group = await makeGroup(mira, { name: 'Gaffers' }, [jun]);
  const direct = await jun.call(api.openConversation, { body: { profileId: mira.id } });
  const { say, socket } = await openSocket(jun);
  await say(direct.id, 'Just for you');
  await say(group.conversationId, 'For everyone');
  socket.close();

  const page = await open(mira, '/menu');
  await expect(button(page, 'Inbox, 2 unread')).toBeVisible();
  await page.getByRole('tab', { name: 'Notifications, 4 unread' }).click();
  for (const [sentence, path, content] of [
    ['accepted your connection request', `profiles/${jun.id}`, /^Message$/],
    ['commented on your post', `posts/${post.id}`, 'Lovely light'],
    ['sent you a message', `inbox/${direct.id}`, 'Just for you'],
    ['wrote in Gaffers', `inbox/${group.conversationId}`, 'For everyone'],
  ] as const) {
    await button(page, new RegExp(`^Unread. Jun ${sentence}`)).click();
    await expect(page).toHaveURL(`/app/${path}`);
    await expect(shown(page, content)).toBeVisible();
    await page.goBack();
  }
  await expect(page.getByRole('tab', { name: 'Notifications', exact: true })).toBeVisible();
});

test("an alert for another of the account's profiles opens as that profile", async ({ server, open }) => {
  const owner = await server.person();
  const studio = await owner.studio({ displayName: 'Kiln Works' });
  const page = await open(owner, '/menu');
  // An alert reaches only a socket that is already open.
  await new Promise((resolve) => {
    page.on('websocket', (socket) => socket.once('framereceived', resolve));
    void page.reload();
  });

  await request(await server.person({ displayName: 'Omar Haddad' }), studio);
  await expect(shown(page, 'For Kiln Works: Omar Haddad wants to connect')).toBeVisible();
  await button(page, 'View').click();
  await expect(shown(page, 'Switched to Kiln Works')).toBeVisible();
  await expect(page).toHaveURL('/app/network?tab=requests');
  await expect(page.getByRole('button', { name: /Accept/ })).toBeVisible();
});

test('a kind that is turned off in Settings stops arriving', async ({ server, person }) => {
  const mira = await person({}, '/settings');
  const likes = mira.page.getByRole('switch', { name: 'Likes' });
  await likes.click();
  await expect(likes).not.toBeChecked();

  const post = await publish(mira);
  const fan = await server.person();
  await like(fan, post);
  await commentOn(fan, post);
  expect(await mira.all(api.listNotifications)).toMatchObject([{ type: 'comment' }]);
});

test('a right-to-left name does not turn its sentence round', async ({ server, person }) => {
  const mira = await person({}, '/notifications');
  await request(await server.person({ displayName: 'استوديو نور' }), mira);
  const name = await shown(mira.page, 'استوديو نور').boundingBox();
  const sentence = await shown(mira.page, 'wants to connect').boundingBox();
  expect(name.x).toBeCloseTo(sentence.x, 0);
});
