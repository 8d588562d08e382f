import { api } from '@creative-network/contract';
import type { Page } from '@playwright/test';
import { makeGroup } from '../server/test/groups.ts';
import { connect } from '../server/test/network.ts';
import { like, publish } from '../server/test/posts.ts';
import { expect, expectAccessible, shown, test } from './support/fixtures.ts';
import { attach, button } from './support/screen.ts';

const at = ({ id }) => ({ params: { id } });

async function openFromMenu(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Menu' }).click();
  await button(page, name).click();
}

/** Watches the post during an action, and for some frames after it. */
async function isAnythingScaledBy(page: Page, action: () => Promise<void>) {
  const watch = await page.getByRole('article').evaluateHandle((post) => {
    const seen = { frames: 0, isScaled: false };
    requestAnimationFrame(function look() {
      const scales = [...post.querySelectorAll('*')].map(
        (part) => new DOMMatrix(getComputedStyle(part).transform).a,
      );
      seen.isScaled ||= scales.some((scale) => scale !== 1);
      seen.frames += 1;
      requestAnimationFrame(look);
    });
    return seen;
  });
  await action();
  const { frames } = await watch.jsonValue();
  await page.waitForFunction(([seen, until]) => seen.frames > until, [watch, frames + 10]);
  return (await watch.jsonValue()).isScaled;
}

test('acceptance check 7: two photos and a PDF are published to the top of the feed', async ({
  server,
  open,
}) => {
  const mira = await server.person();
  await publish(mira, { text: 'An older post' });
  const page = await open(mira);
  await button(page, 'New post').click();
  await expect(button(page, 'Publish')).toBeDisabled();

  await attach(page, 'Library', 'adobe-rgb.jpg', 'transparent.png');
  await attach(page, 'Files', 'resume.pdf');
  await button(page, 'Add alt text to adobe-rgb.jpg').click();
  await page.getByLabel('Alt text for adobe-rgb.jpg').fill('Four squares');
  await page.getByLabel('Discipline').selectOption('Photography');
  await expectAccessible(page);
  await button(page, 'Publish').click();

  await expect(shown(page, 'Post published')).toBeVisible();
  const top = page.getByRole('article').filter({ hasText: 'resume.pdf' });
  await expect(top.getByRole('button', { name: 'Four squares, 1 of 2' })).toBeInViewport();
  await expect(top).toContainText('Photography');
  const older = page.getByRole('article').filter({ hasText: 'An older post' });
  await expect
    .poll(async () => (await older.boundingBox()).y - (await top.boundingBox()).y)
    .toBeGreaterThan(0);
  const [post] = (await mira.call(api.getFeed)).items;
  expect(post.media.map(({ kind }) => kind)).toEqual(['image', 'image', 'document']);
});

