import { api } from '@creative-network/contract';
import type { Locator, Page } from '@playwright/test';
import { apply, letUndoTimePass, tell, withdraw } from '../server/test/applications.ts';
import { postJob } from '../server/test/jobs.ts';
import { expect, expectAccessible, shown, test } from './support/fixtures.ts';
import { enter, tabTo } from './support/keyboard.ts';
import { loseNextReply } from './support/lost-reply.ts';
import { attach, button, field } from './support/screen.ts';

async function attachResume(page: Page) {
  await attach(page, 'Attach PDF', 'resume.pdf');
  await expect(shown(page, /Uploaded · 588/)).toBeVisible();
}

test('acceptance check 10: the button reads "Applied", and no second application is created', async ({
  server,
  person,
}) => {
  const poster = await server.person();
  const job = await postJob(poster);
  const { page } = await person({}, `/jobs/${job.id}`);

  await loseNextReply(page, `/jobs/${job.id}/applications`);
  await button(page, 'Apply').click();
  await button(page, 'Submit application').click();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Application sent')).toBeVisible();

  await page.reload();
  await button(page, 'Applied').click();
  await expect(shown(page, 'You have already applied')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await poster.all(api.listApplicants, { params: { id: job.id } })).toHaveLength(1);
});

test('a solo musician hires a cover artist by invitation', async ({ server, person }) => {
  const artist = await person({ displayName: 'June Park' }, '/my-jobs');
  const reel = 'https://june.example/sleeves';
  const painting = await artist.upload();
  await artist.call(api.addPortfolioProject, { body: { title: 'Sleeves', mediaIds: [painting.id] } });
  const musician = await person({ displayName: 'Theo Lind' }, `/profiles/${artist.id}`);
  const job = await postJob(musician, {
    title: 'Album cover',
    currency: 'EUR',
    budgetMin: 400,
    budgetMax: 900,
    questions: [{ text: 'Can you deliver by June?', kind: 'yes_no', required: true }],
  });

  await test.step('the musician invites her from her profile', async () => {
    const { page } = musician;
    await button(page, 'Invite to apply').click();
    await button(page, 'Invite to Album cover').click();
    await expect(shown(page, '19 invitations left today')).toBeVisible();
    await expectAccessible(page);
    await page.goto(`/app/jobs/${job.id}/applicants`);
    await expect(shown(page, 'No applicants yet')).toBeVisible();
  });

  await test.step('she applies with a piece from her portfolio', async () => {
    const { page } = artist;
    await button(page, 'See the job').click();
    await button(page, 'Apply').click();
    await button(page, 'Choose from my work').click();
    await page.getByRole('checkbox', { name: painting.name }).click();
    await button(page, 'Done (1 of 6)').click();
    await page.getByLabel('Cover note').fill(`I paint sleeves by hand: ${reel}.`);
    await page.getByLabel('Your quote').fill('1,250.50');
    await expect(shown(page, 'You ask EUR 1,250.50 fixed fee')).toBeVisible();
    await attachResume(page);
    await button(page, 'Submit application').click();
    await expect(page.getByText('This question needs an answer', { exact: true })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('checkbox', { name: 'Yes' }).click();
    await button(page, 'Submit application').click();
    await button(page, /^Your application/).click();
    await expect(shown(page, /If the poster writes to you/)).toBeVisible();
  });

  await test.step('they write to each other on the timeline, live', async () => {
    const { page } = musician;
    await expect(page.getByRole('article', { name: 'June Park' })).toContainText(/Invited.*EUR 1,250.50/);
    await button(page, 'See the work of June Park').click();
    await expect(button(page, 'Open resume.pdf')).toBeVisible();
    await page.evaluate(() => (window.open = (url) => void sessionStorage.setItem('opened', String(url))));
    await page.getByRole('link', { name: reel }).click();
    expect(await page.evaluate(() => sessionStorage.getItem('opened'))).toBe(reel);
    await page.getByRole('tab', { name: 'Timeline' }).click();
    await page.getByLabel('Write a message').fill('Could you do 900?');
    await button(page, 'Send').click();

    await expect(artist.page.getByRole('listitem').last()).toContainText('Could you do 900?');
    await expect(artist.page.getByText('New message', { exact: true })).toHaveCount(0);
    await artist.page.getByLabel('Write a message').fill('For this record, yes.');
    await artist.page.keyboard.press('Enter');
    await expect(page.getByRole('listitem').last()).toContainText('For this record, yes.');
    await expect(artist.page.getByLabel('Write a message')).toHaveValue('');
  });

  await musician.page.getByRole('tab', { name: 'Application' }).click();
  await button(musician.page, 'Hire June Park').click();
  await button(musician.page, 'Hire').click();
  await expect(shown(musician.page, 'June Park hired')).toBeVisible();
  await letUndoTimePass(server);
  await expect(artist.page.getByRole('listitem').last()).toContainText('Hired');
});

test('a draft survives a restart for its own profile only, and follows "Applying as"', async ({
  server,
  open,
}) => {
  const poster = await server.person();
  const job = await postJob(poster);
  const mira = await server.person({ displayName: 'Mira Okafor' });
  const page = await open(mira, `/jobs/${job.id}`);
  const note = page.getByLabel('Cover note');
  const coverNote = 'A long note. '.repeat(100).trim();

  await button(page, 'Apply').click();
  await note.fill(coverNote);
  await attachResume(page);
  await page.reload();
  await button(page, 'Apply').click();
  await expect(note).toHaveValue(coverNote);
  await expect(shown(page, 'resume.pdf')).toBeVisible();

  await button(page, /^Applying as/).click();
  await button(page, 'Create business profile').click();
  await page.getByLabel(/name$/i).fill('Okafor Studio');
  await page.getByLabel('Handle').fill(`okafor_${job.id.slice(0, 8)}`);
  await button(page, /^Create/).click();
  await expect(button(page, 'Applying as Okafor Studio. Switch')).toBeVisible();
  await expect(note).toHaveValue(coverNote);
  await button(page, 'Close').click();
  await page.goto('/app/menu');
  await button(page, /Switch profile/).click();
  await page.getByRole('dialog').getByText('Mira Okafor').click();
  await page.goto(`/app/jobs/${job.id}`);
  await button(page, 'Apply').click();
  await expect(note).toHaveValue('');

  await button(page, /^Applying as/).click();
  await page.getByRole('dialog', { name: 'Switch profile' }).getByText('Okafor Studio').click();
  await expect(note).toHaveValue(coverNote);
  await button(page, 'Submit application').click();
  await expect(button(page, 'Applied')).toBeVisible();
  expect(await poster.all(api.listApplicants, { params: { id: job.id } })).toMatchObject([
    { applicant: { displayName: 'Okafor Studio' }, coverNote, document: { name: 'resume.pdf' } },
  ]);
});

test('someone withdraws and starts to apply again, but the job closes meanwhile', async ({
  server,
  person,
}) => {
  const poster = await server.person();
  const job = await postJob(poster);
  const mira = await person();
  const { id } = await mira.call(api.applyToJob, {
    params: { id: job.id },
    body: { coverNote: 'First go', documentMediaId: (await mira.upload('resume.pdf')).id },
  });
  const { page } = mira;

  await page.goto(`/app/applications/${id}`);
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw application').click();
  await expect(page.getByRole('listitem').last()).toContainText('Withdrawn');
  await button(page, 'Apply again').click();
  await expect(page.getByLabel('Cover note')).toHaveValue('First go');
  await expect(shown(page, 'resume.pdf')).toBeVisible();
  await poster.call(api.closeJob, { params: { id: job.id } });
  await button(page, 'Submit application').click();
  await expect(page.getByRole('alert')).toContainText('This job is closed');
  await page.goto(`/app/jobs/${job.id}`);
  await expect(button(page, 'This job is closed')).toBeDisabled();
});

test('each hiring notification opens its subject', async ({ server, open }) => {
  const studio = await (await server.person()).studio({ displayName: 'Kiln Works' });
  const job = await postJob(studio, { title: 'Glazer' });
  const params = { id: job.id };
  const mira = await server.person({ displayName: 'Mira Okafor' });
  const [hers, theirs] = [await open(mira, '/notifications'), await open(studio, '/notifications')];
  async function follow(page: Page, sentence: string, path: string, words: string | RegExp) {
    await button(page, new RegExp(`${sentence} Glazer`)).click();
    await expect(page).toHaveURL(`/app${path}`);
    await expect(shown(page, words).first()).toBeVisible();
    await button(page, 'Back').click();
  }

  await studio.call(api.inviteToApply, { params, body: { profileId: mira.id } });
  await follow(hers, 'Kiln Works invited you to apply for', `/jobs/${job.id}`, 'About the job');
  const application = await apply(mira, job, { coverNote: 'I fire stoneware.' });
  const [applicants, itself] = [`/jobs/${job.id}/applicants`, `/applications/${application.id}`];
  await follow(theirs, 'Mira Okafor applied to', applicants, 'I fire stoneware.');

  await studio.call(api.viewApplication, { params: { id: application.id } });
  await follow(hers, 'viewed your application for', itself, /^Viewed$/);
  await studio.call(api.editJob, { params, body: { budgetMin: 700 } });
  await follow(hers, 'changed the pay of', `/jobs/${job.id}`, 'From USD 700');
  await tell(studio, application, 'shortlisted', 'Are you free on Friday?');
  await follow(hers, 'shortlisted you for', itself, 'Are you free on Friday?');
  await mira.call(api.writeOnTimeline, { params: { id: application.id }, body: { text: 'After two.' } });
  await follow(theirs, 'sent a message about', itself, 'After two.');

  await withdraw(mira, application);
  await follow(theirs, 'Mira Okafor withdrew from', applicants, /^Withdrawn$/);
});

test('a job is posted, found, applied to and filled by keyboard alone', async ({ person }) => {
  const { page: poster } = await person({}, '/jobs');
  const { page: artist } = await person({ displayName: 'Kay Board' }, '/jobs');
  async function type(control: Locator, text: string) {
    await tabTo(control);
    await control.page().keyboard.type(text);
  }

  await enter(button(poster, 'Post job'));
  await type(field(poster, 'Title'), 'Harpsichordist');
  await type(field(poster, 'Description'), 'Two evenings.');
  await type(field(poster, 'Art type'), 'Mu');
  await type(field(poster, 'Job type'), 'Fr');
  await enter(button(poster, 'Publish'), button(poster, 'Applicants (0)'));

  await type(artist.getByRole('searchbox'), 'harpsi');
  await expect(shown(artist, /^1 job$/)).toBeVisible();
  await enter(button(artist, /Harpsichordist.*Freelance/), button(artist, 'Apply'));
  await type(field(artist, 'Cover note'), 'I tune my own.');
  await enter(button(artist, 'Submit application'));
  await expect(button(artist, 'Applied')).toBeVisible();

  await enter(button(poster, /I tune my own/), button(poster, 'Hire Kay Board'), button(poster, 'Hire'));
  await expect(shown(poster, 'Kay Board hired')).toBeVisible();
});
