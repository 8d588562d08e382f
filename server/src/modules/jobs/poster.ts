import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';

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
