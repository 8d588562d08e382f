import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Actor, SignedIn } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { Refusal } from '../../errors.ts';
import { MINUTE } from '../../platform/clock.ts';
import { hashToken } from './sessions.ts';

interface VerifiedSession extends SignedIn {
  expiresAt: Date;
  /** The personal profile comes first. */
  profileIds: string[];
}

export interface Authenticator {
  session(token: string | undefined): Promise<VerifiedSession>;
  /** Without a `profileId`, the personal profile acts. */
  actor(token: string | undefined, profileId: string | undefined): Promise<Actor>;
  /** Drops what is remembered of one account's sessions, or of all. */
  forget(accountId?: string): void;
}

export function createAuthenticator(ctx: Context): Authenticator {
  // Revocation reaches this cache as an event; the time limit covers a process that died before sending one.
  const remembered = new LRUCache<string, VerifiedSession>({ max: 20_000, ttl: MINUTE });
  let revocations = 0;

  async function load(token: string): Promise<VerifiedSession | undefined> {
    const revocationsBefore = revocations;
    const loaded = await ctx.db
      .selectFrom('sessions')
      .select([
        'id as sessionId',
        'account_id as accountId',
        'expires_at as expiresAt',
        sql<
          string[]
        >`array(select id::text from profiles where account_id = sessions.account_id order by kind desc)`.as(
          'profileIds',
        ),
      ])
      .where('token_hash', '=', hashToken(token))
      .executeTakeFirst();
    // A row read just before a revocation must not be remembered after it.
    if (revocations === revocationsBefore) remembered.set(token, loaded);
    return loaded;
  }

  function live(verified: VerifiedSession | undefined): VerifiedSession {
    if (verified && verified.expiresAt > ctx.clock.now()) return verified;
    throw new Refusal('unauthorized', 'Your session has ended. Sign in again.');
  }

  function required(token: string | undefined): string {
    if (token) return token;
    throw new Refusal('unauthorized', 'Sign in, then send the session token as a bearer token');
  }

  function actorIn(
    { accountId, profileIds }: VerifiedSession,
    wanted: string | undefined,
  ): Actor | undefined {
    const profileId = wanted ? profileIds.find((id) => id === wanted.toLowerCase()) : profileIds[0];
    return profileId ? { accountId, profileId } : undefined;
  }

  return {
    async session(token) {
      return live(remembered.get(required(token)) ?? (await load(required(token))));
    },
    async actor(token, profileId) {
      const known = remembered.get(required(token));
      // The profile may be newer than what is remembered.
      const actor =
        (known && actorIn(live(known), profileId)) ?? actorIn(live(await load(required(token))), profileId);
      if (actor) return actor;
      throw new Refusal('forbidden', profileId ? 'That profile is not yours' : 'Create your profile first');
    },
    forget(accountId) {
      revocations += 1;
      for (const [token, verified] of [...remembered.entries()]) {
        if (accountId === undefined || verified.accountId === accountId) remembered.delete(token);
      }
    },
  };
}
