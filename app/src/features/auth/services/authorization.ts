import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  Prompt,
  type AuthSessionResult,
  type DiscoveryDocument,
} from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { jwtDecode } from 'jwt-decode';

/** All that is needed to finish a sign-in, as plain data, since a browser leaves the page in between. */
export interface Attempt {
  clientId: string;
  redirectUri: string;
  state: string;
  nonce: string;
  codeVerifier: string;
  tokenEndpoint: DiscoveryDocument['tokenEndpoint'];
}

interface Authorization {
  request: AuthRequest;
  discovery: DiscoveryDocument;
  url: string;
  attempt: Attempt;
}

export async function prepareAuthorization(
  issuer: string,
  clientId: string,
  redirectUri: string,
): Promise<Authorization> {
  const discovery = await fetchDiscoveryAsync(issuer).catch(() => {
    throw new Error("Can't reach the sign-in page. Check your connection.");
  });
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    // Otherwise the provider remembers the last person, and signing out would not let another one in.
    prompt: Prompt.Login,
    extraParams: { nonce },
  });
  const url = await request.makeAuthUrlAsync(discovery);
  const { state, codeVerifier = '' } = request;
  const { tokenEndpoint } = discovery;
  return {
    request,
    discovery,
    url,
    attempt: { clientId, redirectUri, state, nonce, codeVerifier, tokenEndpoint },
  };
}

/** The identity token for the provider's answer, or null if the person backed out. */
export async function redeem(result: AuthSessionResult, attempt: Attempt): Promise<string | null> {
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Sign-in failed. ${result.error?.message ?? ''}`);
  }
  if (result.type !== 'success') return null;

  const { clientId, redirectUri, codeVerifier } = attempt;
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: result.params.code ?? '', extraParams: { code_verifier: codeVerifier } },
    attempt,
  );
  // The server checks the signature. Only the app knows which nonce it sent.
  if (!idToken || jwtDecode<{ nonce?: string }>(idToken).nonce !== attempt.nonce) {
    throw new Error("Sign-in failed. The provider's answer was not for this request.");
  }
  return idToken;
}
