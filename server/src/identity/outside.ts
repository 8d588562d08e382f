import { createRemoteJWKSet, errors, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Config } from '../config.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../errors.ts';
import { verifyIdToken, type IdentityProvider } from './tokens.ts';

const ANSWER_TIME = 5_000;
const TOKEN_FAULTS = [errors.JWKSNoMatchingKey, errors.JWKSMultipleMatchingKeys, errors.JOSENotSupported];

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const response = await fetch(`${issuer}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(ANSWER_TIME),
  });
  if (!response.ok) throw new Error(`The discovery document answered ${response.status}`);
  const document = z
    .object({
      issuer: z.literal([issuer, `${issuer}/`]),
      jwks_uri: z.url({ protocol: issuer.startsWith('https:') ? /^https$/ : /^https?$/ }),
    })
    .parse(await response.json());
  return createRemoteJWKSet(new URL(document.jwks_uri), {
    timeoutDuration: ANSWER_TIME,
    cooldownDuration: ANSWER_TIME,
  });
}

/** The provider is first contacted at the first sign-in, so the server starts without it. */
export function outsideProvider(ctx: Context, settings: NonNullable<Config['oidc']>): IdentityProvider {
  // Providers differ on the final slash, and operators cannot be expected to know.
  const issuer = settings.issuer.replace(/\/+$/, '');
  const [web = '', native = web] = settings.clientIds;
  let discovered: JWTVerifyGetKey | undefined;

  const keys: JWTVerifyGetKey = async (header, token) => {
    try {
      discovered ??= await discoverKeys(issuer);
      return await discovered(header, token);
    } catch (error) {
      if (TOKEN_FAULTS.some((fault) => error instanceof fault)) throw error;
      ctx.log.error({ err: error, issuer }, 'the identity provider cannot be reached');
      throw new Refusal('unavailable', 'The sign-in provider cannot be reached. Try again in a moment.');
    }
  };

  return {
    issuer,
    clientIds: { web, native },
    async verify(idToken) {
      const expected = { issuer: [issuer, `${issuer}/`], audience: settings.clientIds };
      return { issuer, ...(await verifyIdToken(idToken, keys, expected)) };
    },
  };
}
