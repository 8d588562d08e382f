import { LIMITS, type NewProfile, type Profile } from '@creative-network/contract';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { fieldRefusal, found, Refusal } from '../../errors.ts';
import { searchVector } from '../../platform/text-search.ts';
import { setAttachments } from '../media/attachments.ts';
import { lastingUrl } from '../media/view.ts';
import { cardRow, toCard } from './card.ts';

async function checkRoomFor(tx: Context, accountId: string, kind: NewProfile['kind']): Promise<void> {
  // Locking the account makes racing creates count one after the other.
  await tx.db.selectFrom('accounts').select('id').where('id', '=', accountId).forNoKeyUpdate().execute();
  const owned = await tx.db
    .selectFrom('profiles')
    .select('kind')
    .where('account_id', '=', accountId)
    .execute();
  if (kind === 'personal' && owned.length > 0)
    throw new Refusal('conflict', 'You already have a personal profile');
  if (kind === 'business' && owned.length === 0)
    throw new Refusal('conflict', 'Create your personal profile first');
  if (owned.length > LIMITS.businessProfiles) {
    throw new Refusal('limit_reached', `You can have at most ${LIMITS.businessProfiles} business profiles`);
  }
}

export async function createProfile(
  ctx: Context,
  { accountId }: Pick<Actor, 'accountId'>,
  input: NewProfile,
): Promise<Profile> {
  const profileId = await createOnce(ctx, { by: { accountId }, route: 'profiles', input }, async (tx, id) => {
    await checkRoomFor(tx, accountId, input.kind);
    await setAttachments(
      tx,
      { accountId },
      {
        subjectId: id,
        slot: 'profile.avatar',
        mediaIds: [input.avatarMediaId],
        field: 'avatarMediaId',
        kinds: ['image'],
      },
    );
    const created = await tx.db
      .insertInto('profiles')
      .values({
        id,
        account_id: accountId,
        kind: input.kind,
        handle: input.handle,
        display_name: input.displayName,
        headline: input.headline,
        bio: input.bio,
        location: input.location,
        disciplines: input.disciplines,
        avatar_media_id: input.avatarMediaId,
        created_at: tx.clock.now(),
        search: searchVector(input.displayName, input.handle, input.headline),
        place: searchVector(input.location),
      })
      .onConflict((conflict) => conflict.column('handle').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) throw fieldRefusal('handle', 'Handle taken', 'handle_taken');
  });
  return getProfile(ctx, { accountId, profileId }, profileId);
}

export async function getProfile(ctx: Context, actor: Actor, profileId: string): Promise<Profile> {
  const visible = await ctx.db
    .selectFrom('profiles')
    .select([cardRow('profiles').as('card'), 'bio', 'disciplines', 'cover_media_id', 'created_at'])
    .where('id', '=', profileId)
    .where(canSeeProfile(actor, 'profiles.id'))
    .executeTakeFirst();
  const row = found(visible, 'profile');
  return {
    ...toCard(ctx, row.card),
    bio: row.bio,
    disciplines: row.disciplines,
    coverUrl: lastingUrl(ctx, row.cover_media_id),
    createdAt: row.created_at.toISOString(),
  };
}
