import { createHash, randomBytes } from 'node:crypto';
import { APP_SCHEME, SIGN_IN_PATH, type api, type Reply } from '@creative-network/contract';

export interface SignInAttempt {
  email: string;
  password: string;
  register?: boolean;
  newPassword?: string;
}

/** Goes through the built-in provider as the phone app and its browser do. `reach` may send a request elsewhere. */
export function signInBrowser(serverUrl: string, reach = (url: string) => url) {
  const cookies = new Map<string, string>();

  async function visit(url: string, form?: Record<string, string>) {
    const response = await fetch(reach(new URL(url, serverUrl).href), {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    });
    for (const line of response.headers.getSetCookie())
      cookies.set(line.replace(/=.*/, ''), line.replace(/;.*/, ''));
    return response;
  }

  async function begin(changes: Record<string, string> = {}) {
    const { issuer, clientIds } = (await (await visit('/auth/options')).json()) as Reply<
      typeof api.getSignInOptions
    >;
    const discovery = (await (await visit(`${issuer}/.well-known/openid-configuration`)).json()) as Record<
      'authorization_endpoint' | 'token_endpoint',
      string
    >;
    const verifier = randomBytes(32).toString('base64url');
    const client = { client_id: clientIds.native, redirect_uri: `${APP_SCHEME}://${SIGN_IN_PATH}` };
    const query = new URLSearchParams({
      ...client,
      response_type: 'code',
      scope: 'openid email profile',
      nonce: 'nonce',
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      code_challenge_method: 'S256',
      ...changes,
    });
    const response = await visit(`${discovery.authorization_endpoint}?${query}`);
    const exchange = (code: string, codeVerifier = verifier) =>
      visit(discovery.token_endpoint, {
        ...client,
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
      });
    return { response, formUrl: response.headers.get('location'), exchange };
  }

  /** Sends the form. `code` is there if it was accepted. */
  async function submit({ register, ...form }: SignInAttempt) {
    const { formUrl, exchange } = await begin();
    const purpose = register ? '?register' : form.newPassword ? '?change-password' : '';
    const response = await visit(formUrl + purpose, form);
    const back = response.status === 303 && (await visit(String(response.headers.get('location'))));
    const code = back ? new URL(String(back.headers.get('location'))).searchParams.get('code') : null;
    return {
      status: response.status,
      headers: response.headers,
      page: await response.text(),
      code,
      exchange,
    };
  }

  async function idToken(attempt: SignInAttempt): Promise<string> {
    const { status, code, exchange } = await submit(attempt);
    if (!code) throw new Error(`The sign-in form answered ${status}`);
    return ((await (await exchange(code)).json()) as { id_token: string }).id_token;
  }

  return { visit, begin, submit, idToken };
}
