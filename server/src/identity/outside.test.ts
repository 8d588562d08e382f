import { once } from 'node:events';
import { createServer } from 'node:http';
import { api } from '@creative-network/contract';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { Client } from '../../test/client.ts';
import { useServer } from '../../test/harness.ts';
import { freePort } from '../../test/processes.ts';

const port = await freePort();
const issuer = `http://127.0.0.1:${port}`;
const { publicKey, privateKey } = await generateKeyPair('RS256');
const documents = {
  '/.well-known/openid-configuration': { issuer, jwks_uri: `${issuer}/keys` },
  '/keys': { keys: [{ ...(await exportJWK(publicKey)), kid: 'one' }] },
};
const provider = createServer((request, response) => response.end(JSON.stringify(documents[request.url])));
const server = useServer({ oidc: { issuer: `${issuer}/`, clientIds: ['web', 'phone'] } });
afterAll(() => void provider.close());

const now = Math.floor(Date.now() / 1000);
const usual = {
  iss: issuer,
  aud: 'phone',
  sub: 'mira',
  email: 'same@example.com',
  iat: now,
  exp: now + 3600,
};
const token = (claims = {}, key = privateKey) =>
  new SignJWT({ ...usual, ...claims }).setProtectedHeader({ alg: 'RS256', kid: 'one' }).sign(key);
const signIn = async (idToken: string | Promise<string>) =>
  server.anonymous.attempt(api.signIn, { body: { idToken: await idToken } });

test('starts while the provider is down, says so at sign-in, and recovers', async () => {
  expect(await signIn(token())).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  await once(provider.listen(port, '127.0.0.1'), 'listening');
  expect(await signIn(token())).toMatchObject({ status: 200, body: { isNew: true } });
});

test('names the provider, and serves none of its own', async () => {
  const options = await server.anonymous.call(api.getSignInOptions);
  expect(options).toMatchObject({ issuer, hasPasswords: false, clientIds: { web: 'web', native: 'phone' } });
  expect((await fetch(`${server.url}/oidc/.well-known/openid-configuration`)).status).toBe(404);
});

test('keys accounts by subject, never by email', async () => {
  await new Client(server.url, (await signIn(token({ sub: 'first' }))).body.token).addProfile();
  expect((await signIn(token({ sub: 'first', aud: 'web' }))).body.isNew).toBe(false);
  expect((await signIn(token({ sub: 'second' }))).body.isNew).toBe(true);
});

const BAD_TOKENS = {
  'another audience': () => token({ aud: 'other' }),
  'another issuer': () => token({ iss: 'https://other.example' }),
  'an expired token': () => token({ exp: now - 120 }),
  'no expiry': () => token({ exp: undefined }),
  'a token issued long ago': () => token({ iat: now - 1200 }),
  'no subject': () => token({ sub: undefined }),
  'another key': async () => token({}, (await generateKeyPair('RS256')).privateKey),
  'a shared secret': () => new SignJWT(usual).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
  'no signature': () => new UnsecuredJWT(usual).encode(),
  nonsense: () => 'nonsense',
};

test.each(Object.entries(BAD_TOKENS))('refuses %s', async (_name, make) => {
  expect(await signIn(make())).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});
