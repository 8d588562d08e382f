import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { LIMITS, type Session } from '@creative-network/contract';
import type { SignedIn } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { Refusal } from '../../errors.ts';
import { DAY, fromNow } from '../../platform/clock.ts';

const SESSION_LIFETIME = 90 * DAY;

/** Who a checked identity token says the person is. */
export interface Identity {
  issuer: string;
  subject: string;
  email: string | null;
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Accounts deleted before this moment can no longer be restored. */
export function graceCutoff(ctx: Context): Date {
  return fromNow(ctx.clock, -LIMITS.deletionGraceDays * DAY);
}

export function startSession(ctx: Context, identity: Identity): Promise<Session> {
  return inTransaction(ctx, async (tx) => {
    const now = tx.clock.now();
    const key = { issuer: identity.issuer, provider_subject: identity.subject };

    // Past its grace, an account that awaits the purge gives up its identity, and the person starts afresh.
    await tx.db
      .updateTable('accounts')
      .set({ issuer: 'deleted', provider_subject: randomUUID() })
      .where((eb) => eb.and(key))
      .where('deleted_at', '<=', graceCutoff(tx))
      .execute();

    const account = await tx.db
      .insertInto('accounts')
      .values({ id: randomUUID(), ...key, email: identity.email, created_at: now })
      .onConflict((conflict) =>
        conflict.columns(['issuer', 'provider_subject']).doUpdateSet({ email: identity.email }),
      )
      .returning(['id', 'deleted_at', 'suspended_at'])
      .executeTakeFirstOrThrow();
    if (account.suspended_at) throw new Refusal('forbidden', 'This account is suspended');

    const restored = account.deleted_at !== null;
    if (restored) {
      await tx.db.updateTable('accounts').set({ deleted_at: null }).where('id', '=', account.id).execute();
      await tx.db
        .updateTable('profiles')
        .set({ hidden_at: null })
        .where('account_id', '=', account.id)
        .execute();
    }

    const token = randomBytes(32).toString('base64url');
    await tx.db
      .insertInto('sessions')
      .values({
        id: randomUUID(),
        account_id: account.id,
        token_hash: hashToken(token),
        created_at: now,
        expires_at: fromNow(tx.clock, SESSION_LIFETIME),
      })
      .execute();
    const profile = await tx.db
      .selectFrom('profiles')
      .select('id')
      .where('account_id', '=', account.id)
      .executeTakeFirst();
    return { token, isNew: !profile, restored, accountKey: hashToken(account.id).toString('base64url') };
  });
}

export async function endSession(ctx: Context, { accountId, sessionId }: SignedIn): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  ctx.emit({ type: 'sessionsRevoked', accountId });
}

export async function endAllSessions(ctx: Context, accountId: string): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('account_id', '=', accountId).execute();
  ctx.emit({ type: 'sessionsRevoked', accountId });
}
