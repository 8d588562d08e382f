import { api } from '@creative-network/contract';
import { publish } from '../server/test/posts.ts';
import { expect, expectAccessible, shown, test } from './support/fixtures.ts';
import { button } from './support/screen.ts';

test('search finds work and people, narrows them, and follows a tag', async ({ server, person }) => {
  const ana = await server.person({ displayName: 'Ana Cyanotype', location: 'São Paulo' });
  await ana.call(api.updateProfile, { params: { id: ana.id }, body: { availability: 'freelance' } });
  await ana.call(api.addPortfolioProject, { body: { title: 'Cyanotype gardens' } });
  const ben = await server.person({
    displayName: 'Ben Oslo',
    headline: 'Cyanotype printer',
    location: 'Oslo',
  });
  await publish(ben, { text: 'Cyanotypes in the sun #blue' });
  await publish(ben, { text: 'A #blueprint' });

  const { page } = await person({}, '/discovery');
  await button(page, 'Search').click();
  await page.getByRole('searchbox').pressSequentially('CYANO');
  await expect(button(page, /^(Post|Project) by /)).toHaveCount(2);
  await expect(button(page, 'Project by Ana Cyanotype: Cyanotype gardens')).toBeVisible();
  await expect(button(page, /Ana Cyanotype.*Open to freelance/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'People' }).click();
  await expect(button(page, /Cyanotype/)).toHaveText([/Ana Cyanotype.*Open to freelance/, /Ben Oslo/]);
  await button(page, 'Place').click();
  await page.getByLabel('City or country').fill('oslo');
  await button(page, 'Show results').click();
  await expect(button(page, /Cyanotype/)).toHaveText([/Ben Oslo/]);
  await page.getByRole('checkbox', { name: 'Available for work' }).click();
  await expect(page).toHaveURL(/available=true/);
  await page.reload();
  await expect(shown(page, 'No people found for “CYANO”')).toBeVisible();
  await button(page, 'Clear filters').click();

  await page.getByRole('tab', { name: 'Work' }).click();
  await button(page, /Cyanotypes in the sun/).click();
  await page.getByRole('link', { name: '#blue', exact: true }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('#blue');
  await expect(button(page, /^Post by /)).toHaveText([/Cyanotypes in the sun/]);

  await page.getByRole('searchbox').fill('cyanotype printer');
  await expect(shown(page, 'No work found for “cyanotype printer”')).toBeVisible();
  await expect(button(page, /Ben Oslo.*printer/)).toBeVisible();
});
