import { requiredText, type SignInOptions } from '@creative-network/contract';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { Refusal } from '../errors.ts';
import type { Identity } from '../modules/accounts/sessions.ts';

export interface IdentityProvider extends Pick<SignInOptions, 'issuer' | 'clientIds'> {
  verify(idToken: string): Promise<Identity>;
}

/** However long its issuer lets it live, an identity token starts sessions only for this long. */
export const TOKEN_AGE_SECONDS = 600;
const CLOCK_SKEW_SECONDS = 30;

const claims = z.object({
  sub: requiredText('Subject', 255),
  email: requiredText('Email', 320).nullable().catch(null),
  iat: z.number().optional(),
});

export function badToken(): Refusal {
  return new Refusal('unauthorized', 'This sign-in is not valid, or has run out. Sign in again.');
}

/** Checks signature, issuer, audience and age. Tokens are dated by their issuer, so this uses the real time. */
export async function verifyIdToken(
  idToken: string,
  keys: JWTVerifyGetKey,
  expected: { issuer: string | string[]; audience: string[] },
): Promise<Omit<Identity, 'issuer'>> {
  const { payload } = await jwtVerify(idToken, keys, {
    ...expected,
    requiredClaims: ['exp'],
    clockTolerance: CLOCK_SKEW_SECONDS,
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? badToken() : error;
  });
  const { data } = claims.safeParse(payload);
  const oldest = Date.now() / 1000 - TOKEN_AGE_SECONDS;
  if (!data || data.sub !== payload.sub || (data.iat ?? oldest) < oldest) throw badToken();
  return { subject: data.sub, email: data.email };
}
