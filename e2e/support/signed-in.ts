import { api } from '@creative-network/contract';
import type { Client } from '../../server/test/client.ts';

/** What the app keeps in the browser after a sign-in. */
export async function signedInState(client: Client) {
  const { profiles } = await client.call(api.getMe);
  const identity = { state: { profiles, activeProfileId: client.id || null }, version: 0 };
  const localStorage = [
    { name: 'session-token', value: client.token },
    { name: 'identity', value: JSON.stringify(identity) },
  ];
  return { cookies: [], origins: [{ origin: client.url, localStorage }] };
}
