import { cp, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { api } from '@creative-network/contract';
import type { Page } from '@playwright/test';
import { connect } from '../server/test/network.ts';
import { publish } from '../server/test/posts.ts';
import { startTestServer } from '../server/test/server.ts';
import { openSocket } from '../server/test/socket.ts';
import { button, expect, shown, test, WEB_APP } from './support/fixtures.ts';
import { signedInState } from './support/signed-in.ts';

test('after a cold start with no network, the last feed, profile and conversations still show', async ({
  server,
  open,
}) => {
  const mira = await server.person({ headline: 'Shoots harbours' });
  const tomas = await server.person({ displayName: 'Tomas Reyes' });
  await connect(mira, tomas);
  await publish(tomas, { text: 'Model for act two' });
  await mira.call(api.addPortfolioProject, { body: { title: 'Tides', description: 'Ink on paper' } });
  const chat = await mira.call(api.openConversation, { body: { profileId: tomas.id } });
  await (await openSocket(tomas)).say(chat.id, 'See you at six');
  const visits = [
    ['/app', 'Model for act two', api.getFeed],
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

  await page.goto(`/app/profiles/${mira.id}`);
  await button(page, 'Tides').click();
  await expect(shown(page, 'Ink on paper')).toBeVisible();

  await page.goto('/app/discovery');
  await expect(shown(page, 'No connection')).toBeVisible();
  await expect(shown(page, 'Rising creators')).toBeHidden();

  const kept = await page.evaluate(async () => {
    const names = await caches.keys();
    const requests = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(kept).toContain('/app/index.html');
  expect(kept.filter((file) => !file.startsWith('/app/'))).toEqual([]);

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

test('after an upgrade an open tab keeps its own files, and a reload gets the new version', async ({
  browser,
}) => {
  const webApp = test.info().outputPath('web');
  const inApp = (file: string) => path.join(webApp, file);
  await cp(WEB_APP, webApp, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const server = await startTestServer({ webApp });
  const context = await browser.newContext({ storageState: await signedInState(await server.person()) });
  async function start(page: Page) {
    await page.goto(`${server.url}/app/jobs`);
    await expect(page.getByLabel('Search jobs')).toBeVisible();
    return page.locator('script[src*="/index-"]').getAttribute('src');
  }

  try {
    const page = await context.newPage();
    await start(page);
    await page.evaluate(() => navigator.serviceWorker.ready);
    const oldScript = await start(page);

    // As in a new build, the page has a new revision, every script has a new address, and the old ones are gone.
    await rename(inApp('_expo/static/js/web'), inApp('_expo/static/js/next'));
    for (const file of await readdir(webApp, { recursive: true })) {
      if (!/\.(js|html)$/.test(file)) continue;
      const text = await readFile(inApp(file), 'utf8');
      await writeFile(inApp(file), text.replaceAll('/js/web/', '/js/next/').replace('revision:"', '$&next'));
    }
    const second = await context.newPage();
    expect(await start(second)).toContain('/js/next/');
    const hasNewWorker = async () => Boolean((await (await navigator.serviceWorker.ready).update()).waiting);
    await expect.poll(() => second.evaluate(hasNewWorker)).toBe(true);
    expect(
      await page.evaluate(async (url) => (await fetch(url, { cache: 'no-store' })).status, oldScript),
    ).toBe(200);

    await Promise.all([page.close(), second.close()]);
    await context.setOffline(true);
    await expect(async () => {
      const later = await context.newPage();
      expect(await start(later).finally(() => later.close())).toContain('/js/next/');
    }).toPass({ timeout: 30_000 });
  } finally {
    await context.close();
    await server.close();
  }
});
