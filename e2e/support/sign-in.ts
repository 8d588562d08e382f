import type { Page } from '@playwright/test';

const PASSWORD = 'a long enough password';

/** From Welcome, through the built-in provider's own pages. */
async function throughProvider(page: Page, email: string, action: 'Sign in' | 'Create account') {
  await page.getByRole('button', { name: 'Sign in or create account' }).click();
  await page.waitForURL(/\/oidc\//);
  if (action === 'Create account') await page.getByRole('link', { name: action }).click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: action, exact: true }).click();
}

export const register = (page: Page, email: string) => throughProvider(page, email, 'Create account');

export const signIn = (page: Page, email: string) => throughProvider(page, email, 'Sign in');

export async function onboard(page: Page, name: string, handle: string) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Handle').fill(handle);
  await page.getByRole('button', { name: 'Create profile' }).click();
}
