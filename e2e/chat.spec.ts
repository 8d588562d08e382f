import { api } from '@creative-network/contract';
import type { Page } from '@playwright/test';
import { connect } from '../server/test/network.ts';
import { openSocket } from '../server/test/socket.ts';
import { layCable } from './support/cable.ts';
import { expect, inputPath, shown, test } from './support/fixtures.ts';

const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });

async function say(page: Page, text: string) {
  await field(page).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

async function connectedPair(server) {
  const [a, b] = [
    await server.person({ displayName: 'Ada Okafor' }),
    await server.person({ displayName: 'Jun Park' }),
  ];
  await connect(a, b);
  const { id } = await a.call(api.openConversation, { body: { profileId: b.id } });
  const history = async () =>
    (await b.all(api.listMessages, { params: { id } })).map(({ text }) => text).reverse();
  return { a, b, id, history, path: `/inbox/${id}` };
}

test('acceptance check 4: an accepted request connects both, and they can chat', async ({
  person,
  origins,
}) => {
  const b = await person({ displayName: 'Jun Park' }, '/network?tab=requests');
  const a = await person({ displayName: 'Ada Okafor' }, `/profiles/${b.id}`);
  await a.page
    .getByRole('button', { name: /^Connect/ })
    .first()
    .click();
  await b.page.getByRole('button', { name: /^Accept/ }).click();
  await b.page.getByRole('tab', { name: 'Connections' }).click();
  await expect(b.page.getByRole('button', { name: /Ada Okafor/ }).first()).toBeVisible();
  await a.page.goto('/app/network');
  await a.page.getByRole('button', { name: /^Jun Park/ }).click();

  await a.page.getByRole('button', { name: /^Message/ }).click();
  await say(a.page, 'Hello Jun!');
  await b.page.goto('/app/inbox');
  await b.page.getByRole('button', { name: 'Ada Okafor, 1 unread message, Hello Jun!' }).click();
  await say(b.page, 'Hello Ada!');
  await expect(shown(a.page, 'Hello Ada!')).toHaveCount(1);
  await b.page.getByRole('button', { name: 'Back' }).click();
  await expect(b.page.getByRole('button', { name: 'Ada Okafor, You: Hello Ada!' })).toBeVisible();

  const address = 'https://reel.example';
  origins.push(address);
  await a.page.context().route(`${address}/`, (route) => route.fulfill({ body: 'A reel' }));
  await say(a.page, `Have you seen ${address}?`);
  const opening = a.page.context().waitForEvent('page');
  await a.page.getByRole('link', { name: address, exact: true }).click();
  await expect((await opening).getByText('A reel')).toBeVisible();
  await (await opening).close();
  await a.page.getByRole('button', { name: "Jun Park's profile" }).click();
  await expect(a.page.getByRole('tab', { name: 'Portfolio' })).toBeVisible();
});

test('acceptance check 11: a message sent offline fails after 30 seconds, and Retry delivers it once', async ({
  server,
  open,
}) => {
  const { a, b, path, history } = await connectedPair(server);
  const cable = await layCable(server.url);
  const [sender, recipient] = [await open(a, path, cable.options), await open(b, path)];
  await say(sender, 'Before the tunnel');
  await expect(shown(recipient, 'Before the tunnel')).toBeVisible();

  cable.cut();
  await expect(shown(sender, /^Offline/)).toBeVisible();
  await say(sender, 'From the tunnel');
  await expect(shown(sender, 'Sending…')).toBeVisible();
  for (const text of ['Missed 1', 'Missed 2', 'Missed 3']) await say(recipient, text);
  await expect(shown(sender, 'Failed to send')).toBeVisible({ timeout: 45_000 });

  cable.mend();
  await expect(shown(sender, /^Missed \d$/)).toHaveCount(3);
  await sender.goto('/app/inbox');
  await sender.getByRole('button', { name: 'Jun Park, Your message was not sent' }).click();
  await sender.getByRole('button', { name: 'Retry' }).click();
  await expect(shown(recipient, 'From the tunnel')).toHaveCount(1);
  await expect(shown(sender, /Sending…|Failed to send/)).toHaveCount(0);
  await expect(shown(sender, 'From the tunnel')).toHaveCount(1);
  expect(await history()).toEqual([
    'Before the tunnel',
    'Missed 1',
    'Missed 2',
    'Missed 3',
    'From the tunnel',
  ]);
});

test('a message whose acknowledgement is lost shows once, as sent', async ({ server, open }) => {
  const { a, path, history } = await connectedPair(server);
  const page = await open(a, '/menu');
  let hasLostOne = false;
  await page.routeWebSocket(/\/ws$/, (browser) => {
    browser.connectToServer().onMessage((frame) => {
      if (hasLostOne || !String(frame).includes('"message.')) return browser.send(frame);
      hasLostOne = true;
      return browser.close();
    });
  });
  await page.goto(`/app${path}`);
  await say(page, 'Only once');
  await expect.poll(() => hasLostOne).toBe(true);
  await expect(shown(page, /Sending…|Failed to send|^Sent$/)).toHaveCount(0);
  await expect(shown(page, 'Only once')).toHaveCount(1);
  expect(await history()).toEqual(['Only once']);
});

test('Enter sends, but not while it confirms Japanese input; a photo can be sent', async ({
  server,
  open,
}) => {
  const { a, path, history } = await connectedPair(server);
  const page = await open(a, path);
  await field(page).fill('しゃしん');
  await field(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true, bubbles: true });
  await expect(field(page)).toHaveValue('しゃしん');
  await field(page).fill('写真');
  await field(page).press('Enter');
  await expect(field(page)).toHaveValue('');

  await page.getByRole('button', { name: 'Add a photo' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await chooser).setFiles(inputPath('sideways-with-gps.jpg'));
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('button', { name: 'Open the photo from you' })).toBeVisible();
  await expect.poll(history).toEqual(['写真', null]);
});

test('a long history opens at its newest message and pages back to its first', async ({ server, open }) => {
  const { a, b, id, path } = await connectedPair(server);
  const { say: sayAsB, socket } = await openSocket(b);
  for (let count = 1; count <= 100; count += 1) await sayAsB(id, `Note ${count}.`);
  socket.close();

  const page = await open(a, path);
  await expect(shown(page, 'Note 100.')).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -900);
    await expect(shown(page, 'Note 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await say(page, 'Caught up');
  await expect(shown(page, 'Caught up')).toBeInViewport();
});
