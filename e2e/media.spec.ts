import { api, pictureUrl } from '@creative-network/contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { fileForm } from '../server/test/media.ts';
import { expect, expectAccessible, shown, test } from './support/fixtures.ts';
import { attach, button } from './support/screen.ts';

async function choose(
  page: Page,
  source: string,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await choosing).setFiles(file);
}

async function swipe(page: Page, fingers: [from: [number, number], to: [number, number]][]) {
  const device = await page.context().newCDPSession(page);
  const at = (share: number) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from[0] + (to[0] - from[0]) * share,
      y: from[1] + (to[1] - from[1]) * share,
    }));
  await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 12; step++)
    await device.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 12) });
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('files that cannot be taken say why, and the others stay', async ({ person }) => {
  const { page } = await person({}, '/compose');
  const sent: string[] = [];
  page.on('request', (request) => request.url().endsWith('/media') && sent.push(request.url()));

  await attach(page, 'Library', '181-seconds.mp4');
  await expect(shown(page, 'A video can be at most 3 minutes long')).toBeVisible();
  await choose(page, 'Files', {
    name: 'book.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(26 * 1_048_576),
  });
  await expect(shown(page, 'A PDF can be at most 25 MB')).toBeVisible();
  await choose(page, 'Files', { name: 'logo.svg', mimeType: 'image/svg+xml', buffer: Buffer.from('<svg/>') });
  await expect(shown(page, /Can't add logo\.svg/)).toBeVisible();
  expect(sent).toEqual([]);

  await attach(page, 'Library', 'phone.heic', 'cut-short.jpg');
  await expect(shown(page, 'This picture is damaged')).toBeVisible();
  await expect(shown(page, /^Uploaded/)).toHaveCount(1);
  await expect(button(page, 'Publish')).toBeDisabled();
  await expect(shown(page, 'Fix or remove the file marked in red.')).toBeVisible();
  for (const name of ['181-seconds.mp4', 'book.pdf', 'cut-short.jpg'])
    await button(page, `Remove ${name}`).click();
  await expect(button(page, 'Publish')).toBeEnabled();
});

test('an interrupted or stalled upload is retried alone, and a draft asks again for a file that is gone', async ({
  person,
}) => {
  const me = await person({}, '/compose');
  const { page } = me;
  await attach(page, 'Library', 'adobe-rgb.jpg');
  await expect(shown(page, /^Uploaded/)).toHaveCount(1);
  await button(page, 'Add alt text to adobe-rgb.jpg').click();
  await page.getByLabel('Alt text for adobe-rgb.jpg').fill('Four colours');

  await page.route('**/media', (route) => route.abort());
  await attach(page, 'Files', 'resume.pdf', 'transparent.png');
  await expect(button(page, /^Retry .+\./)).toHaveCount(2);
  await page.unroute('**/media');

  await page.clock.install();
  await page.route('**/media', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/media'), button(page, 'Retry resume.pdf').click()]);
  await page.clock.fastForward(50_000);
  await expect(page.getByRole('progressbar', { name: 'Uploading resume.pdf' })).toBeVisible();
  const abandoned = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/media'));
  await page.clock.fastForward(10_000);
  await abandoned;
  await expect(shown(page, 'The upload stalled')).toBeVisible();
  await button(page, 'Retry resume.pdf').click();
  await expect(shown(page, /^Uploaded/)).toHaveCount(2);

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('application/pdf\\",\\"sizeBytes');
  await page.reload();
  await expect(shown(page, 'This file is no longer here')).toHaveCount(1);
  await attach(page, 'Choose transparent.png again', 'animated.gif');
  await expect(shown(page, /^Uploaded/)).toHaveCount(3);
  await button(page, 'Move animated.gif up').click();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Post published')).toBeVisible();

  const [post] = await me.all(api.getFeed);
  expect(post.media.map(({ name, alt }) => [name, alt])).toEqual([
    ['adobe-rgb.jpg', 'Four colours'],
    ['animated.webp', null],
    ['resume.pdf', null],
  ]);
});

test('a picture past the limit is made smaller instead of refused', async ({ person }, testInfo) => {
  const me = await person({}, '/compose');
  const heavy = testInfo.outputPath('scan.png');
  await sharp({ create: { width: 5_000, height: 4_000, channels: 3, background: 'teal' } })
    .png({ compressionLevel: 0 })
    .toFile(heavy);
  await choose(me.page, 'Library', heavy);
  await expect(shown(me.page, /^Uploaded/)).toBeVisible({ timeout: 60_000 });
});

test('a video gets a poster, then plays and seeks in the viewer', async ({ person }) => {
  const me = await person({}, '/compose');
  const { page } = me;
  await attach(page, 'Library', 'clip-with-gps.mp4');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Post published')).toBeVisible();
  const [{ media }] = await me.all(api.getFeed);
  const poster = sharp(await (await fetch(pictureUrl(media[0].url, 160))).arrayBuffer());
  const [red, green] = await poster.extract({ left: 20, top: 20, width: 1, height: 1 }).raw().toBuffer();
  expect([red > 170, green < 90]).toEqual([true, true]);

  await button(page, 'Video').click();
  const video = page.locator('video');
  await expect
    .poll(() => video.evaluate((player: HTMLVideoElement) => player.currentTime))
    .toBeGreaterThan(0);
  const seekable = await video.evaluate((player: HTMLVideoElement) => [
    player.videoWidth,
    Math.round(player.seekable.end(0)),
  ]);
  expect(seekable).toEqual([600, 2]);
});

test("a browser's own recordings, WebM and fragmented MP4, are taken and play", async ({ person }) => {
  const me = await person();
  for (const mimeType of ['video/webm', 'video/mp4']) {
    const bytes = await me.page.evaluate(async (type) => {
      const canvas = document.createElement('canvas');
      const painting = setInterval(
        () => canvas.getContext('2d').fillRect(0, 0, Math.random() * 300, 150),
        30,
      );
      const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: type });
      recorder.onstart = () => setTimeout(() => recorder.stop(), 1_500);
      recorder.start();
      const { data } = await new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
      clearInterval(painting);
      return [...new Uint8Array(await data.arrayBuffer())];
    }, mimeType);
    const media = await me.call(api.uploadMedia, { body: fileForm(Buffer.from(bytes), 'recording') });
    expect(media).toMatchObject({ kind: 'video', mime: mimeType, width: 300, height: 150 });
    const playedWidth = await me.page.evaluate(async (src) => {
      const video = Object.assign(document.createElement('video'), { src, muted: true });
      await video.play();
      return video.videoWidth;
    }, media.url);
    expect(playedWidth).toBe(300);
  }
});

async function postOfThree(author) {
  const uploads = [
    await author.upload('panorama.jpg'),
    await author.upload('animated.gif'),
    await author.upload(),
  ];
  const alts = { [uploads[0].id]: 'A long view' };
  return author.call(api.createPost, { body: { mediaIds: uploads.map(({ id }) => id), alts } });
}

test('the viewer answers to keys and a mouse, and a double tap likes', async ({ server, open }) => {
  const [post, reader] = [await postOfThree(await server.person()), await server.person()];
  const page = await open(reader, `/posts/${post.id}`);
  await expect(shown(page, '1/3')).toBeVisible();
  await button(page, 'A long view, 1 of 3').click();

  const viewer = page.getByRole('dialog', { name: 'Viewer' });
  const panorama = viewer.getByRole('img', { name: 'A long view' });
  await expect(viewer.getByText('A long view')).toBeVisible();
  expect(await panorama.boundingBox()).toMatchObject({ x: 0, width: 390 });
  await expectAccessible(page);
  await page.keyboard.press('+');
  await expect.poll(async () => Math.round((await panorama.boundingBox()).height)).toBe(422);

  await page.keyboard.press('ArrowRight');
  await expect(viewer.getByText('2 of 3')).toBeVisible();
  await expect(viewer.locator(`img[src="${post.media[1].url}"]`)).toBeVisible();
  await viewer.getByRole('button', { name: 'Next' }).click();
  await expect(viewer.getByText('3 of 3')).toBeVisible();
  await viewer.getByRole('img', { name: 'Picture' }).last().dblclick();
  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
  await expect(button(page, 'Unlike, 1 like')).toBeVisible();
});

test('the viewer answers to fingers', async ({ server, open }) => {
  const [post, reader] = [await postOfThree(await server.person()), await server.person()];
  const page = await open(reader, `/posts/${post.id}`, { hasTouch: true, isMobile: true });
  await button(page, 'A long view, 1 of 3').tap();
  const viewer = page.getByRole('dialog', { name: 'Viewer' });
  await expect(viewer.getByText('1 of 3')).toBeVisible();

  await swipe(page, [
    [
      [389, 420],
      [0, 420],
    ],
  ]);
  await expect(viewer.getByText('2 of 3')).toBeVisible();
  const picture = viewer.getByRole('img', { name: 'Picture' }).first();
  await expect.poll(async () => (await picture.boundingBox()).x).toBe(0);
  await swipe(page, [
    [
      [170, 400],
      [90, 250],
    ],
    [
      [220, 440],
      [300, 590],
    ],
  ]);
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(700);

  await button(page, 'Zoom out').tap();
  await expect.poll(async () => (await picture.boundingBox()).width).toBe(390);
  await swipe(page, [
    [
      [195, 400],
      [195, 700],
    ],
  ]);
  await expect(viewer).toBeHidden();
});

test('a PDF opens in a tab, and downloads under its own name', async ({ person }) => {
  const me = await person();
  const post = await me.call(api.createPost, { body: { mediaIds: [(await me.upload('resume.pdf')).id] } });
  await me.page.goto(`/app/posts/${post.id}`);
  const downloading = me.page.waitForEvent('download');
  await button(me.page, 'Download resume.pdf').click();
  expect((await downloading).suggestedFilename()).toBe('resume.pdf');

  const opening = me.page
    .context()
    .waitForEvent('response', (response) => response.request().isNavigationRequest());
  const tab = me.page.context().waitForEvent('page');
  await button(me.page, 'Open resume.pdf').click();
  expect([(await opening).url(), (await opening).status()]).toEqual([post.media[0].url, 200]);
  await (await tab).close();
});
