import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../actor.ts';
import type { MediaSlot } from '../modules/media/tables.ts';
import { canReadApplication } from './applications.ts';
import { canSeeMessage } from './chat.ts';
import { canSeeJob, canSeeProject } from './jobs.ts';
import { canSeePost } from './posts.ts';
import { canSeeProfile, type Predicate } from './profiles.ts';

interface Holder {
  table: string;
  /** Decides on the table's row named `holder`. */
  allows(actor: Actor): Predicate;
  /** Nothing in this table is ever public. */
  isPrivate?: true;
}

const profile: Holder = { table: 'profiles', allows: (actor) => canSeeProfile(actor, 'holder.id') };
const application: Holder = {
  table: 'applications',
  allows: (actor) => canReadApplication(actor, 'holder'),
  isPrivate: true,
};
const onProfile = (table: string): Holder => ({
  table,
  allows: (actor) => canSeeProfile(actor, 'holder.profile_id'),
});

const HOLDERS: Record<MediaSlot, Holder> = {
  'profile.avatar': profile,
  'profile.cover': profile,
  'portfolio.media': onProfile('portfolio_projects'),
  'gallery.media': onProfile('gallery_items'),
  'post.media': { table: 'posts', allows: (actor) => canSeePost(actor, 'holder') },
  'job.references': { table: 'jobs', allows: (actor) => canSeeJob(actor, 'holder') },
  'project.cover': { table: 'projects', allows: (actor) => canSeeProject(actor, 'holder') },
  'application.document': application,
  'application.samples': application,
  // Even a private group shows its cover to outsiders.
  'group.cover': { table: 'groups', allows: () => sql`true` },
  'message.image': { table: 'messages', allows: (actor) => canSeeMessage(actor, 'holder'), isPrivate: true },
};

// What someone with no profile, groups or blocks may see is what everyone may see.
const NIL = '00000000-0000-0000-0000-000000000000';
const STRANGER: Actor = { accountId: NIL, profileId: NIL };

/** The account is neither being deleted nor suspended. */
export function accountIsLive(idColumn: string): Predicate {
  return sql`exists (select from accounts holder where holder.id = ${sql.ref(idColumn)}
    and holder.deleted_at is null and holder.suspended_at is null)`;
}

/** Selects the slots that hold the `media` row named `alias`. */
export function slotsHolding(alias: string): RawBuilder<MediaSlot[]> {
  return sql`array(select distinct slot from media_refs where media_id = ${sql.table(alias)}.id)`;
}

/**
 * The reader may see one of the things that hold an upload in `slot`. With no reader, everyone may.
 * It takes one slot, since a statement that covered them all would cost several times as much to run.
 */
export function canSeeMediaIn(reader: Actor | null, slot: MediaSlot, mediaId: string): Predicate {
  const { table, allows, isPrivate } = HOLDERS[slot];
  if (isPrivate && !reader) return sql`false`;
  return sql`exists (select from media_refs ref join ${sql.table(table)} holder on holder.id = ref.subject_id
    where ref.media_id = ${mediaId} and ref.slot = ${sql.lit(slot)} and ${allows(reader ?? STRANGER)})`;
}

/** The `media` row named `alias` is still its owner's to use: never attached, or still held by something. */
export function isKept(alias: string): Predicate {
  const upload = sql.table(alias);
  return sql`(${upload}.first_attached_at is null or exists (select from media_refs where media_id = ${upload}.id))`;
}
