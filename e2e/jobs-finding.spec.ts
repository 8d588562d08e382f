import { postJob, postProject } from '../server/test/jobs.ts';
import { expect, expectAccessible, shown, test } from './support/fixtures.ts';
import { enter } from './support/keyboard.ts';
import { button, field } from './support/screen.ts';

test('acceptance check 9: a budget of 400–900 lists the 100–500 job and not the 1,000–2,000 one', async ({
  server,
  person,
}) => {
  const poster = await server.person();
  await postJob(poster, { title: 'Small mural', budgetMin: 100, budgetMax: 500 });
  await postJob(poster, { title: 'Large mural', budgetMin: 1000, budgetMax: 2000 });
  await postJob(poster, { title: 'Euro mural', budgetMin: 600, currency: 'EUR' });
  const { page } = await person({}, '/jobs');
  await page.getByRole('searchbox').fill('mural');
  await expect(shown(page, '3 jobs')).toBeVisible();

  await button(page, 'Filters').click();
  await field(page, 'Minimum').fill('400');
  await field(page, 'Maximum').fill('$900');
  await expect(shown(page, 'This hides 1 job paid in another currency or period.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show 1 job').click();
  await expect(shown(page, / mural$/)).toHaveText(['Small mural']);

  await page.reload();
  await expect(shown(page, '1 job hidden')).toBeVisible();
  await button(page, 'Show any currency and period').click();
  await expect(shown(page, 'Euro mural')).toBeVisible();
  await expect(shown(page, / mural$/)).toHaveCount(2);
  await button(page, /400–900/).click();
  await expect(shown(page, '3 jobs')).toBeVisible();

  const sort = button(page, /Newest|Closing soon/).first();
  await enter(sort);
  await page.getByRole('dialog').getByText('Closing soon').click();
  await expect(sort).toContainText('Closing soon');
  await expect(sort).toBeFocused();

  // Offline, the last results must not pass for those of a new search.
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('large mural');
  await expect(shown(page, 'No connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, / mural$/)).toHaveText(['Large mural']);
});

test('a saved search notifies of a new match, which can then be saved', async ({ server, person }) => {
  const { page } = await person({}, '/jobs');
  await page.getByRole('searchbox').fill('marionette');
  await expect(shown(page, 'No jobs match')).toBeVisible();
  await button(page, 'Save search').click();
  await expect(button(page, 'Search saved')).toBeVisible();

  await postJob(await server.person(), { title: 'Marionette carver' });
  await page.goto('/app/notifications');
  await shown(page, /Marionette carver/).click();
  await button(page, 'Save Marionette carver').click();
  await expect(button(page, 'Unsave Marionette carver')).toBeVisible();

  await page.goto('/app/saved-jobs');
  await expect(shown(page, 'Marionette carver')).toBeVisible();
  await page.getByRole('tab', { name: 'Searches' }).click();
  await button(page, 'Delete “marionette”').click();
  await expect(shown(page, 'No saved searches')).toBeVisible();
});

test("a right-to-left studio's job reads in order, and leads from its profile to its project", async ({
  server,
  person,
}) => {
  const studio = await (await server.person()).studio({ displayName: 'استوديو نور' });
  await postProject(studio, [{ title: 'Calligrapher', budgetMin: 400, budgetMax: 900, currency: 'EUR' }], {
    title: '2 Moons',
  });
  const { page } = await person({}, '/jobs');
  await page.getByRole('searchbox').fill('calligrapher');
  await expect(shown(page, /^1 job$/)).toBeVisible();
  await expect(shown(page, 'EUR 400–900 fixed fee')).toHaveCSS('direction', 'ltr');
  const lefts = await shown(page, /استوديو نور.* · 2 Moons/).evaluate(({ firstChild: text }) =>
    ['نور', '·', '2', 'Moons'].map((part) => {
      const range = document.createRange();
      range.setStart(text, text.textContent.indexOf(part));
      range.setEnd(text, range.startOffset + part.length);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));

  await page.goto(`/app/profiles/${studio.id}?tab=jobs`);
  await expect(shown(page, 'Calligrapher')).toBeVisible();
  await button(page, /^2 Moons/).click();
  await expect(shown(page, 'A short film shot on the river.')).toBeVisible();
});
