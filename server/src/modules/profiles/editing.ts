import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { searchVector } from '../../platform/text-search.ts';
import { sql } from 'kysely';
import { lockProfile } from './lookup.ts';

/** Runs an edit of the acting profile. Edits of one profile take turns, so its limits and order hold. */
export function editOwnProfile(
  ctx: Context,
  actor: Actor,
  edit: (tx: Context) => Promise<void>,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await lockProfile(tx, actor.profileId);
    await edit(tx);
    tx.emit({ type: 'changed', profileId: actor.profileId, topics: ['profiles'] });
  });
}

/** Brings a profile's search columns up to date with its header and skills. */
export async function reindexProfile(tx: Context, profileId: string): Promise<void> {
  const profile = await tx.db
    .selectFrom('profiles')
    .select(['display_name', 'handle', 'headline', 'location'])
    .select(sql<string[]>`array(select name from skills where profile_id = profiles.id)`.as('skills'))
    .where('id', '=', profileId)
    .executeTakeFirstOrThrow();
  await tx.db
    .updateTable('profiles')
    .set({
      search: searchVector(profile.display_name, profile.handle, profile.headline, ...profile.skills),
      name_search: searchVector(profile.display_name, profile.handle),
      place: searchVector(profile.location),
    })
    .where('id', '=', profileId)
    .execute();
}
