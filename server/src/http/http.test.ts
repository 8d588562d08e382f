import { randomUUID } from 'node:crypto';
import { api } from '@creative-network/contract';
import { expect, test } from 'vitest';
import { Client } from '../../test/client.ts';
import { useServer } from '../../test/harness.ts';
import { DAY } from '../platform/clock.ts';

const server = useServer();

test('a missing or unknown token gets 401', async () => {
  expect(await server.anonymous.attempt(api.getMe)).toMatchObject({
    status: 401,
    body: { code: 'unauthorized' },
  });
  expect((await new Client(server.url, 'made-up').attempt(api.getMe)).status).toBe(401);
});

test("another account's profile in X-Profile-Id gets 403", async () => {
  const [mira, tomas] = [await server.person(), await server.person()];
  const mixedUp = new Client(server.url, mira.token, tomas.id);
  for (const endpoint of [api.listNotifications, api.getMe, api.deleteAccount]) {
    expect(await mixedUp.attempt(endpoint)).toMatchObject({
      status: 403,
      body: { message: 'That profile is not yours' },
    });
  }
});

test('malformed JSON gets 400 and changes nothing', async () => {
  const newcomer = await server.signIn();
  const response = await fetch(`${server.url}/profiles`, {
    method: 'POST',
    headers: { ...newcomer.headers, 'content-type': 'application/json' },
    body: '{"handle": "mira",',
  });
  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({
    code: 'invalid',
    message: expect.stringContaining('not valid JSON'),
  });
  expect(await newcomer.call(api.getMe)).toEqual({ profiles: [] });
});

test('each field at fault gets its own message', async () => {
  const answer = await (
    await server.signIn()
  ).attempt(api.createProfile, { body: { handle: 'no spaces', displayName: ' ' } });
  expect(answer.body.fields).toEqual({
    handle: 'Use only lowercase letters, digits and underscores',
    displayName: 'Name is required',
  });
});

test('an id that is not a UUID answers like a missing one, and a foreign cursor is named', async () => {
  const mira = await server.person();
  expect((await mira.attempt(api.getProfile, { params: { id: 'mira' } })).status).toBe(404);
  expect(
    (await mira.attempt(api.listNotifications, { query: { cursor: 'abc' } })).body.fields,
  ).toHaveProperty('cursor');
});

test('racing repeats of a clientId make one thing, and a changed body names it', async () => {
  const mira = await server.person();
  const body = { clientId: randomUUID(), kind: 'business', handle: 'kiln_works', displayName: 'Kiln Works' };
  const made = await Promise.all([1, 2, 3].map(() => mira.call(api.createProfile, { body })));
  expect(new Set(made.map(({ id }) => id)).size).toBe(1);
  const changed = await mira.attempt(api.createProfile, { body: { ...body, displayName: 'Kiln' } });
  expect(changed).toMatchObject({ status: 409, body: { code: 'already_created', existingId: made[0].id } });
  expect((await mira.call(api.getMe)).profiles).toHaveLength(2);
});

test("GET /me gives each profile's own fields, the personal one first, and nothing of the account", async () => {
  const mira = await server.person({ disciplines: ['film'] });
  const studio = await mira.studio();
  const { profiles } = await studio.call(api.getMe);
  expect(profiles).toMatchObject([
    {
      id: mira.id,
      kind: 'personal',
      disciplines: ['film'],
      bio: null,
      coverUrl: null,
      createdAt: expect.any(String),
    },
    { id: studio.id, kind: 'business' },
  ]);
  expect(JSON.stringify(profiles)).not.toMatch(/account|email/i);
});

test('signing out ends that session at once, and no other', async () => {
  const [phone, laptop] = [await server.signIn('two-devices'), await server.signIn('two-devices')];
  await phone.call(api.signOut);
  expect((await phone.attempt(api.getMe)).status).toBe(401);
  expect((await laptop.attempt(api.getMe)).status).toBe(200);
});

test('OpenAPI lists every endpoint of the contract', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const missing = Object.values(api).filter(
    ({ method, path }) => !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
  );
  expect(missing.map(({ path }) => path)).toEqual([]);
});

test('a session expires after 90 days', async () => {
  const mira = await server.person();
  server.clock.advance(90 * DAY);
  expect((await mira.attempt(api.getMe)).status).toBe(401);
});
