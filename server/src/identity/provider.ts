import { APP_SCHEME, SIGN_IN_PATH } from '@creative-network/contract';
import { createLocalJWKSet, exportJWK, generateKeyPair, type JWK } from 'jose';
import Provider, { type ClientMetadata } from 'oidc-provider';
import type { Context } from '../context.ts';
import { loadSecret } from '../modules/accounts/secrets.ts';
import { BUILT_IN_ISSUER, emailOf } from './credentials.ts';
import { PAGE_HEADERS, problemPage } from './pages.ts';
import { databaseAdapter } from './state.ts';
import { badToken, TOKEN_AGE_SECONDS, verifyIdToken, type IdentityProvider } from './tokens.ts';

export const PROVIDER_PATH = '/oidc';
export const FORM_PATH = `${PROVIDER_PATH}/form`;

const ALGORITHM = 'ES256';
const CLIENT_IDS = { web: 'creative-network-web', native: 'creative-network-native' };
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];
const FORM_SECONDS = 3_600;

interface BuiltInProvider extends IdentityProvider {
  engine: Provider;
}

function clients(publicUrl: string): ClientMetadata[] {
  const { protocol, hostname } = new URL(publicUrl);
  // On a developer's machine the web app may be on any loopback name and port, which only native clients are allowed.
  const web: Partial<ClientMetadata> =
    protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname)
      ? {
          application_type: 'native',
          redirect_uris: LOOPBACK_HOSTS.map((host) => `http://${host}/app/${SIGN_IN_PATH}`),
        }
      : { redirect_uris: [`${publicUrl}/app/${SIGN_IN_PATH}`] };
  return [
    { ...web, client_id: CLIENT_IDS.web },
    {
      client_id: CLIENT_IDS.native,
      application_type: 'native',
      redirect_uris: [`${APP_SCHEME}://${SIGN_IN_PATH}`],
    },
  ];
}

async function newSigningKey(): Promise<string> {
  const { privateKey } = await generateKeyPair(ALGORITHM, { extractable: true });
  return JSON.stringify({ ...(await exportJWK(privateKey)), kid: 'sign-in-1', alg: ALGORITHM, use: 'sig' });
}

export async function builtInProvider(ctx: Context): Promise<BuiltInProvider> {
  const issuer = ctx.config.publicUrl + PROVIDER_PATH;
  const signingKey = JSON.parse(await loadSecret(ctx.db, 'sign-in-key', newSigningKey)) as JWK;
  const { d: _private, ...publicKey } = signingKey;
  const keys = createLocalJWKSet({ keys: [publicKey] });
  const off = { enabled: false };

  const engine = new Provider(issuer, {
    adapter: (model) => databaseAdapter(ctx, model),
    jwks: { keys: [signingKey] },
    cookies: { keys: [await loadSecret(ctx.db, 'sign-in-cookies')] },
    clients: clients(ctx.config.publicUrl),
    clientDefaults: { token_endpoint_auth_method: 'none', id_token_signed_response_alg: ALGORITHM },
    // A code is worth nothing without its PKCE verifier, wherever the call comes from.
    clientBasedCORS: () => true,
    responseTypes: ['code'],
    scopes: ['openid'],
    claims: { openid: ['sub'], email: ['email'] },
    conformIdTokenClaims: false,
    expiresWithSession: () => false,
    features: {
      devInteractions: off,
      rpInitiatedLogout: off,
      pushedAuthorizationRequests: off,
      resourceIndicators: off,
    },
    ttl: {
      Interaction: FORM_SECONDS,
      Session: TOKEN_AGE_SECONDS,
      Grant: TOKEN_AGE_SECONDS,
      AccessToken: TOKEN_AGE_SECONDS,
      IdToken: TOKEN_AGE_SECONDS / 2,
    },
    interactions: { url: (_request, { uid }) => `${FORM_PATH}/${uid}` },
    async findAccount(_request, sub) {
      const email = await emailOf(ctx, sub);
      return email ? { accountId: sub, claims: () => ({ sub, email }) } : undefined;
    },
    renderError(request, { error, error_description: description }) {
      request.set(PAGE_HEADERS);
      request.body = problemPage(description ?? error);
    },
  });
  engine.proxy = true;
  engine.on('server_error', (_request, error) => ctx.log.error({ err: error }, 'sign-in failed'));

  return {
    engine,
    issuer,
    clientIds: CLIENT_IDS,
    async verify(idToken) {
      const { subject } = await verifyIdToken(idToken, keys, { issuer, audience: Object.values(CLIENT_IDS) });
      const email = await emailOf(ctx, subject);
      if (!email) throw badToken();
      return { issuer: BUILT_IN_ISSUER, subject, email };
    },
  };
}
