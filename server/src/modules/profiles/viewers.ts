import { VIEWER_DAYS, type Page, type PageQuery, type ProfileView } from '@creative-network/contract';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';
import { byTime, toPage } from '../../paging.ts';
import { calendarIn, DAY, fromNow } from '../../platform/clock.ts';
import type { Task } from '../../tasks/task.ts';
import { cardOf, toCard } from './card.ts';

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

export async function listViews(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<ProfileView>> {
  const keyset = byTime(query, 'viewed_at', 'visit.id');
  const rows = await ctx.db
    .selectFrom('profile_views as visit')
    .select(['id', 'viewer_id', 'viewed_at', cardOf('visit.viewer_id').as('card')])
    .where('viewed_id', '=', actor.profileId)
    .where('viewed_at', '>', fromNow(ctx.clock, -VIEWER_DAYS * DAY))
    .where(canSeeProfile(actor, 'visit.viewer_id'))
    .where(keyset.after)
    .orderBy(keyset.order)
    .limit(keyset.limit)
    .execute();
  return toPage(
    rows,
    query.limit,
    (row) => [row.viewed_at, row.id],
    (row) => ({
      id: row.id,
      viewedId: actor.profileId,
      viewerId: row.viewer_id,
      viewer: toCard(ctx, row.card),
      viewedAt: row.viewed_at.toISOString(),
    }),
  );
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
