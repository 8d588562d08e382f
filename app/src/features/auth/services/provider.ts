import { APP_SCHEME, SIGN_IN_PATH, type SignInOptions } from '@creative-network/contract';
import { prepareAuthorization, redeem } from './authorization';

/** Opens the provider's page. Resolves with the identity token, or null if there is none yet. */
export async function visitProvider({ issuer, clientIds }: SignInOptions): Promise<string | null> {
  const redirectUri = `${APP_SCHEME}://${SIGN_IN_PATH}`;
  const { request, discovery, attempt } = await prepareAuthorization(issuer, clientIds.native, redirectUri);
  return redeem(await request.promptAsync(discovery), attempt);
}

/** Finishes a sign-in that left the app. On a phone none does: the provider's page opens over it. */
export function returnFromProvider(): Promise<string | null> {
  return Promise.resolve(null);
}
