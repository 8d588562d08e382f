import { sql } from 'kysely';
import { accountIsLive, canSeeMediaIn, isKept, slotsHolding } from '../../access/media.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found, notFound } from '../../errors.ts';
import { safeFileName } from './file-types.ts';
import { fileKey } from './keys.ts';
import type { LinkPass } from './links.ts';
import type { MediaSlot } from './tables.ts';

interface FileRequest {
  mediaId: string;
  /** Asks for a still at least this wide, or the widest there is. */
  width?: number | undefined;
  pass?: LinkPass | undefined;
}

interface ServedFile {
  key: string;
  mime: string;
  name: string;
  /** Not known for a still. */
  sizeBytes: number | null;
}

async function readerOf(ctx: Context, profileId: string): Promise<Actor> {
  const reader = await ctx.db
    .selectFrom('profiles')
    .select(['id as profileId', 'account_id as accountId'])
    .where('id', '=', profileId)
    .where('hidden_at', 'is', null)
    .executeTakeFirst();
  return found(reader, 'file');
}

async function isShownTo(
  ctx: Context,
  reader: Actor | null,
  mediaId: string,
  slots: MediaSlot[],
): Promise<boolean> {
  for (const slot of slots) {
    const { rows } = await sql`select 1 where ${canSeeMediaIn(reader, slot, mediaId)}`.execute(ctx.db);
    if (rows.length > 0) return true;
  }
  return false;
}

/** The stored file behind a link, if that link still works. */
export async function findFile(ctx: Context, { mediaId, width, pass }: FileRequest): Promise<ServedFile> {
  if (pass && !ctx.mediaLinks.isValid(mediaId, pass)) throw notFound('file');
  const live = await ctx.db
    .selectFrom('media')
    .select(['kind', 'mime', 'name', 'size_bytes', 'stills'])
    .select([slotsHolding('media').as('slots'), isKept('media').as('kept')])
    .where('id', '=', mediaId)
    .where(accountIsLive('media.account_id'))
    .executeTakeFirst();
  const upload = found(live, 'file');

  const reader = pass?.reader ? await readerOf(ctx, pass.reader) : null;
  const allowed = pass && !reader ? upload.kept : await isShownTo(ctx, reader, mediaId, upload.slots);
  if (!allowed) throw notFound('file');

  if (width === undefined)
    return { key: fileKey(mediaId), mime: upload.mime, name: upload.name, sizeBytes: upload.size_bytes };
  const stored = found(upload.stills.find((still) => still >= width) ?? upload.stills.at(-1), 'picture');
  const mime = upload.kind === 'video' ? 'image/jpeg' : upload.mime;
  return { key: fileKey(mediaId, stored), mime, name: safeFileName(upload.name, mime), sizeBytes: null };
}
