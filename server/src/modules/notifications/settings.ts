import { NOTIFICATION_CATEGORIES, type NotificationSettings } from '@creative-network/contract';
import { sql } from 'kysely';
import type { SignedIn } from '../../actor.ts';
import type { Context } from '../../context.ts';

export async function getSettings(ctx: Context, { accountId }: SignedIn): Promise<NotificationSettings> {
  const { muted_notifications: muted } = await ctx.db
    .selectFrom('accounts')
    .select('muted_notifications')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return Object.fromEntries(
    NOTIFICATION_CATEGORIES.map((category) => [category, !muted.includes(category)]),
  ) as NotificationSettings;
}

export async function updateSettings(
  ctx: Context,
  signedIn: SignedIn,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const turned = (on: boolean): string[] =>
    NOTIFICATION_CATEGORIES.filter((category) => changes[category] === on);
  await ctx.db
    .updateTable('accounts')
    .set({
      muted_notifications: sql`array(select unnest(muted_notifications || ${turned(false)}::text[]) except select unnest(${turned(true)}::text[]))`,
    })
    .where('id', '=', signedIn.accountId)
    .execute();
  return getSettings(ctx, signedIn);
}

/** A token belongs to whoever signed in on the device last, and goes when that session ends. */
export async function registerDevice(
  ctx: Context,
  { accountId, sessionId }: SignedIn,
  device: { token: string; platform: string },
): Promise<void> {
  const holder = {
    account_id: accountId,
    session_id: sessionId,
    platform: device.platform,
    updated_at: ctx.clock.now(),
  };
  await ctx.db
    .insertInto('device_tokens')
    .values({ token: device.token, ...holder })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(holder))
    .execute();
}
