import { signInBrowser } from '../server/test/sign-in.ts';
import { button, expect, expectAccessible, test } from './support/fixtures.ts';

test('a person changes their password on the way in, and types their email once', async ({
  server,
  open,
}) => {
  const email = 'changing@example.test';
  await signInBrowser(server.url).submit({ email, password: 'the first password', register: true });

  const page = await open(null);
  await button(page, 'Sign in or create account').click();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('link', { name: 'Change your password' }).click();
  await page.getByLabel('Current password', { exact: true }).fill('the first password');
  await expect(page.getByLabel('Email')).toHaveValue(email);

  const newPassword = page.getByLabel('New password', { exact: true });
  await newPassword.fill('the second password');
  await button(page, 'Show new password').click();
  await expect(newPassword).toHaveAttribute('type', 'text');
  await expect(button(page, 'Hide new password')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Change and sign in').click();
  await expect(button(page, 'Create profile')).toBeVisible();
});