test('acceptance check 8: a like, a comment and a save raise the counts and list the post in Saved', async ({
  server,
  open,
}) => {
  const [mira, tomas] = [await server.person(), await server.person({ displayName: 'Tomas Reyes' })];
  await connect(mira, tomas);
  await publish(mira, { text: 'Colour studies #setdesign' });
  const page = await open(tomas);

  await button(page, 'Like, 0 likes').click();
  await button(page, 'Save').click();
  await button(page, 'Comment, 0 comments').click();
  await page.getByLabel('Write a comment').fill('The light is lovely');
  await button(page, 'Send').click();
  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
  await expect(page.getByLabel('Write a comment')).toHaveValue('');
  await expect(shown(page, 'The light is lovely')).toBeVisible();
  await expectAccessible(page);

  await button(page, '1 like').click();
  await expect(page.getByRole('button', { name: /^Tomas Reyes/ })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openFromMenu(page, 'Saved');
  await expect(page.getByRole('heading', { name: 'Saved' })).toBeVisible();
  await expect(button(page, 'Unlike, 1 like')).toBeVisible();
  await expect(button(page, 'Comment, 1 comment')).toBeVisible();

  await page.getByRole('link', { name: '#setdesign' }).click();
  await expect(page.getByRole('button', { name: /Colour studies/ })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Unsave').click();
  await expect(shown(page, 'Nothing saved yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Unsave')).toBeVisible();
});

test('a like queued offline stays with its profile through a switch, and counts once', async ({
  server,
  open,
}) => {
  const [mira, tomas] = [await server.person(), await server.person({ displayName: 'Tomas Reyes' })];
  const studio = await tomas.studio({ displayName: 'Kiln Works' });
  await Promise.all([connect(mira, tomas), connect(mira, studio)]);
  const post = await publish(mira);
  for (let fans = 0; fans < 7; fans++) await like(await server.person(), post);
  const page = await open(tomas);
  const switchTo = async (name: RegExp) => {
    await openFromMenu(page, 'Switch profile');
    await page.getByRole('dialog').getByRole('button', { name }).click();
    await page.getByRole('tab', { name: 'Home' }).click();
  };

  // On a first visit, a browser fetches Menu's code after Home has shown.
  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(button(page, 'Switch profile')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button(page, 'Like, 7 likes')).toBeVisible();
  await page.context().setOffline(true);
  for (const name of ['Like, 7 likes', 'Unlike, 8 likes', 'Like, 7 likes']) await button(page, name).click();
  await expect(button(page, 'Unlike, 8 likes')).toBeVisible();
  await switchTo(/^Kiln Works/);

  // The request arrives twice, and its reply is slow.
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/like', async (route) => {
    await route.fetch();
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  await page.context().setOffline(false);
  await expect.poll(async () => (await tomas.call(api.getPost, at(post))).liked).toBe(true);
  await button(page, 'Refresh').click();
  await expect(button(page, 'Like, 8 likes')).toBeVisible();
  release();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('post-outbox'))).not.toContain(post.id);
  await expect(button(page, 'Like, 8 likes')).toBeVisible();
  expect(await mira.all(api.listNotifications)).toContainEqual(
    expect.objectContaining({ type: 'like', count: 8, actorId: tomas.id }),
  );

  await switchTo(/^Tomas Reyes/);
  await expect(button(page, 'Unlike, 8 likes')).toBeVisible();
  await openFromMenu(page, 'Liked');
  await page.getByRole('button', { name: /^Post by/ }).click();
  await expect(button(page, '8 likes')).toBeVisible();
  await page.goto(`/app/profiles/${mira.id}?tab=posts`);
  await expect(button(page, 'Unlike, 8 likes')).toBeVisible();
});

