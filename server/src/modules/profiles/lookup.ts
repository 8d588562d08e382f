import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';

/** Refuses a profile that the actor may not see. `isOwn` goes by account. */
export async function visibleProfile(ctx: Context, actor: Actor, id: string): Promise<{ isOwn: boolean }> {
  const profile = await ctx.db
    .selectFrom('profiles')
    .select('account_id')
    .where('id', '=', id)
    .where(canSeeProfile(actor, 'profiles.id'))
    .executeTakeFirst();
  return { isOwn: found(profile, 'profile').account_id === actor.accountId };
}

/** Makes changes to what a profile holds take turns, until the transaction ends. */
export async function lockProfile(tx: Context, id: string): Promise<void> {
  await tx.db.selectFrom('profiles').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}
