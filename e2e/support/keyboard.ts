import { expect, type Locator } from '@playwright/test';

const MOST_STOPS = 80;

/** Presses Tab until the control has the keyboard. It fails if a stop on the way is on a covered screen. */
export async function tabTo(control: Locator) {
  const page = control.page();
  await expect(control).toBeVisible();
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count(), 'focus on a covered screen').toBe(0);
  }
  await expect(control).toBeFocused({ timeout: 1 });
}

/** Tabs to each control in turn, and presses Enter on it. */
export async function enter(...controls: Locator[]) {
  for (const control of controls) {
    await tabTo(control);
    await control.page().keyboard.press('Enter');
  }
}