test('an unsent like and save survive a restart, and the heart keeps still under reduced motion', async ({
  server,
  open,
}) => {
  const [mira, tomas] = [await server.person(), await server.person()];
  const post = await publish(mira, { mediaIds: [(await mira.upload()).id] });
  const page = await open(tomas, `/posts/${post.id}`, { reducedMotion: 'reduce' });
  const marks = /\/(like|save)$/;
  await page.route(marks, (route) => route.abort());

  expect(await isAnythingScaledBy(page, () => button(page, 'Like, 0 likes').click())).toBe(false);
  expect(await isAnythingScaledBy(page, () => button(page, 'Picture').dblclick())).toBe(false);
  await button(page, 'Save').click();
  await expect(button(page, 'Unsave')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Unlike, 1 like')).toBeVisible();
  expect(await tomas.call(api.getPost, at(post))).toMatchObject({ liked: false, saved: false });
  await page.unroute(marks);
  await expect
    .poll(() => tomas.call(api.getPost, at(post)))
    .toMatchObject({ liked: true, saved: true, likeCount: 1 });

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await button(page, 'Unlike, 1 like').click();
  expect(await isAnythingScaledBy(page, () => button(page, 'Like, 0 likes').click())).toBe(true);
});

test('a share shows its original until that is deleted, and then "Original post removed"', async ({
  server,
  open,
}) => {
  const [mira, tomas] = [await server.person(), await server.person()];
  const post = await publish(mira, { text: 'Harbour at dawn' });
  await tomas.call(api.savePost, at(post));
  const sharer = await open(tomas, `/posts/${post.id}`);
  await button(sharer, 'Share, 0 shares').click();
  await sharer.getByRole('textbox', { name: 'Text' }).fill('Look at this');
  await button(sharer, 'Share').click();
  await expect(button(sharer, 'Share, 1 share')).toBeVisible();
  await button(sharer, 'Back').click();
  const share = sharer.getByRole('article').filter({ hasText: 'Look at this' });
  await expect(share).toContainText('Harbour at dawn');

  const author = await open(mira);
  await button(author, 'Post options').click();
  await button(author, 'Edit post').click();
  await author.getByRole('textbox', { name: 'Text' }).fill('Harbour at dusk');
  await button(author, 'Save').click();
  await expect(author.getByRole('article')).toContainText(/Edited.*Harbour at dusk/);
  await button(author, 'Post options').click();
  await button(author, 'Delete post').click();
  await button(author, 'Delete').click();
  await expect(shown(author, 'Connect with creatives to fill your feed')).toBeVisible();

  await button(sharer, 'Refresh').click();
  await expect(share).toContainText('Original post removed');
  await openFromMenu(sharer, 'Saved');
  await expect(shown(sharer, 'Post unavailable')).toBeVisible();
  await button(sharer, 'Unsave').click();
  await expect(shown(sharer, 'Nothing saved yet')).toBeVisible();
});

test('a draft survives a restart, waits while offline, and is published once though a reply is lost', async ({
  server,
  open,
}) => {
  const mira = await server.person();
  const group = await makeGroup(mira);
  const page = await open(mira, '/compose');
  const text = page.getByRole('textbox', { name: 'Text' });
  await text.fill('Contact sheet');
  await page.getByLabel('Post to').selectOption(group.name);
  await attach(page, 'Library', 'transparent.png');
  await expect(shown(page, /^Uploaded/)).toBeVisible();
  await page.reload();
  await expect(text).toHaveValue('Contact sheet');
  await expect(button(page, 'Publish')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(button(page, 'Publish')).toBeDisabled();
  await attach(page, 'Files', 'resume.pdf');
  await expect(button(page, 'Retry resume.pdf')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, /^Uploaded/)).toHaveCount(2);
  await page.route('**/posts', async (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await text.fill('Contact sheet, second thoughts');
  // The toast's Retry would send the old words.
  await expect(button(page, 'Retry')).toBeHidden();
  await button(page, 'Retry publishing').click();

  await expect(page.getByRole('article')).toContainText('second thoughts');
  expect(await mira.all(api.getFeed)).toMatchObject([
    { groupId: group.id, media: [{ kind: 'image' }, { kind: 'document' }] },
  ]);
});

test('a double tap likes on the card and in the viewer, and a refused like is taken back', async ({
  server,
  open,
}) => {
  const [mira, tomas] = [await server.person(), await server.person()];
  await connect(mira, tomas);
  const post = await publish(mira, { mediaIds: [(await mira.upload()).id] });
  const page = await open(tomas);
  const isLiked = async () => (await tomas.call(api.getPost, at(post))).liked;

  await button(page, 'Picture').dblclick();
  await expect.poll(isLiked).toBe(true);
  await button(page, 'Unlike, 1 like').click();
  await expect.poll(isLiked).toBe(false);

  await button(page, 'Picture').click();
  await expect(button(page, 'Close viewer')).toBeVisible();
  await page.mouse.dblclick(195, 422, { delay: 30 });
  await expect.poll(isLiked).toBe(true);
  await button(page, 'Close viewer').click();

  await mira.call(api.deletePost, at(post));
  await button(page, 'Unlike, 1 like').click();
  await expect(page.getByRole('alert')).toContainText("Couldn't unlike the post. This post is not available");
  await expect(button(page, 'Unlike, 1 like')).toBeVisible();
});
