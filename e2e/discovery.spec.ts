import { api } from '@creative-network/contract';
import type { Page } from '@playwright/test';
import { insertPosts } from '../server/test/discovery.ts';
import { commentOn, like, publish } from '../server/test/posts.ts';
import { expect, expectAccessible, shown, test } from './support/fixtures.ts';
import { enter, tabTo } from './support/keyboard.ts';
import { onboard, register } from './support/sign-in.ts';

// Discovery shows everyone's posts, including those of earlier journeys.
test.beforeEach(({ server }) =>
  server.ctx.db
    .deleteFrom('posts')
    .execute()
    .then(() => undefined),
);

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const tiles = (page: Page) => button(page, /^Post by /);
const study = (page: Page, n: number) => button(page, new RegExp(`: Study ${n}\\.`));

/** Posts that trend in the order of their numbers, in tiles of three heights. */
async function studies(server, count: number) {
  const artist = await server.person({ displayName: 'Ines Duarte' });
  const drafts = Array.from({ length: count }, (_, index) => ({
    age: index * 1_000,
    text: `Study ${index + 1}. ${'Ink on paper. '.repeat((index % 3) * 5)}`,
  }));
  await insertPosts(server, artist, drafts);
}

/** The mounted tiles as they lie on the screen, top to bottom and left to right. */
function layout(page: Page) {
  return tiles(page).evaluateAll((elements) =>
    elements
      .map((element) => ({
        n: Number(/Study (\d+)/.exec(element.ariaLabel)[1]),
        box: element.getBoundingClientRect(),
      }))
      .map(({ n, box }) => ({
        n,
        x: Math.round(box.x),
        y: Math.round(box.y),
        isInView: box.bottom > 0 && box.top < innerHeight,
      }))
      .sort((a, b) => a.y - b.y || a.x - b.x),
  );
}

const inView = async (page: Page) => (await layout(page)).filter((tile) => tile.isInView);

/** Turns the wheel until that tile, or a later one, is on the screen. `onStep` sees the mounted tiles on the way. */
async function scrollTo(page: Page, n: number, step: number, onStep = async (_mounted) => undefined) {
  await page.mouse.move(195, 500);
  for (;;) {
    const mounted = await layout(page);
    await onStep(mounted);
    if (mounted.some((tile) => tile.isInView && tile.n >= n)) return;
    await page.mouse.wheel(0, step);
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  }
}

