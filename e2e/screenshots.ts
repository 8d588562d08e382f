import path from 'node:path';
import { api } from '@creative-network/contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { seedDemo } from '../server/src/demo/index.ts';
import { Client } from '../server/test/client.ts';
import { expect, test } from './support/fixtures.ts';
import { button } from './support/screen.ts';

/** A picture of the screen once it has loaded and stopped changing. */
async function settledPicture(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  let picture = Buffer.alloc(0);
  await expect(async () => {
    const earlier = picture;
    await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
    picture = await page.screenshot();
    expect(picture.equals(earlier)).toBe(true);
  }).toPass({ intervals: [1_500] });
  return picture;
}

/** Redraws the pictures in docs/images from the demo's generated content. */
test('screenshots', async ({ server, open }) => {
  server.ctx.config.demo = true;
  await seedDemo(server.ctx, () => undefined);

  async function sample(handle: string, profileIndex = 0) {
    const { token } = await server.anonymous.call(api.signIn, { body: { idToken: `sample:${handle}` } });
    const { profiles } = await new Client(server.url, token).call(api.getMe);
    return new Client(server.url, token, profiles[profileIndex].id);
  }

  async function shoot(
    name: string,
    client: Client,
    appPath: string,
    colorScheme = 'light',
    act?: (page: Page) => Promise<void>,
  ) {
    const page = await open(client, appPath, { colorScheme });
    await act?.(page);
    const picture = await settledPicture(page);
    await sharp(picture)
      .png({ palette: true })
      .toFile(path.join(import.meta.dirname, `../docs/images/${name}.png`));
    await page.close();
  }

  const [studio, director, newcomer] = [
    await sample('nadia_okafor', 1),
    await sample('priya_raman'),
    await sample('june_park'),
  ];
  const [role] = (await studio.all(api.listPostedJobs)).sort(
    (a, b) => b.applicants.total - a.applicants.total,
  );
  const application = (await studio.all(api.listApplicants, { params: { id: role.id } })).find(
    ({ status, hasNewMessage }) => status === 'submitted' && !hasNewMessage,
  );
  const creator = (await director.call(api.getDiscovery)).items.find(
    ({ author }) => author.kind === 'personal',
  ).author;

  await shoot('discovery', director, '/discovery');
  await shoot('profile', director, `/profiles/${creator.id}`, 'dark');
  await shoot('jobs', newcomer, '/jobs');
  await shoot('job-detail', newcomer, `/jobs/${role.id}`);
  await shoot('apply', newcomer, `/jobs/${role.id}`, 'light', (page) => button(page, 'Apply').click());
  await shoot('job-form', studio, `/post-job?copyJobId=${role.id}`);
  await shoot('applicants', studio, `/jobs/${role.id}/applicants`);
  await shoot('application', studio, `/applications/${application.id}`);
});
