import { api, SECTION_LIMITS } from '@creative-network/contract';
import type { Page } from '@playwright/test';
import { connect } from '../server/test/network.ts';
import { expect, expectAccessible, shown, test } from './support/fixtures.ts';
import { attach, button, field } from './support/screen.ts';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const sectionsOf = (me) => me.call(api.getProfileSections, { params: { id: me.id } });

test('acceptance check 5: a stranger has Connect and no Message', async ({ server, person }) => {
  const b = await server.person({ displayName: 'Bea Stone' });
  const { page } = await person({}, `/profiles/${b.id}`);
  await expect(button(page, 'Connect with Bea Stone')).toBeVisible();
  await expect(button(page, /^Message/)).toHaveCount(0);

  await button(page, 'Connect with Bea Stone').click();
  await expect(button(page, 'Pending')).toBeVisible();
  await expect(button(page, /^Message/)).toHaveCount(0);

  const [{ id }] = await b.all(api.listConnections, { query: { show: 'incoming' } });
  await b.call(api.acceptConnection, { params: { id } });
  await expect(button(page, 'Message Bea Stone')).toBeVisible();
});

test('acceptance check 6: two visits in a day show once in Viewers', async ({ server, open }) => {
  const a = await server.person();
  const page = await open(a, `/profiles/${a.id}`);
  await button(page, 'Viewers').click();
  await expect(shown(page, 'No views yet')).toBeVisible();
  await button(page, 'Back').click();

  const visitor = await open(await server.person({ displayName: 'Bea Stone' }));
  for (let visit = 0; visit < 2; visit += 1) {
    await Promise.all([visitor.waitForResponse(/\/views$/), visitor.goto(`/app/profiles/${a.id}`)]);
  }

  await button(page, 'Viewers').click();
  const today = new Date().toLocaleDateString('en-GB', { dateStyle: 'medium' });
  await expect(button(page, /Bea Stone/)).toHaveText([new RegExp(today)]);
});

