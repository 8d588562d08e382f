import type { Locator, Page } from '@playwright/test';
import { inputPath } from '../../server/test/client.ts';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** Presses a button that opens the file chooser, and picks these test inputs. */
export async function attach(page: Page, source: string | RegExp, ...names: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(names.map(inputPath));
}
