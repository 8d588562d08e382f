import type { Me } from '@creative-network/contract';
import type { SignedIn } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { lastingUrl } from '../media/view.ts';
import { cardRow, toCard } from '../profiles/card.ts';
import { endAllSessions } from './sessions.ts';

export async function getMe(ctx: Context, { accountId }: SignedIn): Promise<Me> {
  const rows = await ctx.db
    .selectFrom('profiles')
    .select([cardRow('profiles').as('card'), 'bio', 'disciplines', 'cover_media_id', 'created_at'])
    .where('account_id', '=', accountId)
    .orderBy('kind', 'desc')
    .orderBy('created_at')
    .orderBy('handle')
    .execute();
  return {
    profiles: rows.map((row) => ({
      ...toCard(ctx, row.card),
      bio: row.bio,
      disciplines: row.disciplines,
      coverUrl: lastingUrl(ctx, row.cover_media_id),
      createdAt: row.created_at.toISOString(),
    })),
  };
}

export async function setTimeZone(ctx: Context, { accountId }: SignedIn, timeZone: string): Promise<void> {
  await ctx.db.updateTable('accounts').set({ time_zone: timeZone }).where('id', '=', accountId).execute();
}

/** Signs the account out everywhere and hides it from everyone. */
export function closeAccount(
  ctx: Context,
  accountId: string,
  reason: 'deleted_at' | 'suspended_at',
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const now = tx.clock.now();
    await tx.db.updateTable('accounts').set(reason, now).where('id', '=', accountId).execute();
    await tx.db.updateTable('profiles').set({ hidden_at: now }).where('account_id', '=', accountId).execute();
    await endAllSessions(tx, accountId);
  });
}
