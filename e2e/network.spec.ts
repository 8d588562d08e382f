import { api } from '@creative-network/contract';
import { publish } from '../server/test/posts.ts';
import { connect, connectionIdsOf, request } from '../server/test/network.ts';
import { button, expect, expectAccessible, shown, test } from './support/fixtures.ts';

test('requests are accepted, declined and withdrawn, and a connection is removed', async ({
  server,
  open,
}) => {
  const [me, ana, bo, cy, dee] = await Promise.all(
    ['Me', 'Ana', 'Bo', 'Cy', 'Dee'].map((displayName) => server.person({ displayName })),
  );
  await Promise.all([request(ana, me), request(bo, me), request(me, cy), connect(ana, dee)]);
  const page = await open(me, '/network');
  await page.getByRole('tab', { name: 'Requests, 2' }).click();
  await expect(button(page, 'Withdraw request to Cy')).toBeVisible();
  await expectAccessible(page);

  await shown(page, /^Ana$/).click();
  await expect(shown(page, 'Wants to connect with you')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Accept Ana').click();
  await expect(button(page, 'Accept Ana')).toBeHidden();
  await button(page, 'Decline Bo').click();
  await expect(button(page, 'Decline Bo')).toBeHidden();
  await button(page, 'Withdraw request to Cy').click();
  await button(page, 'Discover People').click();
  await expect(button(page, /Dee/).first()).toContainText('1 mutual connection');
  await button(page, 'Connect with Dee').click();
  await expect(shown(page, 'Request sent to Dee')).toBeVisible();
  expect(await connectionIdsOf(me, 'outgoing')).toEqual([dee.id]);

  await page.getByRole('tab', { name: 'Connections' }).click();
  await button(page, 'More for Ana').click();
  await button(page, 'Remove connection').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'No connections yet')).toBeVisible();

  await button(page, 'Find people').click();
  await expect(page.getByRole('tab', { name: 'People' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByLabel('Search work and people')).toBeFocused();

  const declined = await open(bo, `/profiles/${me.id}`);
  await button(declined, 'Connect with Me').click();
  await expect(shown(declined, 'You can send another request in 30 days')).toBeVisible();
});

test('blocking ends the connection and hides both sides, until Unblock', async ({ server, open }) => {
  const [me, pest] = [await server.person(), await server.person({ displayName: 'Pat Pest' })];
  await connect(me, pest);
  const page = await open(me, '/network');
  await shown(page, 'Pat Pest').click();
  await button(page, 'More').click();
  await button(page, /^Block @/).click();
  await button(page, 'Block').click();
  await expect(shown(page, 'No connections yet')).toBeVisible();

  const theirs = await open(pest, `/profiles/${me.id}`);
  await expect(shown(theirs, 'This profile is not available')).toBeVisible();

  await page.goto('/app/blocked');
  await button(page, 'Unblock Pat Pest').click();
  await expect(shown(page, 'Nobody is blocked')).toBeVisible();
  await button(theirs, 'Retry').click();
  await expect(button(theirs, /^Connect with/)).toBeVisible();
});

test('reporting a profile hides it and tells the operator, until the report is withdrawn', async ({
  server,
  open,
}) => {
  const [me, fake] = [await server.person(), await server.person({ displayName: 'Fay Fake' })];
  await fake.call(api.recordProfileView, { params: { id: me.id } });
  const page = await open(me, '/viewers');
  await shown(page, 'Fay Fake').click();
  await button(page, 'More').click();
  await button(page, 'Report profile').click();
  await page.getByRole('radio', { name: "Someone else's work" }).click();
  await page.getByLabel('Details').fill('These are my paintings');
  await expectAccessible(page);
  await button(page, 'Send report').click();

  await expect(shown(page, 'No views yet')).toBeVisible();
  const reports = server.ctx.db
    .selectFrom('reports')
    .select(['reason', 'note'])
    .where('target_id', '=', fake.id);
  expect(await reports.execute()).toEqual([{ reason: 'stolen_work', note: 'These are my paintings' }]);

  await page.goto('/app/settings');
  await button(page, 'Reported').click();
  await button(page, 'Withdraw and show again: The profile of Fay Fake').click();
  await expect(shown(page, 'Nothing is reported')).toBeVisible();
  expect(await reports.execute()).toEqual([]);
  await page.goto('/app/viewers');
  await expect(shown(page, 'Fay Fake')).toBeVisible();
});

test('"Not interested" takes a post out of its list, and Undo puts it back in its place', async ({
  server,
  person,
}) => {
  const author = await server.person();
  for (const text of ['Study one', 'Study two', 'Study three']) await publish(author, { text });
  const { page } = await person({}, `/profiles/${author.id}`);
  await button(page, 'Post options').nth(1).click();
  await button(page, 'Not interested').click();
  await expect(shown(page, 'Study two')).toBeHidden();
  await button(page, 'Undo').click();

  await expect(shown(page, 'Study two')).toBeVisible();
  const topOf = async (text: string) => (await shown(page, text).boundingBox()).y;
  await expect.poll(async () => (await topOf('Study two')) - (await topOf('Study three'))).toBeGreaterThan(0);
  expect(await topOf('Study one')).toBeGreaterThan(await topOf('Study two'));
});
