import { startTestServer } from '../server/test/server.ts';
import { test as base, button, expect, shown, WEB_APP } from './support/fixtures.ts';
import { startIssuer } from './support/issuer.ts';
import { onboard } from './support/sign-in.ts';

const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const issuer = await startIssuer('network');
      const server = await startTestServer({
        webApp: WEB_APP,
        oidc: { issuer: issuer.url, clientIds: ['network'] },
      });
      await provide(server);
      await server.close();
      issuer.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  origins: ({ server }, provide) => provide([server.url, server.ctx.config.oidc.issuer]),
});

test('an outside provider signs a person up, and in again after they back out or sign out', async ({
  server,
  open,
}) => {
  const page = await open(null, '/settings');
  const signIn = button(page, 'Sign in or create account');
  await signIn.click();
  await button(page, 'Deny').click();
  await signIn.click();
  await button(page, 'Allow').click();
  await onboard(page, 'Gil Guild', 'gil_guild');
  await expect(page).toHaveURL('/app/settings');

  await expect(page.getByRole('switch', { name: 'Likes' })).toBeVisible();
  await expect(button(page, 'Change password')).toBeHidden();
  await button(page, 'Sign out').click();
  await signIn.click();
  await button(page, 'Allow').click();
  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(shown(page, '@gil_guild')).toBeVisible();
  const accounts = await server.ctx.db
    .selectFrom('accounts')
    .select(['issuer', 'provider_subject'])
    .execute();
  expect(accounts).toEqual([{ issuer: server.ctx.config.oidc.issuer, provider_subject: 'gil' }]);
});
