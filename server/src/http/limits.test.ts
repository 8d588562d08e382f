import { once } from 'node:events';
import { request } from 'node:http';
import { api } from '@creative-network/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '../../test/harness.ts';
import { credentialsOf, signInWithPassword } from '../../test/people.ts';
import { signInBrowser } from '../../test/sign-in.ts';
import { openSocket } from '../../test/socket.ts';
import { createLog } from '../platform/log.ts';
import { SOCKET_LIMITS } from '../socket/limits.ts';
import { HTTP_LIMITS, isNestedTooDeeply } from './limits.ts';

const logLines: string[] = [];
const server = useServer({
  rateLimits: true,
  log: createLog('debug', { write: (line) => logLines.push(line) }),
});

test('a body that says it is too large is refused before it is sent', async () => {
  const { headers } = await server.person();
  const sending = request(`${server.url}/posts`, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json', 'content-length': HTTP_LIMITS.bodyBytes + 1 },
  });
  sending.flushHeaders();
  const [response] = await once(sending, 'response');
  sending.destroy();
  expect(response.statusCode).toBe(413);
});

test('nesting is limited, and brackets in text do not count', async () => {
  const depthOf = (value) =>
    value && typeof value === 'object' ? 1 + Math.max(0, ...Object.values(value).map(depthOf)) : 0;
  const nest = (value, depth) => (depth === 0 ? value : [nest(value, depth - 1)]);
  const brackets = fc.string({ unit: fc.constantFrom(...'[]{}"\\') });
  fc.assert(
    fc.property(fc.jsonValue({ stringUnit: brackets }), fc.nat(20), (inner, depth) => {
      const value = nest(inner, depth);
      return isNestedTooDeeply(JSON.stringify(value)) === depthOf(value) > HTTP_LIMITS.nesting;
    }),
    { seed: 1 },
  );
  const refused = await (await server.person()).attempt(api.createPost, { body: { text: nest('', 20) } });
  expect(refused).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('an account past its rate gets 429 with Retry-After, and can still read; others are not affected', async () => {
  const session = await server.signIn();
  const write = (client) => client.attempt(api.reportTimeZone, { body: {} });
  for (let count = 0; count < HTTP_LIMITS.accountWritesPerMinute; count++)
    expect((await write(session)).status).toBe(400);

  const refused = await write(session);
  expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await session.attempt(api.getMe)).status).toBe(200);
  expect((await write(await server.signIn())).status).toBe(400);
});

test('sockets and frames are limited for each account', async () => {
  const person = await server.person();
  const sockets = [];
  while (sockets.length < SOCKET_LIMITS.socketsPerAccount) sockets.push(await openSocket(person));
  await expect(openSocket(person)).rejects.toThrow('4429');

  for (let count = 0; count < SOCKET_LIMITS.framesPerMinute; count++) sockets[0].send({ type: 'ping' });
  expect(await sockets[0].next('error')).toMatchObject({ code: 'rate_limited' });
  for (const { socket } of sockets) socket.close();
});

test('behind a proxy, the client is the address that the proxy added, not one that the client wrote', async () => {
  const response = await fetch(`${server.url}/health`, {
    headers: { 'x-forwarded-for': '192.0.2.1, 203.0.113.9' },
  });
  await expect
    .poll(() =>
      logLines
        .map((line) => JSON.parse(line))
        .find(({ reqId }) => reqId === response.headers.get('x-request-id')),
    )
    .toMatchObject({ ip: '203.0.113.9', route: '/health', status: 200 });
});

test.each(['/health', '/nowhere', '/%', '/oidc/.well-known/openid-configuration'])(
  '%s has security headers',
  async (address) => {
    const { headers } = await fetch(server.url + address);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  },
);

test('no password, code, token or signature reaches the log', async () => {
  const credentials = credentialsOf('logged');
  const { code, exchange } = await signInBrowser(server.url).submit({ ...credentials, register: true });
  const { id_token: idToken } = await (await exchange(code)).json();
  await server.anonymous.call(api.signIn, { body: { idToken } });
  const person = await (await signInWithPassword(server.url, credentials)).addProfile();
  const { url } = await person.upload('resume.pdf');
  await fetch(url);
  await fetch(`${server.url}/nowhere?token=${person.token}`);
  server.ctx.log.error({ err: Object.assign(new Error('failed'), { detail: person.token }) });

  const log = logLines.join('');
  expect(log).toContain('/files/:id');
  const signature = new URL(url).searchParams.get('signature');
  expect(signature).toBeTruthy();
  for (const secret of [credentials.password, credentials.email, code, idToken, person.token, signature]) {
    expect(log).not.toContain(secret);
  }
});
