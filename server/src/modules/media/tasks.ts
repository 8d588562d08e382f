import { sql, type SqlBool } from 'kysely';
import { inTransaction, type Context } from '../../context.ts';
import { isKept } from '../../access/media.ts';
import { DAY, fromNow } from '../../platform/clock.ts';
import { sweepScratch } from '../../platform/files/scratch.ts';
import { drain } from '../../tasks/drain.ts';
import type { Task } from '../../tasks/task.ts';
import { fileKeys } from './keys.ts';

const UNATTACHED_LIFETIME = 30 * DAY;
const BATCH = 200;

function dropReleased(ctx: Context): Promise<number> {
  return inTransaction(ctx, async (tx) => {
    // Locked first and judged after, so that an upload being attached right now is left alone.
    const released = await tx.db
      .selectFrom('media')
      .select('id')
      .where('released', 'is', true)
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .execute();
    const inBatch = sql<SqlBool>`id = any(${released.map(({ id }) => id)}::uuid[])`;
    await tx.db
      .deleteFrom('media')
      .where(inBatch)
      .where((eb) => eb.not(isKept('media')))
      .execute();
    await tx.db.updateTable('media').set({ released: false }).where(inBatch).execute();
    return released.length;
  });
}

async function emptyTrash(ctx: Context): Promise<number> {
  const due = await ctx.db
    .selectFrom('media_trash')
    .select('media_id')
    .where((eb) => eb('due_at', 'is', null).or('due_at', '<=', ctx.clock.now()))
    .limit(BATCH)
    .execute();
  for (const { media_id: mediaId } of due) {
    // The note goes last, so a sweep that is interrupted starts again from here.
    await Promise.all(fileKeys(mediaId).map((key) => ctx.files.remove(key)));
    await ctx.db.deleteFrom('media_trash').where('media_id', '=', mediaId).execute();
  }
  return due.length;
}

export const sweepUploads: Task = {
  name: 'sweep-uploads',
  everySeconds: 60,
  async run(ctx) {
    await ctx.db
      .deleteFrom('media')
      .where('first_attached_at', 'is', null)
      .where('created_at', '<=', fromNow(ctx.clock, -UNATTACHED_LIFETIME))
      .execute();
    await drain(BATCH, () => dropReleased(ctx));
    await drain(BATCH, () => emptyTrash(ctx));
    await sweepScratch(ctx.config.dataDir, fromNow(ctx.clock, -DAY));
  },
};
