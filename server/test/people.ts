import { randomBytes } from 'node:crypto';
import { api } from '@creative-network/contract';
import { Client } from './client.ts';
import { signInBrowser, type SignInAttempt } from './sign-in.ts';

/** What the person of this name types into the built-in provider. */
export const credentialsOf = (name: string) => ({
  email: `${name}@example.test`,
  password: `${name}'s password`,
});

export async function signInWithPassword(
  serverUrl: string,
  attempt: SignInAttempt,
  browser = signInBrowser(serverUrl),
) {
  const body = { idToken: await browser.idToken(attempt) };
  return new Client(serverUrl, (await new Client(serverUrl).call(api.signIn, { body })).token);
}

/** Goes through real registration, and returns a client that acts as a personal profile with `name` as its handle. */
export async function registerPerson(serverUrl: string, name = `p_${randomBytes(6).toString('hex')}`) {
  const session = await signInWithPassword(serverUrl, { ...credentialsOf(name), register: true });
  return session.addProfile({ handle: name });
}
