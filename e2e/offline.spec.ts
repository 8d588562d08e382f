import { api } from '@creative-network/contract';
import { connect } from '../server/test/network.ts';
import { publish } from '../server/test/posts.ts';
import { openSocket } from '../server/test/socket.ts';
import { expect, shown, test } from './support/fixtures.ts';

test('after a cold start with no network, the last feed, profile and conversations still show', async ({
  server,
  open,
}) => {
  const mira = await server.person({ headline: 'Shoots harbours' });
  const tomas = await server.person({ displayName: 'Tomas Reyes' });
  await connect(mira, tomas);
  await publish(tomas, { text: 'Model for act two' });
  const chat = await mira.call(api.openConversation, { body: { profileId: tomas.id } });
  await (await openSocket(tomas)).say(chat.id, 'See you at six');
  const visits = [
    ['/app/', 'Model for act two', api.getFeed],
    [`/app/profiles/${mira.id}`, 'Shoots harbours', api.getProfile],
    ['/app/inbox', 'See you at six', api.listConversations],
    [`/app/inbox/${chat.id}`, 'See you at six', api.listMessages],
  ] as const;

  const page = await open(mira, '/', { serviceWorkers: 'allow' });
  for (const [address, text, endpoint] of visits) {
    await page.goto(address);
    await expect(shown(page, text).first()).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('offline-cache')))
      .toContain(`"${endpoint.path}"`);
  }

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  for (const [address, text] of visits) {
    await page.goto(address);
    await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
    await expect(shown(page, text).first()).toBeVisible();
  }

  await page.context().setOffline(false);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeHidden();
});

test('a save that fails offline keeps the form, and Retry completes it', async ({ person }) => {
  const owner = await person({}, '/new-business-profile');
  const { page } = owner;
  await page.getByLabel('Business name').fill('Patchy Signal');
  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await page.getByRole('button', { name: 'Create and switch' }).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('tab', { name: 'Menu' })).toBeVisible();
  expect((await owner.call(api.getMe)).profiles).toMatchObject([{}, { displayName: 'Patchy Signal' }]);
});
