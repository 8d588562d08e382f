import type { Locator, Page } from '@playwright/test';
import { applicants } from '../server/test/applications.ts';
import { postJob } from '../server/test/jobs.ts';
import { connect } from '../server/test/network.ts';
import { publish } from '../server/test/posts.ts';
import { expect, shown, test } from './support/fixtures.ts';
import { button } from './support/screen.ts';

async function wheelTo(page: Page, target: Locator) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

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

  // The row that had the focus has left, and Tab goes on from what is on the screen.
  await page.keyboard.press('Tab');
  await expect(page.locator('[data-row] :focus')).toBeInViewport();
  await expect(shown(page, 'Note 1.')).not.toBeInViewport();
});

test('a list goes on after a page has failed, once the server is back', async ({ server, open }) => {
  const writer = await server.person();
  for (let n = 40; n > 0; n--) await publish(writer, { text: `Note ${n}.` });
  const page = await open(writer);
  await page.route(/\/feed\?.*cursor=/, (route) => route.abort());
  await wheelTo(page, button(page, 'Retry'));
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(button(page, 'Retry')).toHaveCount(0);
  await wheelTo(page, shown(page, 'Note 40.'));
});

test('a new search starts from the top', async ({ server, open }) => {
  const me = await server.person();
  for (let n = 0; n < 30; n++) await connect(me, await server.person({ displayName: `Potter ${n}` }));
  const page = await open(me, '/network');
  const people = shown(page, /^Potter \d+$/);
  const first = shown(page, new RegExp(`^${await people.first().textContent()}$`));
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 900);
  await expect(first).not.toBeInViewport();
  await page.getByLabel('Search connections').fill('potter');
  await expect(first).toBeInViewport();
});

test('after a bulk decision, the next undecided applicant is on the screen', async ({ server, open }) => {
  const poster = await server.person();
  const job = await postJob(poster);
  const listed = (await applicants(server, job, 30)).reverse();
  const page = await open(poster, `/jobs/${job.id}/applicants?status=submitted`);
  const card = (index: number) =>
    page.getByRole('article', { name: listed[index].applicant.displayName, exact: true });
  for (let index = 0; index < 10; index++) await card(index).getByRole('checkbox').click();
  await button(page, 'Shortlist the selection').click();
  await button(page.getByRole('dialog'), 'Shortlist').click();
  await expect(card(9)).toHaveCount(0);
  await expect(card(10)).toBeInViewport();
});
