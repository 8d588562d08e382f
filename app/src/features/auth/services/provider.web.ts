import { SIGN_IN_PATH, type SignInOptions } from '@creative-network/contract';
import { AuthRequest } from 'expo-auth-session';
import { WEB_ROOT } from '@/shared/routes';
import { prepareAuthorization, redeem, type Attempt } from './authorization';

const ATTEMPT_KEY = 'sign-in-attempt';
const redirectUri = `${window.location.origin}/${WEB_ROOT}/${SIGN_IN_PATH}`;
// Read before the navigator rewrites the address.
const openedAt = window.location.href;

/** Leaves in the same window, because browsers block or lose pop-ups. */
export async function visitProvider({ issuer, clientIds }: SignInOptions): Promise<string | null> {
  if (!window.isSecureContext) throw new Error('Signing in from a browser needs an https address.');
  const { url, attempt } = await prepareAuthorization(issuer, clientIds.web, redirectUri);
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  window.location.assign(url);
  return null;
}

export async function returnFromProvider(): Promise<string | null> {
  const kept = sessionStorage.getItem(ATTEMPT_KEY);
  if (!kept || !openedAt.startsWith(redirectUri)) return null;
  sessionStorage.removeItem(ATTEMPT_KEY);
  const attempt = JSON.parse(kept) as Attempt;
  return redeem(new AuthRequest(attempt).parseReturnUrl(openedAt), attempt);
}
