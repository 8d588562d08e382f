import { randomUUID } from 'node:crypto';
import { LIMITS, MB, type Media } from '@creative-network/contract';
import { sql } from 'kysely';
import { isKept } from '../../access/media.ts';
import { inTransaction, type Context } from '../../context.ts';
import { fieldRefusal, found, Refusal } from '../../errors.ts';
import { DAY, fromNow } from '../../platform/clock.ts';
import { renderPicture } from '../../platform/images/index.ts';
import { safeFileName } from './file-types.ts';
import { prepareFile, receiveFile, type IncomingFile, type PreparedFile } from './intake.ts';
import { fileKey } from './keys.ts';
import { mediaRow, toMedia } from './view.ts';

interface Owner {
  accountId: string;
}

async function checkRoom(ctx: Context, { accountId }: Owner, bytes: number): Promise<void> {
  const { used } = await ctx.db
    .selectFrom('media')
    .select(sql<number>`coalesce(sum(size_bytes), 0)`.as('used'))
    .where('account_id', '=', accountId)
    .executeTakeFirstOrThrow();
  if (used + bytes <= LIMITS.accountUploadBytes) return;
  const gigabytes = LIMITS.accountUploadBytes / (1024 * MB);
  const message = `Your uploads can add up to at most ${gigabytes} GB. Delete some posts or work to make room.`;
  throw fieldRefusal('file', message, 'too_large');
}

async function storeFiles(
  ctx: Context,
  mediaId: string,
  { content, stills }: Pick<PreparedFile, 'stills'> & Partial<PreparedFile>,
): Promise<void> {
  const writes = [...stills].map(([width, still]) => ctx.files.put(fileKey(mediaId, width), still));
  if (content) writes.push(ctx.files.put(fileKey(mediaId), content));
  const failure = (await Promise.allSettled(writes)).find((write) => write.status === 'rejected');
  if (!failure) return;
  ctx.log.error({ err: failure.reason }, 'the file store failed a write');
  throw new Refusal('unavailable', 'The file could not be stored just now. Try again.');
}

export async function getMedia(ctx: Context, { accountId }: Owner, mediaId: string): Promise<Media> {
  const kept = await ctx.db
    .selectFrom('media')
    .select(mediaRow('media').as('row'))
    .where('id', '=', mediaId)
    .where('account_id', '=', accountId)
    .where(isKept('media'))
    .executeTakeFirst();
  return { ...toMedia(ctx, found(kept, 'file').row), url: ctx.mediaLinks.expiring(mediaId) };
}

export async function uploadMedia(ctx: Context, owner: Owner, incoming: IncomingFile): Promise<Media> {
  await checkRoom(ctx, owner, 1);
  const id = randomUUID();
  await receiveFile(ctx.config.dataDir, incoming, async (received) => {
    const prepared = await prepareFile(received);
    // If anything stops us before the row is in, this has the sweep remove the files.
    await ctx.db
      .insertInto('media_trash')
      .values({ media_id: id, due_at: fromNow(ctx.clock, DAY) })
      .execute();
    await storeFiles(ctx, id, prepared);

    await inTransaction(ctx, async (tx) => {
      // Locking the account makes racing uploads count one after the other.
      await tx.db
        .selectFrom('accounts')
        .select('id')
        .where('id', '=', owner.accountId)
        .forNoKeyUpdate()
        .execute();
      await checkRoom(tx, owner, prepared.sizeBytes);
      await tx.db
        .insertInto('media')
        .values({
          id,
          account_id: owner.accountId,
          kind: received.kind,
          mime: prepared.mime,
          size_bytes: prepared.sizeBytes,
          name: safeFileName(incoming.name, prepared.mime),
          width: prepared.width ?? null,
          height: prepared.height ?? null,
          duration_sec: prepared.seconds === undefined ? null : Math.max(1, Math.round(prepared.seconds)),
          placeholder: prepared.placeholder ?? null,
          stills: [...prepared.stills.keys()],
          created_at: tx.clock.now(),
        })
        .execute();
      await tx.db.deleteFrom('media_trash').where('media_id', '=', id).execute();
    });
  });
  return getMedia(ctx, owner, id);
}

/** A poster is never replaced, since readers keep stills in their caches. */
export async function uploadPoster(
  ctx: Context,
  owner: Owner,
  videoId: string,
  incoming: IncomingFile,
): Promise<Media> {
  const video = await getMedia(ctx, owner, videoId);
  if (video.kind !== 'video') throw new Refusal('invalid', 'Only a video can have a poster');
  if (video.placeholder) return video;

  return receiveFile(ctx.config.dataDir, incoming, async (received) => {
    if (received.kind !== 'image')
      throw fieldRefusal('file', 'A poster must be a picture', 'unsupported_media');
    const { stills, placeholder } = await renderPicture(received.path, { opaque: true });
    await storeFiles(ctx, videoId, { stills });
    await ctx.db
      .updateTable('media')
      .set({ placeholder, stills: [...stills.keys()] })
      .where('id', '=', videoId)
      .execute();
    return { ...video, placeholder };
  });
}
