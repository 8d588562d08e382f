import { mediaNoun, type MediaKind } from '@creative-network/contract';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { fieldRefusal } from '../../errors.ts';
import type { MediaSlot } from './tables.ts';

interface Attachments {
  subjectId: string;
  slot: MediaSlot;
  /** In order. Null and undefined are skipped, so an optional id can be passed as it is. */
  mediaIds: readonly (string | null | undefined)[];
  /** The input field that a refusal names. */
  field: string;
  kinds?: readonly MediaKind[];
  /** Alt text by media id. */
  alts?: Readonly<Record<string, string | null | undefined>>;
}

/** Replaces what a slot holds with the account's own uploads. Call it inside the subject's transaction. */
export async function setAttachments(
  tx: Context,
  owner: { accountId: string },
  attachments: Attachments,
): Promise<void> {
  const { subjectId, slot, field, kinds, alts } = attachments;
  const ids = [...new Set(attachments.mediaIds.filter((id) => typeof id === 'string'))];

  await tx.db.deleteFrom('media_refs').where('subject_id', '=', subjectId).where('slot', '=', slot).execute();
  if (ids.length === 0) return;

  // The update also locks the rows against the sweep of unused uploads.
  const uploads = await tx.db
    .updateTable('media')
    .set({ first_attached_at: sql`coalesce(first_attached_at, ${tx.clock.now()})` })
    .where('id', '=', sql<string>`any(${ids}::uuid[])`)
    .where('account_id', '=', owner.accountId)
    .returning('kind')
    .execute();
  if (uploads.length < ids.length) throw fieldRefusal(field, 'A file is no longer available. Add it again.');
  if (kinds && uploads.some(({ kind }) => !kinds.includes(kind))) {
    throw fieldRefusal(field, `This must be ${kinds.map((kind) => `a ${mediaNoun(kind)}`).join(' or ')}`);
  }

  await tx.db
    .insertInto('media_refs')
    .values(
      ids.map((id, position) => ({
        subject_id: subjectId,
        slot,
        position,
        media_id: id,
        alt: alts?.[id] || null,
      })),
    )
    .execute();
}

/** Lets go of a subject's uploads when it is soft-deleted. Deleting its row does this by itself. */
export async function clearAttachments(tx: Context, subjectId: string): Promise<void> {
  await tx.db.deleteFrom('media_refs').where('subject_id', '=', subjectId).execute();
}