test("the art director's story: from Discovery to a hireable stranger in three taps", async ({
  server,
  person,
}) => {
  const photographer = await server.person({ displayName: 'Mira Lens', disciplines: ['photography'] });
  await photographer.call(api.updateProfile, {
    params: { id: photographer.id },
    body: { availability: 'freelance' },
  });
  const photo = await photographer.upload('sideways-with-gps.jpg');
  await publish(photographer, { mediaIds: [photo.id], alts: { [photo.id]: 'Four fields of colour' } });
  const composer = await server.person({ displayName: 'Theo Strings', disciplines: ['music'] });
  await commentOn(photographer, await publish(composer, { text: 'A new score' }));

  const { page } = await person({}, '/discovery');
  await expect(tiles(page)).toHaveCount(2);
  await expect(button(page, 'Theo Strings, rising creator')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Photography' }).click();
  await expect(tiles(page)).toHaveCount(1);
  const { width, height } = await button(page, /Four fields of colour/).boundingBox();
  expect(width / height).toBeCloseTo(600 / 400, 1);
  await button(page, /Four fields of colour/).click();
  await expect(page).toHaveURL(/\/posts\//);
  await button(page, /^Mira Lens/)
    .first()
    .click();

  await expect(page).toHaveURL(new RegExp(`/profiles/${photographer.id}`));
  await expect(shown(page, 'Open to freelance')).toBeVisible();
  await expect(button(page, /^Invite to apply/)).toBeVisible();
  await expect(button(page, /^Connect/).first()).toBeVisible();
});

test('by keyboard alone: like, save and comment on a tile, study a project, and ask to connect', async ({
  server,
  person,
}) => {
  const artist = await server.person({ displayName: 'Ines Duarte' });
  const mediaIds = [(await artist.upload()).id];
  await artist.call(api.addPortfolioProject, { body: { title: 'Tides', mediaIds } });
  const post = await publish(artist, { text: 'Study 1.' });
  const reader = await person({}, '/discovery');
  const { page } = reader;

  await enter(
    button(page, 'Like, 0 likes'),
    study(page, 1),
    button(page, /^Save$/),
    button(page, /^Comment/),
  );
  await page.keyboard.type('Are you free in May?\n');
  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
  await enter(button(page, /^Ines Duarte/), button(page, 'Tides'), button(page, 'Piece 1 of 1'));
  await tabTo(button(page, 'Close viewer'));
  await page.keyboard.press('Escape');
  await enter(button(page, 'Back'), button(page, /^Connect with/));

  await expect(button(page, 'Pending')).toBeVisible();
  expect(await reader.call(api.getPost, { params: { id: post.id } })).toMatchObject({
    liked: true,
    saved: true,
  });
});

test("the newcomer's story: seen and liked on the first day, with no connections", async ({
  server,
  open,
  person,
}) => {
  const star = await server.person({ displayName: 'Famous Painter' });
  await insertPosts(
    server,
    star,
    Array.from({ length: 30 }, () => ({ engagement: 40 })),
  );

  const newcomer = await open(null);
  await register(newcomer, 'first.day@example.test');
  await onboard(newcomer, 'June Park', 'june_first_day');
  await button(newcomer, 'New post').click();
  await newcomer.getByRole('textbox').first().fill('My first linocut');
  await button(newcomer, 'Publish').click();
  await expect(button(newcomer, 'Publish')).toBeHidden();

  const { page } = await person({ displayName: 'Ada Curator' }, '/discovery');
  await expect(tiles(page).first()).toHaveAccessibleName(/Famous Painter/);
  await expect(button(page, 'June Park, rising creator')).toBeVisible();
  await page.getByRole('tab', { name: 'Fresh' }).click();
  await expect(button(page, /My first linocut/)).toBeInViewport();
  await button(page, /My first linocut/)
    .locator('..')
    .getByRole('button', { name: 'Like, 0 likes' })
    .click();

  await newcomer.getByRole('tab', { name: /^Notifications/ }).click();
  await expect(button(newcomer, /Ada Curator.*liked/)).toBeVisible();
});

test('open tile 57, then its creator, and go back twice: the same tiles in the same place', async ({
  server,
  person,
}) => {
  await studies(server, 100);
  const reader = await person({}, '/discovery');
  const { page } = reader;
  await expect(study(page, 1)).toBeVisible();
  await scrollTo(page, 60, 150);
  await expect(study(page, 57)).toBeInViewport();
  await study(page, 57).click({ trial: true });
  const before = await inView(page);

  const tile = await study(page, 57).elementHandle();
  const drawnWidth = () => tile.evaluate((element) => element.getBoundingClientRect().width);
  const width = await drawnWidth();
  await tile.click();
  await expect(button(page, 'Back')).toBeVisible();
  // A list that is scaled while covered loses track of which tiles show.
  expect(await drawnWidth()).toBe(width);
  // A refresh would now put this post first.
  await like(await server.person(), { id: page.url().split('/').at(-1) });
  await button(page, /^Ines Duarte/)
    .first()
    .click();
  await expect(page).toHaveURL(/\/profiles\//);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/posts\//);
  await button(page, 'Back').click();

  await expect(page).toHaveURL(/\/discovery/);
  await expect.poll(() => inView(page)).toEqual(before);

  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(study(page, 57)).toBeHidden();
  await page.getByRole('tab', { name: 'Discovery' }).click();
  await expect.poll(() => inView(page)).toEqual(before);

  await page.setViewportSize({ width: 1_000, height: 844 });
  await expect.poll(drawnWidth).not.toBe(width);
  await expect(study(page, 57)).toBeInViewport();
  await page.getByRole('tab', { name: 'Discovery' }).click();
  await expect(study(page, 1)).toBeInViewport();

  // The keys go on scrolling after the tile that had the focus has left the page.
  await study(page, 1).focus();
  await expect(async () => {
    await page.keyboard.press('PageDown');
    await expect(study(page, 80)).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 15_000 });
});

test('1,000 tiles: one request a page, no recycled heart, and no more tiles mounted at the end', async ({
  server,
  person,
}) => {
  await studies(server, 1_000);
  const { page } = await person({}, '/discovery');
  const [firstHeart, filledHearts] = [button(page, 'Like, 0 likes').first(), button(page, /^Unlike/)];
  await Promise.all([page.waitForResponse(/\/like$/), firstHeart.click()]);
  await expect(filledHearts).toHaveCount(1);

  const requests: URL[] = [];
  page.on('request', (request) => request.resourceType() === 'xhr' && requests.push(new URL(request.url())));
  let mostMounted = 0;
  await scrollTo(page, 100, 500, async (mounted) => {
    mostMounted = Math.max(mostMounted, mounted.length);
    if (!mounted.some(({ n }) => n === 1)) expect(await filledHearts.count()).toBe(0);
  });
  await scrollTo(page, 1_000, 2_000);

  expect(mostMounted).toBeLessThan(50);
  expect((await layout(page)).length).toBeLessThanOrEqual(mostMounted + 10);
  const pages = requests.filter(({ pathname }) => pathname === '/discovery').map(({ search }) => search);
  expect(pages).toEqual([...new Set(pages)]);
  expect(pages.length).toBeLessThan(50);
  expect(requests.filter(({ pathname }) => /^\/(posts|profiles)/.test(pathname))).toEqual([]);

  // Rows beyond the screen are drawn hidden. A jump must leave no gap, and none of them behind.
  const rows = page.locator('[data-row]');
  for (const step of [-90_000, 700, -1_200, 40_000, -300, 2_600, -2_600, -200_000, 5_000]) {
    await rows.last().evaluate((row, by) => row.closest('[tabindex="-1"]').scrollBy(0, by), step);
    await expect.poll(async () => (await inView(page)).length).toBeGreaterThanOrEqual(4);
    expect(await rows.count()).toBeLessThan(70);
  }
});

test('"Not interested" and Report take a tile out and leave the rest in order', async ({
  server,
  person,
}) => {
  const artist = await server.person();
  const posts = await insertPosts(
    server,
    artist,
    [1, 2, 3, 4, 5].map((n) => ({ age: n, text: `Study ${n}.` })),
  );
  const { page } = await person({}, '/discovery');
  const order = async () => (await layout(page)).map(({ n }) => n);
  await expect.poll(order).toEqual([1, 2, 3, 4, 5]);
  await like(await server.person(), { id: posts[4] });

  await study(page, 2).click({ delay: 700 });
  await button(page, 'Not interested').click();
  await expect.poll(order).toEqual([1, 3, 4, 5]);

  await study(page, 1).click({ delay: 700 });
  await button(page, 'Report post').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
  await expect.poll(order).toEqual([3, 4, 5]);

  await button(page, 'Refresh').click();
  await expect.poll(order).toEqual([5, 3, 4]);
});

test('an empty or finished Trending leads on to Fresh and to people', async ({ server, person }) => {
  const artist = await server.person();
  await insertPosts(server, artist, [{ age: 10 * 86_400_000, text: 'Study 1.' }]);
  const { page } = await person({}, '/discovery');
  await expect(shown(page, 'Nothing is trending this week')).toBeVisible();
  await expect(shown(page, 'People to meet')).toBeVisible();
  await button(page, 'See fresh work').click();
  await expect(study(page, 1)).toBeInViewport();
  await expect(shown(page, "You're all caught up")).toBeVisible();

  await insertPosts(server, artist, [{ text: 'Study 2.' }]);
  await page.getByRole('tab', { name: 'Trending' }).click();
  await expect(study(page, 2)).toBeVisible();
  await expect(shown(page, "That's all of this week")).toBeVisible();
  await button(page, 'See all').click();
  await expect(page).toHaveURL(/\/network/);
});
