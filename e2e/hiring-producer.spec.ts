import { readFile } from 'node:fs/promises';
import { api } from '@creative-network/contract';
import type { Page } from '@playwright/test';
import {
  applicants,
  apply,
  letUndoTimePass,
  readApplication,
  timelineOf,
} from '../server/test/applications.ts';
import { postJob, postProject } from '../server/test/jobs.ts';
import { expect, expectAccessible, shown, test } from './support/fixtures.ts';
import { button } from './support/screen.ts';

const ROLES = ['Cinematographer', 'Editor', 'Composer', 'Gaffer', 'Costume designer'];
const PER_ROLE = 40;
const QUESTION = 'Are you free in May?';

const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name, exact: true });

async function confirmSheet(page: Page, label: string, message?: string) {
  const sheet = page.getByRole('dialog');
  if (message) await sheet.getByLabel('Message').fill(message);
  await sheet.getByRole('button', { name: label, exact: true }).click();
  await expect(sheet).toHaveCount(0);
}

test('a producer fills five roles from 200 applicants, and every one of them learns the outcome', async ({
  server,
  open,
}) => {
  test.slow();
  const studio = await (await server.person()).studio({ displayName: 'Northlight Films' });
  const questions = [{ text: QUESTION, kind: 'yes_no', required: true }] as const;
  const project = await postProject(
    studio,
    ROLES.map((title) => ({ title, questions: [...questions] })),
  );

  // Every fourth applicant is free in May. The list shows the last to apply first.
  const everyone = (
    await Promise.all(
      project.roles.map(async (role) => {
        const sent = [];
        for (let number = 1; number <= PER_ROLE; number++) {
          const name = `${role.title} ${String(number).padStart(2, '0')}`;
          const person = await server.person({ displayName: name });
          const application = await apply(person, role, {
            coverNote: number === 12 ? 'I have worked on a ferry at night.' : 'I would love to join.',
            sampleMediaIds: number >= PER_ROLE - 1 ? [(await person.upload()).id] : [],
            answers: [{ questionId: role.questions[0].id, value: number % 4 === 0 }],
          });
          sent.push({ name, person, id: application.id });
        }
        return sent;
      }),
    )
  ).flat();
  const named = (name: string) => everyone.find((each) => each.name === name);

  const page = await open(studio, `/jobs/${project.roles[0].id}/applicants`);
  await expect(page.getByRole('tab', { name: /0\/1 hired · 40 waiting, 40 new/ })).toHaveCount(5);
  await expectAccessible(page);

  await test.step('turn down everyone who is not free, in one go', async () => {
    await button(page, 'Filter applicants').click();
    await page.getByRole('checkbox', { name: 'No (30)' }).click();
    await button(page, 'Done').click();
    await page.getByRole('checkbox', { name: 'Select Cinematographer 39' }).click();
    await button(page, 'Select undecided').click();
    await expect(shown(page, '30 selected')).toBeVisible();
    await button(page, 'Reject the selection').click();
    await confirmSheet(page, 'Reject', 'We shoot in May, sorry.');
    await button(page, /No: Are you free/).click();
    await tab(page, 'To review 10').click();
  });

  await test.step('step through the rest', async () => {
    await button(page, 'See the work of Cinematographer 40').click();
    await expect(page.getByRole('heading', { name: '1 of 10' })).toBeVisible();
    await page.context().setOffline(true);
    await page.getByLabel('Private note').fill('Best reel so far');
    await expect(shown(page, 'It is kept on this device')).toBeVisible();
    await page.context().setOffline(false);
    await expect(shown(page, 'Saved. The applicant never sees this')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Shortlist Cinematographer 40').click();
    await button(page, 'Reject Cinematographer 36').click();
    await expect(page.getByRole('heading', { name: '3 of 10' })).toBeVisible();
    await button(page, 'Undo').click();
    await expect(shown(page, 'Undone. Nobody was told.')).toBeVisible();
    await button(page, 'Shortlist Cinematographer 36').click();
    await expect(page.getByRole('heading', { name: '3 of 10' })).toBeVisible();
    await button(page, 'Back').click();
    await tab(page, 'Shortlisted 2').click();
    await expect(shown(page, 'Best reel so far')).toBeVisible();
    await letUndoTimePass(server);
  });

  await test.step('hire, finish, and go on to the next role', async () => {
    await button(page, 'Hire Cinematographer 40').click();
    await confirmSheet(page, 'Hire', 'Welcome aboard!');
    await expect(tab(page, 'Shortlisted 1')).toHaveAttribute('aria-selected', 'true');
    for (const role of ROLES) {
      if (role !== ROLES[0]) {
        await button(page, 'Next role').click();
        await expect(page.getByRole('article', { name: `${role} 40` })).toBeVisible();
        await page.getByLabel('Search applicants').fill('ferry');
        await expect(page.getByRole('article')).toHaveCount(1);
        await button(page, `Hire ${role} 12`).click();
        await confirmSheet(page, 'Hire');
      }
      await button(page, 'Finish hiring').click();
      await confirmSheet(page, 'Finish hiring', 'Thank you for applying.');
    }
    await expect(shown(page, 'Hiring is finished')).toBeVisible();
    await page.goto(`/app/jobs/${project.roles[0].id}`);
    await expect(shown(page, /^Posted /).first()).toBeVisible();
    await button(page, 'More').click();
    await expect(page.getByRole('dialog').getByRole('button', { name: /Duplicate|Finish/ })).toHaveText([
      /Duplicate/,
    ]);
  });

  const hired = [];
  for (const { name, person, id } of everyone) {
    const { status } = await readApplication(person, { id });
    if (status === 'hired') hired.push(name);
    else expect(status, name).toBe('rejected');
    expect(await person.all(api.listNotifications), name).toContainEqual(
      expect.objectContaining({ type: 'application_status', detail: status }),
    );
  }
  expect(hired).toEqual(['Cinematographer 40', ...ROLES.slice(1).map((role) => `${role} 12`)]);

  const [busy, runnerUp] = [named('Cinematographer 01'), named('Cinematographer 36')];
  expect(await timelineOf(busy.person, busy)).toEqual(['applied', 'rejected', 'We shoot in May, sorry.']);
  const theirs = await open(runnerUp.person, `/applications/${runnerUp.id}`);
  await expect(theirs.getByRole('listitem')).toHaveText([
    /Applied/,
    /Viewed/,
    /Shortlisted/,
    /Not selected/,
    /Thank you for applying/,
  ]);
});

test('only the ticked applicant is rejected after scrolling, even if the app closes at once', async ({
  server,
  open,
}) => {
  const poster = await server.person();
  const job = await postJob(poster);
  const listed = (await applicants(server, job, 60)).reverse();
  const card = (index: number) => page.getByRole('article', { name: listed[index].applicant.displayName });

  const page = await open(poster, `/jobs/${job.id}/applicants`);
  await card(2).getByRole('checkbox').click();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(card(59)).toBeVisible({ timeout: 300 });
  }).toPass();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await button(page, 'Reject the selection').click();
  await confirmSheet(page, 'Reject');
  await page.close();

  await letUndoTimePass(server);
  const statuses = await Promise.all(
    listed.map(async (each) => (await readApplication(each.person, each)).status),
  );
  expect(statuses).toEqual(listed.map((_each, index) => (index === 2 ? 'rejected' : 'submitted')));
});

