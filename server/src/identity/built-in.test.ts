import { api } from '@creative-network/contract';
import { decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';
import { Client } from '../../test/client.ts';
import { useServer } from '../../test/harness.ts';
import { signInBrowser, type SignInAttempt } from '../../test/sign-in.ts';
import { MINUTE } from '../platform/clock.ts';
import { countAttempt } from './attempts.ts';
import { resetPassword } from './credentials.ts';

const server = useServer();
const password = 'correct hörse';

async function signIn(attempt: SignInAttempt, browser = signInBrowser(server.url)) {
  const idToken = await browser.idToken(attempt);
  const session = await server.anonymous.call(api.signIn, { body: { idToken } });
  return { ...session, idToken, client: new Client(server.url, session.token) };
}

describe('the built-in provider', () => {
  test('registers a person, then knows them however they type their email', async () => {
    const first = await signIn({ email: 'mira@example.com', password, register: true });
    expect(first.isNew).toBe(true);
    const profile = await first.client.addProfile();

    const again = await signIn({ email: ' Mira@Example.COM ', password: password.normalize('NFD') });
    expect(again.isNew).toBe(false);
    expect((await again.client.call(api.getMe)).profiles.map(({ id }) => id)).toEqual([profile.id]);
    const { iat, exp, nonce } = decodeJwt(again.idToken);
    expect([exp - iat, nonce]).toEqual([300, 'nonce']);
  });

  test('lets another person sign in on the same browser', async () => {
    const browser = signInBrowser(server.url);
    const first = await signIn({ email: 'one@example.com', password, register: true }, browser);
    const second = await signIn({ email: 'two@example.com', password, register: true }, browser);
    expect(decodeJwt(second.idToken).sub).not.toBe(decodeJwt(first.idToken).sub);
  });

  test('says what is wrong with a form, and keeps the email as text', async () => {
    const { submit } = signInBrowser(server.url);
    await submit({ email: 'taken@example.com', password, register: true });
    const cases: [SignInAttempt, number, string][] = [
      [
        { email: 'taken@example.com', password: 'another one', register: true },
        409,
        'already has an account',
      ],
      [{ email: 'taken@example.com', password: 'another one' }, 400, 'do not match'],
      [{ email: 'unknown@example.com', password }, 400, 'do not match'],
      [{ email: 'new@example.com', password: 'short', register: true }, 400, 'at least 8 characters'],
      [{ email: '"><b>', password }, 400, 'value="&#34;&#62;&#60;b&#62;"'],
      [{ email: 'a\0@example.com', password }, 400, 'cannot be saved'],
    ];
    for (const [attempt, status, words] of cases) {
      expect(await submit(attempt)).toMatchObject({
        status,
        code: null,
        page: expect.stringContaining(words),
      });
    }
  });

  test('gives a token for a code once, and only with its verifier', async () => {
    const { submit } = signInBrowser(server.url);
    const { code, exchange } = await submit({ email: 'once@example.com', password, register: true });
    expect((await exchange(code, 'x'.repeat(43))).status).toBe(400);
    const racing = await Promise.all([exchange(code), exchange(code)]);
    expect(racing.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('sends nobody to an address that is not the app, and explains a stale form', async () => {
    const browser = signInBrowser(server.url);
    const { response } = await browser.begin({ redirect_uri: 'https://elsewhere.example/sign-in' });
    expect([response.status, response.headers.get('location')]).toEqual([400, null]);
    const stale = await browser.visit('/oidc/form/gone');
    expect([stale.status, await stale.text()]).toEqual([
      400,
      expect.stringContaining('Start signing in again'),
    ]);
  });

  test('limits guesses for a quarter of an hour', async () => {
    const email = 'guessed@example.com';
    const { submit } = signInBrowser(server.url);
    await submit({ email, password, register: true });
    for (let guess = 1; guess < 10; guess++) await countAttempt(server.ctx, { email, address: '127.0.0.1' });

    const refused = await submit({ email, password });
    expect([refused.status, refused.code]).toEqual([429, null]);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);
    server.clock.advance(15 * MINUTE);
    expect((await submit({ email, password })).status).toBe(303);
  });

  test('a changed password keeps the account, and ends all that the old one had won', async () => {
    const email = 'changing@example.com';
    const newPassword = 'a better password';
    const { submit } = signInBrowser(server.url);
    const before = await signIn({ email, password, register: true });
    const profile = await before.client.addProfile();
    const unspent = await submit({ email, password });

    expect((await submit({ email, password: 'a wrong guess', newPassword })).page).toContain('do not match');
    expect((await submit({ email, password, newPassword: 'short' })).page).toContain('Use at least 8');
    expect((await before.client.attempt(api.getMe)).status).toBe(200);

    const after = await signIn({ email, password, newPassword });
    expect((await after.client.call(api.getMe)).profiles.map(({ id }) => id)).toEqual([profile.id]);
    expect((await before.client.attempt(api.getMe)).status).toBe(401);
    expect((await server.anonymous.attempt(api.signIn, { body: { idToken: before.idToken } })).status).toBe(
      401,
    );
    expect((await unspent.exchange(unspent.code)).status).toBe(400);
    expect((await submit({ email, password })).status).toBe(400);
    expect((await signIn({ email, password: newPassword })).isNew).toBe(false);
  });

  test("the operator's reset replaces the password and ends sessions", async () => {
    const email = 'forgot@example.com';
    const { client, idToken } = await signIn({ email, password, register: true });
    const fresh = await resetPassword(server.ctx, 'Forgot@example.com');
    expect((await server.anonymous.attempt(api.signIn, { body: { idToken } })).status).toBe(401);
    expect((await client.attempt(api.getMe)).status).toBe(401);
    expect((await signInBrowser(server.url).submit({ email, password })).status).toBe(400);
    expect((await signIn({ email, password: fresh })).token).toBeTruthy();
    await expect(resetPassword(server.ctx, 'nobody@example.com')).rejects.toThrow('Nobody signs in');
  });

  test('a purge takes the credentials, and the last token with them', async () => {
    const email = 'leaving@example.com';
    const { idToken } = await signIn({ email, password, register: true });
    await server.ctx.db.deleteFrom('accounts').where('email', '=', email).execute();
    expect(
      await server.ctx.db.selectFrom('credentials').selectAll().where('email', '=', email).execute(),
    ).toEqual([]);
    expect((await server.anonymous.attempt(api.signIn, { body: { idToken } })).status).toBe(401);
  });

  test('has no sample accounts outside the demo', async () => {
    expect((await server.anonymous.call(api.getSignInOptions)).sampleAccounts).toEqual([]);
    const { status } = await server.anonymous.attempt(api.signIn, { body: { idToken: 'sample:june_park' } });
    expect(status).toBe(401);
  });
});
