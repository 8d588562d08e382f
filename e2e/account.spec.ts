import { api } from '@creative-network/contract';

import { button, expect, expectAccessible, inputPath, shown, test } from './support/fixtures.ts';
import { field } from './support/screen.ts';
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
  await button(page, 'Change password').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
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

test('a session that ends keeps its drafts for the same account, whose device and day are known', async ({
  server,
  open,
}) => {
  const page = await open(null, '/new-group', { timezoneId: 'Asia/Tokyo' });
  await register(page, 'lapsed@example.test');
  const expireAt = (path: string) =>
    page.route(
      path,
      (route) =>
        route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
      { times: 1 },
    );
  await expireAt('/profiles');
  await onboard(page, 'Lap Sed', 'lap_sed');
  await signIn(page, 'lapsed@example.test');
  await expect(field(page, 'Name')).toHaveValue('Lap Sed');
  await button(page, 'Create profile').click();
  await expect(button(page, 'Create group')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Create group' })).toBeVisible();
  await field(page, 'Name').fill('Night Printers');
  const { db } = server.ctx;
  const device = db
    .selectFrom('accounts')
    .innerJoin('device_tokens', 'account_id', 'accounts.id')
    .select(['session_id', 'platform', 'time_zone'])
    .where('email', '=', 'lapsed@example.test');
  await expect.poll(() => device.execute()).toMatchObject([{ platform: 'web', time_zone: 'Asia/Tokyo' }]);

  await expireAt('/groups');
  await button(page, 'Create group').click();
  await expect(shown(page, /^Your session has ended/)).toHaveCount(1);
  await expect(button(page, 'Retry')).toBeHidden();
  await signIn(page, 'lapsed@example.test');
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.goto('/app/new-group');
  await expect(field(page, 'Name')).toHaveValue('Night Printers');
});

test("one newcomer's unfinished profile is not shown to the next", async ({ open }) => {
  const page = await open(null);
  await register(page, 'unfinished@example.test');
  await field(page, 'Name').fill('Half Done');
  await page.evaluate(() => localStorage.removeItem('session-token'));
  await page.reload();
  await register(page, 'next@example.test');
  await expect(field(page, 'Name')).toHaveValue('');
});
