import type { Media, MediaKind } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import type { MediaSlot } from './tables.ts';

/** A tuple, because arrays cost the database and the parser much less than objects. */
export type MediaRow = [
  id: string,
  kind: MediaKind,
  mime: string,
  sizeBytes: number,
  name: string,
  width: number | null,
  height: number | null,
  durationSec: number | null,
  placeholder: string | null,
  alt: string | null,
];

/** Selects the `media` row named `alias` for `toMedia`. */
export function mediaRow(alias: string, alt: RawBuilder<unknown> = sql`null`): RawBuilder<MediaRow> {
  const columns = [
    'id',
    'kind',
    'mime',
    'size_bytes',
    'name',
    'width',
    'height',
    'duration_sec',
    'placeholder',
  ];
  return sql`json_build_array(${sql.raw(columns.map((column) => `${alias}.${column}`).join(', '))}, ${alt})`;
}

/** Selects, in order, the uploads in one slot of the thing whose id is in `idColumn`. */
export function attachedMedia(idColumn: string, slot: MediaSlot): RawBuilder<MediaRow[]> {
  return sql`array_to_json(array(select (select ${mediaRow('upload', sql`ref.alt`)} from media upload where upload.id = ref.media_id)
    from media_refs ref where ref.subject_id = ${sql.ref(idColumn)} and ref.slot = ${sql.lit(slot)} order by ref.position))`;
}

/** Pass `privateTo` for what not everyone may see (applications, chats, private groups, drafts): its URL then expires. */
export function toMedia(ctx: Context, row: MediaRow, privateTo?: Actor): Media {
  const [id, kind, mime, sizeBytes, name, width, height, durationSec, placeholder, alt] = row;
  const url = privateTo ? ctx.mediaLinks.expiring(id, privateTo.profileId) : ctx.mediaLinks.lasting(id);
  return { id, kind, url, mime, sizeBytes, name, width, height, durationSec, placeholder, alt };
}

export function lastingUrl(ctx: Context, mediaId: string | null): string | null {
  return mediaId === null ? null : ctx.mediaLinks.lasting(mediaId);
}
