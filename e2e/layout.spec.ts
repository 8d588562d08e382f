import { expect, test } from './support/fixtures.ts';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, isMobile: true, hasTouch: true };

test('the tab bar is whole on the smallest phone', async ({ server, open }) => {
  const page = await open(await server.person(), '/menu', SMALL_PHONE);
  await expect(page.getByRole('tablist', { name: 'Main' })).toBeVisible();
  expect(await page.evaluate(() => [innerWidth, innerHeight])).toEqual([320, 568]);
});
