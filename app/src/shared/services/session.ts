import { api, type Session } from '@creative-network/contract';
import { keepToken, readToken } from '../device/tokenStore';
import { accountStoresRestored, wipeAccountStores } from './accountStore';
import { call } from './apiClient';
import { restoreOfflineCache } from './offlineCache';
import { queryClient } from './queryCache';
import { dropSession, setProfiles, useIdentity, useSessionToken } from './sessionState';

/** Reads all that the device holds. It needs no network, so the app opens offline. */
export async function restoreSession(): Promise<void> {
  // A token that cannot be decrypted, as after restoring a phone from a backup, means signing in again.
  const readable = readToken().catch(() => null);
  const [token] = await Promise.all([
    readable,
    Promise.allSettled([accountStoresRestored(), restoreOfflineCache()]),
  ]);
  useSessionToken.setState({ token });
}

async function wipeDevice(): Promise<void> {
  queryClient.clear();
  await wipeAccountStores();
}

export async function signIn(idToken: string): Promise<Session> {
  const session = await call(api.signIn, { body: { idToken } });
  const { profiles } = await call(api.getMe, {}, { token: session.token });
  const last = useIdentity.getState();
  const isSameAccount = session.isNew
    ? session.accountKey === last.accountKey
    : profiles[0]?.id === last.profiles[0]?.id;
  if (!isSameAccount) await wipeDevice();
  useIdentity.setState({ accountKey: session.accountKey });
  setProfiles(profiles);
  await keepToken(session.token);
  useSessionToken.setState({ token: session.token });
  return session;
}

/** Leaves nothing of the account on this device. */
export async function forgetAccount(): Promise<void> {
  dropSession();
  await wipeDevice();
}

export async function signOut(): Promise<void> {
  // Signing out must work offline too. A token that the server was not told about expires by itself.
  const revoked = call(api.signOut).catch(() => undefined);
  await forgetAccount();
  await revoked;
}
