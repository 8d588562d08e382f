import { api } from '@creative-network/contract';
import { makeGroup } from '../server/test/groups.ts';
import { connect } from '../server/test/network.ts';
import { publish } from '../server/test/posts.ts';
import { expect, expectAccessible, shown, test } from './support/fixtures.ts';
import { attach, button } from './support/screen.ts';

test('acceptance check 12: an outsider finds a private group, but cannot join or read it', async ({
  server,
  open,
  person,
}) => {
  const admin = await server.person();
  const group = await makeGroup(admin, { name: 'Darkroom Circle', privacy: 'private' });
  await publish(admin, { text: 'Members-only contact sheet', groupId: group.id });

  const own = await open(admin, `/groups/${group.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await own.getByRole('button', { name: 'Group options' }).click();
  await own.getByRole('button', { name: 'Share link' }).click();
  await expect(shown(own, 'Link copied')).toBeVisible();
  const link = await own.evaluate(() => navigator.clipboard.readText());

  await own.route(/\/groups\?/, (route) => route.abort());
  await button(own, 'Post').click();
  await expect(own.getByLabel('Post to')).toHaveValue(group.id);

  const { page } = await person({}, '/groups');
  await page.getByLabel('Search groups').fill('darkroom');
  await page.getByRole('button', { name: /Darkroom Circle/ }).click();
  await expect(shown(page, 'This group is private')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join', exact: true })).toHaveCount(0);
  await expect(page.getByText('Members-only contact sheet')).toHaveCount(0);
  await expect(page).toHaveURL(link);
});

test('a group is created, an invited member chats and posts, and the admin removes them', async ({
  person,
}) => {
  const admin = await person({ displayName: 'Lena Fischer' }, '/groups');
  const guest = await person({ displayName: 'Omar Haddad' }, '/groups');
  await connect(admin, guest);

  await admin.page.getByRole('button', { name: 'Create group' }).click();
  await admin.page.getByLabel('Name', { exact: true }).fill('Stage Design Crit');
  await admin.page.getByLabel('Privacy').selectOption('private');
  await attach(admin.page, 'Add cover', 'adobe-rgb.jpg');
  await expect(button(admin.page, 'Change cover')).toBeVisible();
  await admin.page.reload();
  await expect(shown(admin.page, 'Your draft was kept.')).toBeVisible();
  await expect(button(admin.page, 'Change cover')).toBeVisible();
  await expectAccessible(admin.page);
  await admin.page.getByRole('button', { name: 'Create group' }).click();
  await admin.page.getByRole('button', { name: 'Invite', exact: true }).click();
  await admin.page.getByRole('button', { name: 'Invite Omar Haddad' }).click();
  await expect(shown(admin.page, /^Invited$/).last()).toBeVisible();
  await admin.page.keyboard.press('Escape');

  await button(guest.page, /1 invitation/).click();
  await guest.page
    .getByRole('button', { name: /Stage Design Crit/ })
    .first()
    .click();
  await guest.page.getByRole('button', { name: 'Accept invitation' }).click();
  await guest.page.getByRole('button', { name: 'Chat', exact: true }).click();
  await guest.page.getByRole('textbox', { name: 'Message' }).fill('Thanks for having me');
  await guest.page.getByRole('button', { name: 'Send' }).click();
  const [group] = await guest.all(api.listGroups, { query: { show: 'joined' } });
  expect(group.coverUrl).not.toBeNull();
  await publish(guest, { text: 'Model box, act two', groupId: group.id });

  await admin.page.reload();
  await expect(shown(admin.page, 'Model box, act two')).toBeVisible();
  await admin.page.getByRole('button', { name: 'Chat', exact: true }).click();
  await expect(shown(admin.page, 'Thanks for having me')).toBeVisible();
  await admin.page.getByRole('button', { name: 'Back' }).click();
  await admin.page.getByRole('tab', { name: 'Members' }).click();
  await admin.page.getByRole('button', { name: 'Remove: Omar Haddad' }).click();
  await admin.page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(shown(guest.page, 'Conversation unavailable')).toBeVisible();
});