test('the exported list opens as UTF-8, with a name such as =1+1 as text', async ({ server, open }) => {
  const poster = await server.person();
  const job = await postJob(poster, { title: 'Colourist' });
  await apply(await server.person({ displayName: '=1+1' }), job, { coverNote: 'Olá' });

  const page = await open(poster, `/jobs/${job.id}/applicants`);
  await expect(page.getByRole('article')).toBeVisible();
  await button(page, 'More actions').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export this list as CSV').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Colourist applicants.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF"Name",.*\r\n"'=1\+1",.*"Olá"/);
});

test("a studio's applicants are reached from its owner's profile, and a filter outlasts a reload", async ({
  server,
  open,
}) => {
  const owner = await server.person();
  const job = await postJob(await owner.studio(), { questions: [{ kind: 'yes_no', text: QUESTION }] });
  for (const [displayName, value] of [
    ['Ana Free', true],
    ['Bo Busy', false],
    ['Cy Free', true],
  ] as const)
    await apply(await server.person({ displayName }), job, {
      answers: [{ questionId: job.questions[0].id, value }],
    });

  const page = await open(owner, `/jobs/${job.id}/applicants`);
  await expect(shown(page, 'These applicants are not available')).toBeVisible();
  await button(page, 'View the job').click();
  await button(page, /^Manage as/).click();
  await button(page, /^Applicants \(3\)/).click();
  await tab(page, 'To review 3').click();
  await button(page, 'Filter applicants').click();
  await page.getByRole('dialog').getByText(/^Yes/).click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('article')).toHaveCount(2);
  await page.getByLabel('Search applicants').fill('ana');
  await expect(page.getByRole('article')).toHaveCount(1);

  await page.reload();
  await expect(page.getByRole('article')).toHaveText([/Ana Free/]);
  await expect(tab(page, 'To review 3')).toHaveAttribute('aria-selected', 'true');
  await expect(shown(page, `Yes: ${QUESTION}`)).toBeVisible();
  await page.goto(`/app/jobs/${job.id}/applicants?status=mangled`);
  await expect(page.getByRole('article')).toHaveCount(3);
});
