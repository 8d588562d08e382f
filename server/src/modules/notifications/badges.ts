import type { Badges } from '@creative-network/contract';
import type { SignedIn } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { countUnreadMessages } from '../chat/unread.ts';
import { countUnreadNotifications } from './inbox.ts';

export async function getBadges(ctx: Context, { accountId }: SignedIn): Promise<Badges> {
  const owned = await ctx.db
    .selectFrom('profiles')
    .select('id')
    .where('account_id', '=', accountId)
    .execute();
  const profiles = await Promise.all(
    owned.map(async ({ id: profileId }) => ({
      profileId,
      notifications: await countUnreadNotifications(ctx, { accountId, profileId }),
      messages: await countUnreadMessages(ctx, { accountId, profileId }),
    })),
  );
  return { profiles };
}
