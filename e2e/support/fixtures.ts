import path from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Client } from '../../server/test/client.ts';
import { startTestServer, type TestServer } from '../../server/test/server.ts';
import { expectAccessible, watchForFaults } from './guards.ts';
import { signedInState } from './signed-in.ts';

export { expect, expectAccessible };
export { button } from './screen.ts';
export { inputPath } from '../../server/test/client.ts';

export const WEB_APP = path.join(import.meta.dirname, '../../app/dist');

type Person = Client & { page: Page };

interface Fixtures {
  /** Where a browser may send requests. */
  origins: string[];
  /** A browser of its own at an app path such as `/jobs`: signed in and acting as the client, or signed out with null. */
  open: (client: Client | null, appPath?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** A new account with a personal profile: its API client, with a signed-in `page`. */
  person: (fields?: Parameters<Client['addProfile']>[0], appPath?: string) => Promise<Person>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  // The tests of a worker share one server, so each makes its own people and searches for its own words.
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startTestServer({ webApp: WEB_APP });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  origins: ({ server }, provide) => provide([server.url]),

  open: async ({ browser, server, origins }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (client, appPath = '/', options = {}) => {
      const storageState = client ? await signedInState(client) : undefined;
      const context = await browser.newContext({
        baseURL: server.url,
        storageState,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      watchForFaults(context, origins, faults);
      const page = await context.newPage();
      await page.goto(`/app${appPath}`);
      return page;
    });
    try {
      const pages = testInfo.status === 'passed' ? contexts.flatMap((context) => context.pages()) : [];
      for (const page of pages) await expectAccessible(page);
      expect(faults).toEqual([]);
    } finally {
      await Promise.all(contexts.map((context) => context.close()));
    }
  },

  person: async ({ server, open }, provide) => {
    await provide(async (fields, appPath) => {
      const client = await server.person(fields);
      return Object.assign(client, { page: await open(client, appPath) });
    });
  },
});

/** Text on the screen in front. The screens under it are still in the page. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
