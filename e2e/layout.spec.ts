import { publish } from '../server/test/posts.ts';
import { expect, shown, test } from './support/fixtures.ts';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, isMobile: true, hasTouch: true };

test('the tab bar is whole on the smallest phone', async ({ server, open }) => {
  const page = await open(await server.person(), '/menu', SMALL_PHONE);
  await expect(page.getByRole('tablist', { name: 'Main' })).toBeVisible();
  expect(await page.evaluate(() => [innerWidth, innerHeight])).toEqual([320, 568]);
});

test('a list keeps the focus in sight, scrolls on by key, and holds still when a post arrives', async ({
  server,
  open,
}) => {
  const writer = await server.person();
  for (let n = 40; n > 0; n--) await publish(writer, { text: `Note ${n}.` });
  const page = await open(writer);
  const tabBar = page.getByRole('tablist', { name: 'Main' });
  await page.getByRole('button', { name: /^Like/ }).first().focus();
  for (let stop = 0; stop < 40; stop++) {
    await page.keyboard.press('Tab');
    const { y, height } = await page.locator(':focus').boundingBox();
    expect(y + height).toBeLessThanOrEqual((await tabBar.boundingBox()).y);
  }

  const note = shown(page, 'Note 30.');
  await expect(async () => {
    await page.keyboard.press('PageDown');
    await expect(note).toBeAttached({ timeout: 400 });
  }).toPass({ timeout: 15_000 });

  await note.click({ trial: true });
  const place = await note.boundingBox();
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await publish(writer, { text: 'A late note' });
  await page.context().setOffline(false);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('offline-cache')))
    .toContain('A late note');
  await expect.poll(() => note.boundingBox()).toEqual(place);
});
