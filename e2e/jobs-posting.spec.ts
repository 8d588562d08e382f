import { api } from '@creative-network/contract';
import type { Page, Route } from '@playwright/test';
import { apply } from '../server/test/applications.ts';
import { postProject } from '../server/test/jobs.ts';
import { expect, expectAccessible, shown, test } from './support/fixtures.ts';
import { loseNextReply } from './support/lost-reply.ts';
import { attach, button, field } from './support/screen.ts';

const sheet = (page: Page) => page.getByRole('dialog');

async function fillJob(page: Page, title: string, titleLabel = 'Title') {
  await field(page, titleLabel).fill(title);
  await field(page, 'Description').fill(`We need one good ${title}.`);
  await field(page, 'Art type').selectOption({ label: 'Film' });
  await field(page, 'Job type').selectOption({ label: 'Freelance' });
}

async function fillProject(page: Page, roles: string[]) {
  await page.getByRole('tab', { name: 'A project' }).click();
  await field(page, 'Project title').fill('Salt Road');
  await field(page, 'Brief').fill('A short film on the coast.');
  await field(page, 'Location').fill('Faro');
  for (const [index, title] of roles.entries()) {
    if (index > 0) {
      await button(page, 'Add role').click();
      await expect(field(page, 'Role title')).toBeFocused();
    }
    await fillJob(page, title, 'Role title');
    await field(page, 'Minimum').fill(String(100 * (index + 1)));
  }
}

