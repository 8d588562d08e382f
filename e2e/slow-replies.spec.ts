import { api } from '@creative-network/contract';
import type { Page } from '@playwright/test';
import { expect, shown, test } from './support/fixtures.ts';
import { button, field } from './support/screen.ts';

/** Holds back writes to these addresses, until the function that it returns is called. */
async function holdWrites(page: Page, address: RegExp) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(address, async (route) => {
    if (route.request().method() !== 'GET') await released;
    await route.continue();
  });
  return () => release();
}

test('a slow block does not close the screen that was opened meanwhile', async ({ server, person }) => {
  const other = await server.person();
  const { page } = await person({}, `/profiles/${other.id}`);
  const release = await holdWrites(page, /block/);
  await button(page, 'More').click();
  await button(page.getByRole('dialog'), /^Block/).click();
  await button(page.getByRole('dialog'), 'Block').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Menu' }).click();
  await button(page, 'Settings').click();
  release();
  await expect(shown(page, /blocked/i).last()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a group that is created after its form was left is offered, not opened', async ({ person }) => {
  const me = await person({}, '/new-group');
  const release = await holdWrites(me.page, /\/groups$/);
  await field(me.page, 'Name').fill('Slow Club');
  await button(me.page, 'Create group').click();
  await button(me.page, 'Back').click();
  release();
  await expect(shown(me.page, 'Group created')).toBeVisible();
  await expect(me.page.getByRole('tablist', { name: 'Main' })).toBeVisible();
  expect(await me.all(api.listGroups, { query: { show: 'joined' } })).toMatchObject([{ name: 'Slow Club' }]);
});
