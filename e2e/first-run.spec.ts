import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { startServerProcess } from '../server/test/command.ts';
import { test as base, expect, shown } from './support/fixtures.ts';
import { attach, button, field } from './support/screen.ts';
import { onboard, register } from './support/sign-in.ts';

// The built command on an empty data folder, as `npm start` runs it.
const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const dataDir = await mkdtemp(path.join(tmpdir(), 'creative-network-'));
      const server = await startServerProcess({ DATA_DIR: dataDir, RATE_LIMITS: '' });
      await provide(server);
      await server.stop('SIGTERM');
      await rm(dataDir, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

test('two newcomers hire, apply, publish and like, and all of it survives a restart', async ({
  server,
  open,
}) => {
  test.slow();
  const [ana, ben] = [await open(null), await open(null)];

  await test.step('Ana registers, creates a studio and posts a job as it', async () => {
    await register(ana, 'ana@example.test');
    await onboard(ana, 'Ana Reis', 'ana_reis');
    await openTab(ana, 'Menu');
    await button(ana, /^Switch profile/).click();
    await button(ana, 'Create business profile').click();
    await field(ana, 'Business name').fill('Harbour Pictures');
    await button(ana, /^Create/)
      .last()
      .click();
    await openTab(ana, 'Jobs');
    await button(ana, 'Post job').first().click();
    await expect(button(ana, /^Posting as Harbour Pictures/)).toBeVisible();
    await field(ana, 'Title').fill('Stills photographer');
    await field(ana, 'Description').fill('Three days on set.');
    await field(ana, 'Art type').selectOption({ label: 'Photography' });
    await field(ana, 'Job type').selectOption({ label: 'Freelance' });
    await field(ana, 'Minimum').fill('1,500');
    await button(ana, 'Publish').click();
    await expect(button(ana, 'Applicants (0)')).toBeVisible();
  });

  await test.step('Ben finds it by filter and applies with a PDF', async () => {
    await register(ben, 'ben@example.test');
    await onboard(ben, 'Ben Adler', 'ben_adler');
    await openTab(ben, 'Jobs');
    await button(ben, 'Filters').click();
    await ben.getByRole('checkbox', { name: 'Photography' }).click();
    await button(ben, 'Show 1 job').click();
    await shown(ben, 'Stills photographer').click();
    await button(ben, 'Apply').click();
    await attach(ben, 'Attach PDF', 'resume.pdf');
    await expect(shown(ben, /^Uploaded/)).toBeVisible();
    await button(ben, 'Submit application').click();
    await expect(button(ben, 'Applied')).toBeVisible();
  });

  await test.step('the studio sees the application', async () => {
    await button(ana, /^Applicants \(1\)/).click();
    await button(ana, /^New /).click();
    await expect(shown(ana, 'resume.pdf')).toBeVisible();
  });
  const applicationUrl = ana.url();

  await test.step('Ben publishes a phone photo; Ana discovers it, likes it and opens his profile', async () => {
    await ben.goto('/app/compose');
    await attach(ben, 'Library', 'phone.heic');
    await expect(shown(ben, /^Uploaded/)).toBeVisible();
    await button(ben, 'Publish').click();
    await expect(shown(ben, 'Post published')).toBeVisible();

    await ana.goto('/app/discovery');
    const stored = ana.waitForResponse(/\/like$/);
    await button(ana, /^Like, /).click();
    await stored;
    await button(ana, "Ben Adler's profile").last().click();
    await expect(shown(ana, '@ben_adler')).toBeVisible();
  });

  await test.step('after a restart it is all still there', async () => {
    expect(await server.stop('SIGTERM')).toBe(0);
    await server.start();
    await ana.goto(applicationUrl);
    await expect(shown(ana, 'resume.pdf')).toBeVisible();
    await ana.goto('/app/discovery');
    await expect(button(ana, 'Unlike, 1 like')).toBeVisible();
    const photo = ana.locator('img[src*="/files/"]').first();
    await expect
      .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
      .toBeGreaterThan(0);
    await ben.goto('/app/my-jobs?tab=applied');
    await expect(shown(ben, 'Stills photographer')).toBeVisible();
  });
});
