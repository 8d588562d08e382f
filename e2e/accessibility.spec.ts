import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { buildWorld } from '../server/test/world.ts';
import { button, expect, expectAccessible, shown, test } from './support/fixtures.ts';
import { accessibilityFaults, watchForFaults } from './support/guards.ts';

// The app is a CommonJS package, which cannot be imported from here.
const { STACK_PATHS, TAB_PATHS } = createRequire(import.meta.url)('../app/src/shared/routes/paths.ts');

test('every screen opens by its link, and passes axe in light and dark', async ({ server, open }) => {
  test.slow();
  const world = await buildWorld(server);
  const { owner } = world.readers;
  const things = {
    posts: world.post,
    profiles: owner,
    portfolio: world.portfolio,
    jobs: world.job,
    projects: world.project,
    applications: world.received,
    groups: world.group,
    inbox: world.direct,
  };
  const pages = { Welcome: await open(null), Onboarding: await open(await server.signIn()) };
  const signedIn = await open(owner);

  for (const [name, pattern] of Object.entries({ ...TAB_PATHS, ...STACK_PATHS })) {
    await test.step(name, async () => {
      const page = pages[name] ?? signedIn;
      const link = `/app/${pattern.replace(/:\w+/, () => things[pattern.split('/')[0]].id)}`;
      await page.goto(link);
      await expect(page).toHaveTitle(/. · Creative Network/);
      await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
      await expect(button(page, 'Retry').or(shown(page, /not available|unavailable/))).toHaveCount(0);
      expect(new URL(page.url()).pathname.replace(/\/$/, '')).toBe(link.replace(/\/$/, ''));
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await expectAccessible(page);
      }
    });
  }
});

test('the guards notice errors, outside requests, a serious finding and a blank page', async ({
  browser,
  server,
}) => {
  const outsider = createServer((_request, response) => response.end()).listen(0, '127.0.0.1');
  await once(outsider, 'listening');
  const host = `127.0.0.1:${outsider.address().port}`;
  const faults: string[] = [];
  const context = await browser.newContext();
  watchForFaults(context, [server.url], faults);
  const page = await context.newPage();
  const html = (body: string) => `<!doctype html><html lang="en"><title>Guards</title>${body}</html>`;

  await page.setContent(html(''));
  expect(await accessibilityFaults(page)).toEqual(['axe found nothing to check']);
  await page.setContent(
    html(`<button></button><img alt="" src="http://${host}/pixel">
      <script>console.error('logged'); new WebSocket('ws://${host}/feed'); throw new Error('thrown')</script>`),
  );
  expect(await accessibilityFaults(page)).toEqual([expect.stringMatching(/^button-name/)]);
  const noticed = [/^Console error: logged/, /^Uncaught: Error: thrown/, /^Outside.*pixel/, /^Outside.*feed/];
  await expect
    .poll(() => faults)
    .toEqual(expect.arrayContaining(noticed.map((fault) => expect.stringMatching(fault))));
  await context.close();
  outsider.close();
});
