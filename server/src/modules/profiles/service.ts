import { LIMITS, type NewProfile, type Profile, type ProfileChanges } from '@creative-network/contract';
import type { Updateable } from 'kysely';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { fieldRefusal, Refusal, violates } from '../../errors.ts';
import { reindexJobsOf } from '../jobs/search-index.ts';
import { setAttachments } from '../media/attachments.ts';
import { editOwnProfile, reindexProfile } from './editing.ts';
import type { ProfileTables } from './tables.ts';
import { getProfile } from './view.ts';

const PICTURES = [
  { field: 'avatarMediaId', slot: 'profile.avatar' },
  { field: 'coverMediaId', slot: 'profile.cover' },
] as const;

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

function explainTakenHandle(error: unknown): never {
  throw violates(error, 'profiles_handle') ? fieldRefusal('handle', 'Handle taken', 'handle_taken') : error;
}

/** Undefined columns are left out of the statement. */
function columnsOf({ rate, ...changes }: ProfileChanges): Updateable<ProfileTables['profiles']> {
  return {
    handle: changes.handle,
    display_name: changes.displayName,
    headline: changes.headline,
    bio: changes.bio,
    location: changes.location,
    disciplines: changes.disciplines,
    links: changes.links,
    availability: changes.availability,
    rate_amount: rate && String(rate.amount),
    rate_currency: rate && rate.currency,
    rate_period: rate && rate.period,
    avatar_media_id: changes.avatarMediaId,
    cover_media_id: changes.coverMediaId,
  };
}

async function attachPictures(tx: Context, owner: Actor, changes: ProfileChanges): Promise<void> {
  for (const { field, slot } of PICTURES) {
    if (changes[field] === undefined) continue;
    await setAttachments(tx, owner, {
      subjectId: owner.profileId,
      slot,
      mediaIds: [changes[field]],
      field,
      kinds: ['image'],
    });
  }
}

export async function createProfile(
  ctx: Context,
  { accountId }: Pick<Actor, 'accountId'>,
  input: NewProfile,
): Promise<Profile> {
  const profileId = await createOnce(ctx, { by: { accountId }, route: 'profiles', input }, async (tx, id) => {
    await checkRoomFor(tx, accountId, input.kind);
    await attachPictures(tx, { accountId, profileId: id }, input);
    await tx.db
      .insertInto('profiles')
      .values({
        ...columnsOf(input),
        id,
        account_id: accountId,
        kind: input.kind,
        handle: input.handle,
        display_name: input.displayName,
        created_at: tx.clock.now(),
      })
      .execute()
      .catch(explainTakenHandle);
    await reindexProfile(tx, id);
  });
  return getProfile(ctx, { accountId, profileId }, profileId);
}

export async function updateProfile(
  ctx: Context,
  actor: Actor,
  id: string,
  changes: ProfileChanges,
): Promise<Profile> {
  if (id !== actor.profileId)
    throw new Refusal('forbidden', 'You can edit only the profile that you are using');
  if (Object.values(changes).every((value) => value === undefined)) return getProfile(ctx, actor, id);

  await saveProfileChanges(ctx, actor, changes);
  return getProfile(ctx, actor, id);
}

export function saveProfileChanges(ctx: Context, actor: Actor, changes: ProfileChanges): Promise<void> {
  const id = actor.profileId;
  return editOwnProfile(ctx, actor, async (tx) => {
    await attachPictures(tx, actor, changes);
    await tx.db
      .updateTable('profiles')
      .set(columnsOf(changes))
      .where('id', '=', id)
      .execute()
      .catch(explainTakenHandle);
    await reindexProfile(tx, id);
    if (changes.displayName ?? changes.handle) await reindexJobsOf(tx, id);
    tx.emit({ type: 'changed', profileId: id, topics: ['account'] });
  });
}
