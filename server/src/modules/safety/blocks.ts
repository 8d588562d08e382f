import type { Block, Page, PageQuery } from '@creative-network/contract';
import { canNameProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { found, Refusal } from '../../errors.ts';
import { lockPair } from '../connections/pair.ts';
import { disconnect } from '../connections/service.ts';
import { pageOfCards } from '../profiles/card-page.ts';

function refreshBlocker(tx: Context, { profileId }: Actor): void {
  tx.emit({ type: 'changed', profileId, topics: ['safety', 'connections', 'chat', 'notifications'] });
}

/**
 * Connections with the blocked account's other profiles stay: those profiles can no longer see the blocker,
 * but their vanishing from the blocker's lists would show who shares an account.
 */
export function blockProfile(ctx: Context, actor: Actor, profileId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await lockPair(tx, actor.profileId, profileId);
    const named = await tx.db
      .selectFrom('profiles')
      .select('account_id')
      .where('id', '=', profileId)
      .where(canNameProfile(actor, 'profiles.id'))
      .executeTakeFirst();
    const { account_id: accountId } = found(named, 'profile');
    if (accountId === actor.accountId) throw new Refusal('invalid', 'You cannot block your own profile');

    await tx.db
      .insertInto('blocks')
      .values({
        blocker_id: actor.profileId,
        blocked_id: profileId,
        blocked_account_id: accountId,
        created_at: tx.clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await disconnect(tx, actor.profileId, profileId);
    refreshBlocker(tx, actor);
  });
}

/** Also shows a profile that was hidden by a report. The report itself stays. */
export function unblockProfile(ctx: Context, actor: Actor, profileId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { numDeletedRows } = await tx.db
      .deleteFrom('blocks')
      .where((eb) => eb.and({ blocker_id: actor.profileId, blocked_id: profileId }))
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) return;
    await tx.db
      .deleteFrom('hidden_items')
      .where((eb) => eb.and({ account_id: actor.accountId, target_id: profileId }))
      .execute();
    refreshBlocker(tx, actor);
  });
}

export function listBlocks(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<Block>> {
  const blocks = ctx.db
    .selectFrom('blocks as mine')
    .select(['blocked_id as profile_id', 'created_at as time', 'blocked_id as key'])
    .where('blocker_id', '=', actor.profileId)
    .where(canNameProfile(actor, 'mine.blocked_id'));
  return pageOfCards(ctx, query, blocks, (profile, { time }) => ({ profile, createdAt: time.toISOString() }));
}