test('an artist edits their header, with each mistake shown at its field and nothing lost in a restart', async ({
  server,
  open,
}) => {
  const { handle: taken } = await (
    await server.signIn()
  ).call(api.createProfile, { body: { handle: 'already_here', displayName: 'First' } });
  const me = await server.person();
  const page = await open(me, `/profiles/${me.id}`);
  await button(page, 'Availability').click();
  await expect(field(page, 'Availability')).toBeInViewport();
  await button(page, 'Back').click();
  await button(page, 'Headline').click();
  await expect(field(page, 'Headline')).toBeFocused();

  await attach(page, 'Add cover', 'panorama.jpg');
  await attach(page, 'Add photo', 'phone.heic');
  await field(page, 'Name').fill('Mira Lens');
  await field(page, 'Handle').fill(taken);
  await field(page, 'Headline').fill('Set photographer');
  await field(page, 'Availability').selectOption('freelance');
  await field(page, 'Rate').fill('lots');
  await field(page, 'Link 1').fill('Mira.example/reel');
  await field(page, 'Link 2').fill('not a site');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a web address, such as example.com')).toBeVisible();
  await expect(shown(page, 'Type one amount in digits')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(shown(page, 'Your draft was kept.')).toBeVisible();
  await expect(field(page, 'Link 2')).toHaveValue('not a site');
  await expect(button(page, 'Change cover')).toBeVisible();
  await field(page, 'Link 2').clear();
  await field(page, 'Rate').fill('$1,500');
  await button(page, 'Save').click();
  await expect(shown(page, 'Handle taken')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Handle').fill('@Mira_Edits');
  await button(page, 'Save').click();

  await expect(shown(page, 'Profile saved')).toBeVisible();
  await page.goto(`/app/profiles/${me.id}`);
  await expect(page.getByRole('heading', { name: 'Mira Lens' })).toBeVisible();
  await expect(shown(page, 'Open to freelance')).toBeVisible();
  await expect(shown(page, 'USD 1,500 a day')).toBeVisible();
  await expect(page.getByRole('link', { name: 'mira.example/reel' })).toBeVisible();
  await expect(shown(page, '4 of 8 done')).toBeVisible();

  await button(page, 'Bio').click();
  await field(page, 'Bio').fill('Second thoughts');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Bio').click();
  await expect(field(page, 'Bio')).toBeEmpty();
  await expect(shown(page, 'Your draft was kept.')).toBeHidden();
});

test('an artist adds a project and gallery pieces, and posts the project', async ({ server, open }) => {
  const me = await server.person();
  const page = await open(me, `/profiles/${me.id}`);
  await button(page, 'Add project').click();
  await field(page, 'Title').fill('Tides');
  await field(page, 'Year').fill('24');
  await attach(page, 'Library', 'adobe-rgb.jpg', 'transparent.png');
  await button(page, /^Move transparent/).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Year must be a year, such as 2024')).toBeVisible();
  await page.goto(`/app/profiles/${me.id}`);
  await button(page, 'Add project').click();
  await expect(shown(page, /^Uploaded/)).toHaveCount(2);
  await field(page, 'Year').fill('2024');
  await button(page, 'Save').click();

  await button(page, 'Tides').click();
  await button(page, 'Edit').click();
  await field(page, 'Description').fill('Ink on paper');
  await button(page, 'Save').click();
  await expect(shown(page, 'Ink on paper')).toBeVisible();
  await button(page, 'Post to feed').click();
  await expect(button(page, 'View post')).toBeVisible();
  await expectAccessible(page);
  expect(await me.all(api.getFeed)).toMatchObject([
    {
      text: 'Tides (2024)\n\nInk on paper',
      media: [{ name: expect.stringMatching(/^transparent/) }, { name: 'adobe-rgb.jpg' }],
    },
  ]);
  await button(page, 'Back').click();

  await tab(page, 'Gallery').click();
  await button(page, 'Add piece').click();
  await attach(page, 'Library', 'sixteen-bit.png', 'animated.gif');
  await field(page, 'Caption for sixteen-bit.png').fill('A still');
  await button(page, 'Save').click();
  await button(page, 'Piece 2 of 2').click();
  await button(page, 'Close viewer').click();

  await expect(button(page, 'Add piece')).toBeVisible();
  await button(page, 'Edit gallery').click();
  await button(page, /^Edit animated/).click();
  await field(page, 'Caption').fill('A loop');
  await button(page, 'Save').click();
  await button(page, 'More for A loop').click();
  await button(page, 'Move up').click();
  await expect
    .poll(async () => (await sectionsOf(me)).gallery.map(({ caption }) => caption))
    .toEqual(['A loop', 'A still']);

  await page.goto(`/app/profiles/${me.id}`);
  await button(page, 'Tides').click();
  await button(page, 'Delete project').click();
  await button(page, 'Delete').click();
  await expect(tab(page, 'Gallery')).toHaveAttribute('aria-selected', 'true');
  expect((await sectionsOf(me)).portfolio).toEqual([]);
});

test('an artist adds, edits, reorders and deletes experience, education and skills', async ({ person }) => {
  const me = await person({}, '/edit-profile');
  const { page } = me;
  await button(page, 'Experience').click();
  await button(page, 'Add role').click();
  await field(page, 'Role').fill('Gaffer');
  await field(page, 'Organization').fill('Kiln Works');
  await field(page, 'Start date').fill('2020-03-01');
  await field(page, 'End date').fill('2019-01-01');
  await button(page, 'Save').click();
  await expect(shown(page, 'The end cannot be before the start')).toBeVisible();
  await field(page, 'End date').clear();
  await button(page, 'Save').click();
  await expect(shown(page, 'Kiln Works · Mar 2020 – Present')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Education').click();
  await button(page, 'Add education').click();
  await field(page, 'Institution').fill('Harbour School');
  await field(page, 'Start year').fill('2015');
  await button(page, 'Save').click();
  await button(page, 'Edit Harbour School').click();
  await field(page, 'End year').fill('2019');
  await button(page, 'Save').click();
  await expect(shown(page, '2015 – 2019')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Skills').click();
  for (const name of ['Lighting', 'Rigging', 'Grading', 'lighting']) {
    await expect(field(page, 'New skill')).toBeEmpty();
    await field(page, 'New skill').fill(name);
    await page.keyboard.press('Enter');
  }
  await expect(shown(page, 'You already list this skill')).toBeVisible();
  const handles = page.getByTestId('drag-handle');
  await handles.last().dragTo(handles.first());
  await expect(button(page, /^Edit /)).toHaveText([/Grading/, /Lighting/, /Rigging/]);
  await button(page, 'More for Lighting').click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete Lighting?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect
    .poll(async () => (await sectionsOf(me)).skills.map(({ name }) => name))
    .toEqual(['Grading', 'Rigging']);
  await expectAccessible(page);

  for (let n = 1; n <= 15; n += 1) await me.call(api.addSkill, { body: { name: `Craft ${n}` } });
  await expect(handles).toHaveCount(17);
  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(340, 840, { steps: 5 });
  await expect(shown(page, 'Drag to set the order')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  await expect.poll(async () => (await sectionsOf(me)).skills.at(-1).name).toBe('Grading');

  // With no work to show, the profile opens on the first tab that has anything in it.
  await page.goto(`/app/profiles/${me.id}`);
  await expect(tab(page, 'Experience')).toHaveAttribute('aria-selected', 'true');
  await expect(shown(page, 'Gaffer')).toBeVisible();
});

test("switching profile moves your own page along, and records no view on another's", async ({
  server,
  open,
}) => {
  const [me, artist] = [await server.person(), await server.person()];
  await me.studio({ displayName: 'Northlight Studio' });
  const page = await open(me, `/profiles/${me.id}`);
  await button(page, 'Switch profile').click();
  await page.getByRole('dialog').getByText('Northlight Studio').click();
  await expect(page.getByRole('heading', { name: 'Northlight Studio' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([
    'Portfolio',
    'Jobs',
    'Gallery',
    'Posts',
    'Skills',
    'Experience',
    'Education',
  ]);

  await page.goto(`/app/profiles/${artist.id}`);
  await button(page, 'Invite to apply').click();
  await button(page, /Inviting as/).click();
  await page.getByRole('dialog').getByText(/^p_/).first().click();
  await expect(button(page, /Inviting as p_/)).toBeVisible();
  expect(await artist.all(api.listProfileViews)).toMatchObject([
    { viewer: { displayName: 'Northlight Studio' } },
  ]);
});

test('a profile shows its name before it loads, and draws only the part of a full gallery that is in view', async ({
  server,
  open,
}) => {
  const [me, artist] = [await server.person(), await server.person({ displayName: 'Gil Gallery' })];
  await connect(me, artist);
  const { id: mediaId } = await artist.upload();
  for (let count = 0; count < SECTION_LIMITS.gallery; count += 1)
    await artist.call(api.addGalleryItem, { body: { mediaId } });
  const page = await open(me, '/network');
  const held = [];
  await page.route(`${server.url}/profiles/${artist.id}`, (route) => void held.push(route), { times: 1 });
  await shown(page, 'Gil Gallery').click();
  await expect(page.getByRole('heading', { name: 'Gil Gallery' })).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();

  await button(page, 'Piece 1 of 200').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(button(page, 'Piece 200 of 200')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await button(page, /^Piece/).count()).toBeLessThan(80);
  await expect(tab(page, 'Gallery')).toBeInViewport();
});

test('a draft that outlived its new photo keeps the saved one', async ({ server, open }) => {
  const me = await server.person();
  const params = { id: me.id };
  const saved = await me.upload('adobe-rgb.jpg');
  const { avatarUrl } = await me.call(api.updateProfile, { params, body: { avatarMediaId: saved.id } });
  const page = await open(me, '/edit-profile?section=header');
  const uploaded = page.waitForResponse('**/media');
  await attach(page, 'Change photo', 'panorama.jpg');
  const { id } = await (await uploaded).json();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('drafts'))).toContain(id);
  await server.ctx.db.deleteFrom('media').where('id', '=', id).execute();

  await page.reload();
  await expect(shown(page, /Add it again/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  expect(await me.call(api.getProfile, { params })).toMatchObject({ avatarUrl });
});
