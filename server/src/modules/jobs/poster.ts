import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';

export interface Poster extends Actor {
  /** What a search can find their jobs by. */
  names: string;
  timeZone: string;
}

export async function posterOf(ctx: Context, actor: Actor): Promise<Poster> {
  const row = await ctx.db
    .selectFrom('profiles')
    .innerJoin('accounts', 'accounts.id', 'profiles.account_id')
    .select(['display_name', 'handle', 'time_zone'])
    .where('profiles.id', '=', actor.profileId)
    .executeTakeFirstOrThrow();
  return { ...actor, names: `${row.display_name} ${row.handle}`, timeZone: row.time_zone };
}

export async function requireProfile(ctx: Context, actor: Actor, profileId: string): Promise<void> {
  const profile = await ctx.db
    .selectFrom('profiles')
    .select('id')
    .where('id', '=', profileId)
    .where(canSeeProfile(actor, 'profiles.id'))
    .executeTakeFirst();
  found(profile, 'profile');
}
