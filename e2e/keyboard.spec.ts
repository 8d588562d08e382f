import { api } from '@creative-network/contract';
import { makeGroup } from '../server/test/groups.ts';
import { connect } from '../server/test/network.ts';
import { button, expect, shown, test } from './support/fixtures.ts';
import { enter, tabTo } from './support/keyboard.ts';
import { field } from './support/screen.ts';

test('a newcomer signs up, joins a group and chats by keyboard alone', async ({ server, open }) => {
  await makeGroup(await server.person(), { name: 'Typewriter Poets' });
  const page = await open(await server.signIn());
  const { keyboard } = page;
  await tabTo(field(page, 'Name'));
  await keyboard.type('Kay Board');
  await tabTo(page.getByRole('checkbox', { name: 'Music' }));
  await keyboard.press('Space');
  await expect(page.getByRole('checkbox', { name: 'Music' })).toBeChecked();

  const switcher = button(page, 'Switch profile');
  await enter(button(page, 'Create profile'), page.getByRole('tab', { name: 'Menu' }), switcher);
  await expect(button(page.getByRole('dialog', { name: 'Switch profile' }), 'Close')).toBeFocused();
  await keyboard.press('Escape');
  await expect(switcher).toBeFocused();

  await enter(button(page, 'Groups'));
  await tabTo(field(page, 'Search groups'));
  await keyboard.type('typewriter');
  await enter(button(page, /Typewriter Poets/), button(page, 'Join'), button(page, 'Chat'));
  await tabTo(page.getByRole('textbox', { name: 'Message' }));
  await keyboard.type('Hello, poets\n');
  await expect(shown(page, 'Today')).toBeVisible();
  await enter(button(page, 'Back'));
  await expect(button(page, 'Chat')).toBeFocused();

  await enter(button(page, 'Group options'), button(page, 'Leave group'));
  await expect(button(page.getByRole('dialog', { name: 'Leave this group?' }), 'Close')).toBeFocused();
  await keyboard.press('Escape');
  await expect(button(page, 'Group options')).toBeFocused();
  await enter(button(page, 'Group options'), button(page, 'Leave group'), button(page, 'Leave'));
  await expect(button(page, 'Join')).toBeVisible();
});

test('Escape closes only the top sheet, and no sheet or question outlives its screen', async ({
  server,
  open,
}) => {
  const [me, other] = [await server.person(), await server.person({ displayName: 'Otto Other' })];
  await connect(me, other);
  const page = await open(me);
  const dialogs = page.locator('[aria-modal]');
  await enter(page.getByRole('tab', { name: 'Menu' }), button(page, 'Switch profile'));
  await page.goBack();
  await expect(dialogs).toHaveCount(0);
  await page.goForward();
  await enter(button(page, 'Close'), button(page, 'Network'), button(page, 'More for Otto Other'));
  await enter(button(page, 'Remove connection'));
  await expect(button(page, 'Remove')).toBeVisible();
  await page.goBack();
  await expect(dialogs).toHaveCount(0);
  expect(await me.all(api.listConnections)).toHaveLength(1);

  await page.goto(`/app/profiles/${other.id}`);
  await enter(button(page, 'More'), button(page, 'Report profile'));
  const details = page.getByLabel('Details');
  await tabTo(details);
  await page.keyboard.type('Half a thought');
  await page.keyboard.press('Escape');
  await expect(button(page.getByRole('dialog', { name: 'Discard changes?' }), 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(dialogs).toHaveCount(1);
  await expect(details).toBeFocused();
  await page.keyboard.press('Escape');
  await enter(button(page, 'Discard'));
  await expect(button(page, 'More')).toBeFocused();
});
