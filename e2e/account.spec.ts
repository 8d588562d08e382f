import { api } from '@creative-network/contract';
import type { Locator } from '@playwright/test';
import { expect, expectAccessible, inputPath, shown, test } from './support/fixtures.ts';
import { onboard, register, signIn } from './support/sign-in.ts';

const EMPTY_FEED = 'Connect with creatives to fill your feed';

test('acceptance check 1: onboarding leads to an empty Home and a profile with that handle', async ({
  open,
}) => {
  const page = await open(null);
  await expect(page).toHaveURL('/app/welcome');
  await expectAccessible(page);
  await register(page, 'mira@example.test');

  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /photo/i }).click();
  await (await chooser).setFiles(inputPath('sideways-with-gps.jpg'));
  await expect(page.locator('img[src*="/files/"]').first()).toBeVisible();
  await page.getByRole('checkbox', { name: 'Photography' }).click();
  await page.getByLabel('Location').fill('Lisbon');
  await expectAccessible(page);
  await onboard(page, 'Mira Lens', 'mira_lens');
  await expect(shown(page, EMPTY_FEED)).toBeVisible();

  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Profile', exact: true }).click();
  await expect(page).toHaveURL(/\/app\/profiles\//);
  await expect(shown(page, '@mira_lens')).toBeVisible();
  await expect(shown(page, 'Lisbon')).toBeVisible();
  await expect(page.locator('img[src*="/files/"]').filter({ visible: true }).first()).toBeVisible();
});

test('acceptance check 2: a second user who tries the same handle sees "Handle taken"', async ({
  server,
  open,
}) => {
  await server.person({ handle: 'first_come' });
  const page = await open(await server.signIn());
  await onboard(page, 'Second Comer', 'First_Come');
  await expect(page.getByRole('alert')).toHaveText('Handle taken');
  await expect(page.getByLabel('Handle')).toBeFocused();

  await page.reload();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Second Comer');
});

test('a link survives signing in, and Back and reload work', async ({ open }) => {
  const page = await open(null, '/settings');
  await register(page, 'linked@example.test');
  await onboard(page, 'Linked Person', 'linked_person');
  await expect(page).toHaveURL('/app/settings');

  await page.getByRole('button', { name: 'Blocked profiles' }).click();
  await expect(page).toHaveURL('/app/blocked');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.reload();
  await expect(page).toHaveTitle('Settings · Creative Network');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('signing in again restores a deleted account, and signing out ends the session', async ({ open }) => {
  const page = await open(null, '/settings');
  await register(page, 'leaver@example.test');
  await onboard(page, 'Lee Ver', 'lee_ver');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(shown(page, /Account deleted/)).toBeVisible();

  await signIn(page, 'leaver@example.test');
  await expect(shown(page, /Your account has been restored/)).toBeVisible();
  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(shown(page, '@lee_ver')).toBeVisible();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/app/welcome');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/lee_ver|session-token/);
});

test('the switcher creates business profiles up to five, and remembers the choice', async ({
  server,
  open,
}) => {
  const owner = await server.person({ displayName: 'Ada Owner' });
  for (let made = 0; made < 4; made++) await owner.studio();
  const page = await open(owner, '/menu');
  await page.getByRole('button', { name: 'Switch profile' }).click();
  await page.getByRole('button', { name: 'Create business profile' }).click();
  await page.getByLabel('Business name').fill('Fifth Floor Films');
  await expect(page.getByLabel('Handle')).toHaveValue('fifth_floor_films');
  await page.getByRole('button', { name: 'Create and switch' }).click();
  await expect(page).toHaveURL('/app/menu');

  await page.reload();
  await page.getByRole('button', { name: 'Switch profile' }).click();
  await expect(page.getByRole('button', { name: 'Fifth Floor Films, Business, active' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create business profile' })).toBeDisabled();
  expect((await owner.call(api.getMe)).profiles).toHaveLength(6);
});

test('onboarding and the switcher work by keyboard alone', async ({ server, open }) => {
  const page = await open(await server.signIn());
  async function tabTo(control: Locator) {
    await expect(control).toBeVisible();
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await control.evaluate((element) => element === document.activeElement)).toBe(true);
    }).toPass({ intervals: [0], timeout: 30_000 });
  }

  await tabTo(page.getByLabel('Name', { exact: true }));
  await page.keyboard.type('Kay Board');
  await tabTo(page.getByRole('checkbox', { name: 'Music' }));
  await page.keyboard.press('Space');
  await expect(page.getByRole('checkbox', { name: 'Music' })).toBeChecked();
  const switcher = page.getByRole('button', { name: 'Switch profile' });
  for (const control of [
    page.getByRole('button', { name: 'Create profile' }),
    page.getByRole('tab', { name: 'Menu' }),
    switcher,
  ]) {
    await tabTo(control);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByRole('dialog', { name: 'Switch profile' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(switcher).toBeFocused();
});