test("acceptance check 3: a job posted after creating a business profile shows the business's name", async ({
  person,
}) => {
  const { page } = await person({ displayName: 'Ana Reis' }, '/jobs');
  await button(page, 'Post job').click();
  await fillJob(page, 'Colourist');
  await button(page, /^Posting as Ana Reis/).click();
  await button(page, 'Create business profile').click();
  await field(page, 'Business name').fill('Harbour Pictures');
  await field(page, 'Handle').fill('harbour_pictures');
  await button(page, /^Create/).click();

  await expect(button(page, /^Posting as Harbour Pictures/)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Colourist');
  await button(page, 'Publish').click();
  await expect(button(page, 'Applicants (0)')).toBeVisible();
  await expect(button(page, /Harbour Pictures/)).toBeVisible();
});

test('a five-role project survives a restart for its profile only, and a lost reply publishes it once', async ({
  server,
  open,
}) => {
  const owner = await server.person({ displayName: 'Rui Lobo' });
  const studio = await owner.studio({ displayName: 'Tern Films' });
  const page = await open(studio, '/post-job');
  await fillProject(page, ['Editor', 'Gaffer', 'Composer', 'Runner']);

  await page.goto('/app/post-job');
  await expect(shown(page, 'Draft restored')).toBeVisible();
  await expect(button(page, /^Runner.*From USD 400/)).toBeVisible();
  await page.goto('/app/menu');
  await button(page, /Switch profile/).click();
  await sheet(page).getByText('Rui Lobo').click();
  await page.goto('/app/my-jobs?tab=posted');
  await expect(shown(page, 'Nothing posted yet')).toBeVisible();
  await button(page, 'Post job').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await button(page, /^Posting as/).click();
  await sheet(page).getByText('Tern Films').click();
  await expect(field(page, 'Project title')).toHaveValue('Salt Road');

  await page.goto('/app/my-jobs');
  await button(page, /^Salt Road.*4 roles/).click();
  await button(page, 'Add role').click();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Title is required, and 1 more to fix')).toBeVisible();
  await expect(field(page, 'Role title')).toBeFocused();
  await fillJob(page, 'Stylist', 'Role title');
  await button(page, /^Place and dates/).click();
  await page.getByRole('switch', { name: 'Differs from the project' }).click();
  await expect(field(page, 'Role location')).toHaveValue('Faro');
  await field(page, 'Role location').fill('Porto');
  await field(page, 'First day').fill('2031-05-10');
  await field(page, 'Last day').fill('2031-05-01');
  await button(page, /^Editor/).click();
  await button(page, 'Publish').click();
  await expect(field(page, 'Last day')).toBeInViewport();
  await expect(page.getByRole('alert').filter({ hasText: 'cannot end before it starts' })).toHaveCount(2);
  await field(page, 'Last day').fill('2031-05-20');
  await loseNextReply(page, '/projects');
  await button(page, 'Publish').click();
  await button(page, 'Retry').click();

  await expect(shown(page, '5 open roles')).toBeVisible();
  const posted = await studio.all(api.listPostedJobs);
  expect(posted).toHaveLength(5);
  expect(await studio.call(api.getProject, { params: { id: posted[0].project.id } })).toMatchObject({
    roles: [
      ...Array(4).fill({ location: 'Faro', endsOn: null }),
      { location: 'Porto', endsOn: '2031-05-20' },
    ],
  });
  await page.goto('/app/post-job');
  await expect(field(page, 'Title')).toHaveValue('');
});

test('an edit made after a lost reply changes the job that was saved', async ({ person }) => {
  const poster = await person({}, '/post-job');
  const { page } = poster;
  await fillJob(page, 'Puppeter');
  await loseNextReply(page, '/jobs');
  await button(page, 'Publish').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await field(page, 'Title').fill('Puppeteer');
  await button(page, 'Publish').click();
  await expect(button(page, 'Applicants (0)')).toBeVisible();
  expect(await poster.all(api.listPostedJobs)).toMatchObject([{ title: 'Puppeteer' }]);
});

test('a refused deadline is brought into view, and leaving during a slow save keeps the tabs', async ({
  person,
}) => {
  const { page } = await person({}, '/jobs');
  await button(page, 'Post job').click();
  await field(page, 'Deadline').fill('2020-01-01');
  await fillJob(page, 'Mask maker');
  await field(page, 'Title').scrollIntoViewIfNeeded();
  await button(page, 'Publish').click();
  await expect(field(page, 'Deadline')).toBeInViewport();
  await field(page, 'Deadline').fill('');

  const held = new Promise<Route>(
    (hold) => void page.route((url) => url.pathname === '/jobs', hold, { times: 1 }),
  );
  await button(page, 'Publish').click();
  await button(page, 'Back').click();
  await (await held).continue();
  await button(page, 'View').click();
  await expect(button(page, 'Applicants (0)')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Jobs' })).toHaveAttribute('aria-selected', 'true');
});

test('a job with every part is typed on a German device in Tokyo, previewed, kept as a draft and published', async ({
  server,
  open,
}) => {
  const poster = await server.person();
  const page = await open(poster, '/post-job', { locale: 'de-DE', timezoneId: 'Asia/Tokyo' });
  const deadline = `${new Date().getFullYear() + 1}-03-14`;
  await fillJob(page, 'Title designer');
  await field(page, 'Currency').selectOption('EUR');
  await field(page, 'Minimum').fill('1,250');
  await button(page, 'Preview').click();
  await expect(shown(page, /could be thousands or decimals/).first()).toBeVisible();
  await field(page, 'Minimum').fill('1.250,50');
  await expect(shown(page, 'From EUR 1.250,50 fixed fee')).toBeVisible();
  await field(page, 'Deadline').fill(deadline);
  await button(page, /^Questions/).click();
  await button(page, 'Add question').click();
  await field(page, 'Question 1').fill('Can you start in May?');
  await button(page, /^Terms/).click();
  await field(page, 'Credit').fill('In the opening titles');
  await button(page, /^References/).click();
  await attach(page, /Files/, 'resume.pdf');
  await expect(shown(page, /^Uploaded/)).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await button(page, 'Preview').click();
  for (const words of ['In the opening titles', 'Can you start in May?', 'resume.pdf', /14 Mar \d+, 23:59/])
    await expect(sheet(page).getByText(words)).toBeVisible();
  await button(page, 'Save draft').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(button(page, 'Close')).toBeVisible();
  expect(await poster.all(api.listPostedJobs)).toMatchObject([
    { status: 'open', budgetMin: 1250.5, deadline, closesAt: `${deadline}T15:00:00.000Z` },
  ]);
});

test('a poster edits, closes, reopens and duplicates a role, and adds another', async ({ server, open }) => {
  const [poster, applicant] = [await server.person(), await server.person()];
  const { roles } = await postProject(poster, [{ title: 'Foley artist', budgetMin: 300 }]);
  await apply(applicant, roles[0]);
  const page = await open(poster, `/jobs/${roles[0].id}`);
  const choose = async (action: string) => {
    await button(page, 'More').click();
    await sheet(page).getByText(action).click();
  };

  await choose('Edit');
  await field(page, 'Minimum').fill('350');
  await button(page, 'Save changes').click();
  await expect(shown(page, /^From USD 350 fixed fee$/)).toBeVisible();
  expect(await applicant.all(api.listNotifications)).toMatchObject([{ type: 'job_changed', detail: 'pay' }]);

  await button(page, 'Close').click();
  await button(page, 'Close job').click();
  await button(page, 'Reopen').click();
  await button(page, 'Reopen job').click();
  await expect(sheet(page)).toHaveCount(0);

  await button(page, /^Night Ferry/).click();
  await button(page, 'Add role').click();
  await fillJob(page, 'Boom operator');
  await button(page, 'Add role').click();
  await expect(shown(page, '2 open roles')).toBeVisible();
  await button(page, 'Edit project').click();
  await field(page, 'Project title').fill('Day Ferry');
  await button(page, 'Save changes').click();
  await expect(shown(page, 'Day Ferry')).toBeVisible();

  await button(page, /^Boom operator/).click();
  await choose('Duplicate');
  await expect(field(page, 'Title')).toHaveValue('Boom operator');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Job published')).toBeVisible();
  expect(await poster.all(api.listPostedJobs, { query: { status: 'open' } })).toHaveLength(3);
});

test('removing a role keeps the others whole, and a draft can be set aside or discarded', async ({
  person,
}) => {
  const { page } = await person({}, '/post-job');
  await fillProject(page, ['Editor', 'Gaffer', 'Composer']);
  await button(page, 'Remove Gaffer').click();
  await button(sheet(page), 'Remove').click();
  await button(page, /^Composer.*From USD 300/).click();
  await expect(field(page, 'Description')).toHaveValue('We need one good Composer.');

  await page.reload();
  await button(page, 'Start afresh').click();
  await sheet(page).getByText('Keep this draft in My jobs').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('Set painter');

  await page.goto('/app/my-jobs?tab=posted');
  await expect(button(page, /^Set painter/)).toBeVisible();
  await button(page, /^Salt Road.*2 roles/).click();
  await button(page, 'Start afresh').click();
  await sheet(page).getByText('Discard this draft').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await page.goto('/app/my-jobs?tab=posted');
  await expect(shown(page, 'Draft on this device')).toHaveCount(1);
});

test('a draft that outlived its cover asks for it again, and can be published without', async ({
  server,
  person,
}) => {
  const { page } = await person({}, '/post-job');
  await fillProject(page, ['Editor']);
  const uploaded = page.waitForResponse('**/media');
  await attach(page, 'Add cover', 'adobe-rgb.jpg');
  await expect(button(page, 'Change cover')).toBeVisible();
  const { id } = await (await uploaded).json();
  await server.ctx.db.deleteFrom('media').where('id', '=', id).execute();

  await page.reload();
  await expect(shown(page, /Add it again/)).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shown(page, '1 open role')).toBeVisible();
});

test('a draft project is deleted with all of its roles', async ({ server, open }) => {
  const poster = await server.person();
  const project = await postProject(poster, [{}, {}], { status: 'draft' });
  const page = await open(poster, `/projects/${project.id}`);
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(shown(page, 'Nothing posted yet')).toBeVisible();
});
