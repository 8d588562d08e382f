import { VIEWER_DAYS, type Page, type PageQuery, type ProfileView } from '@creative-network/contract';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';
import { calendarIn, DAY, fromNow } from '../../platform/clock.ts';
import type { Task } from '../../tasks/task.ts';
import { pageOfCards } from './card-page.ts';

export async function recordView(ctx: Context, actor: Actor, profileId: string): Promise<void> {
  const viewed = await ctx.db
    .selectFrom('profiles')
    .innerJoin('accounts', 'accounts.id', 'profiles.account_id')
    .select(['account_id', 'time_zone'])
    .where('profiles.id', '=', profileId)
    .where(canSeeProfile(actor, 'profiles.id'))
    .executeTakeFirst();
  const { account_id: accountId, time_zone: timeZone } = found(viewed, 'profile');
  if (accountId === actor.accountId) return;

  const now = ctx.clock.now();
  // Node checked the zone's name, and may know names that the database does not.
  const day = calendarIn(timeZone).format(now);
  await ctx.db
    .insertInto('profile_views')
    .values({ viewed_id: profileId, viewer_id: actor.profileId, day, viewed_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listViews(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<ProfileView>> {
  const views = ctx.db
    .selectFrom('profile_views as visit')
    .select(['viewer_id as profile_id', 'viewed_at as time', 'id as key'])
    .where('viewed_id', '=', actor.profileId)
    .where('viewed_at', '>', fromNow(ctx.clock, -VIEWER_DAYS * DAY))
    .where(canSeeProfile(actor, 'visit.viewer_id'));
  return pageOfCards(ctx, query, views, (viewer, { key, time }) => ({
    id: key,
    viewedId: actor.profileId,
    viewerId: viewer.id,
    viewer,
    viewedAt: time.toISOString(),
  }));
}

export const dropOldViews: Task = {
  name: 'drop-old-views',
  everySeconds: 86_400,
  async run(ctx) {
    await ctx.db
      .deleteFrom('profile_views')
      .where('viewed_at', '<=', fromNow(ctx.clock, -VIEWER_DAYS * DAY))
      .execute();
  },
};
