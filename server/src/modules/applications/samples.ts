import type { Media, Page, PageQuery, SampleSource } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { byTime, toPage } from '../../paging.ts';
import { mediaRow, toMedia, type MediaRow } from '../media/view.ts';

function holders(source: SampleSource, profileId: string): RawBuilder<unknown> {
  return {
    portfolio: sql`select id from portfolio_projects where profile_id = ${profileId}`,
    gallery: sql`select id from gallery_items where profile_id = ${profileId}`,
    posts: sql`select id from posts where author_id = ${profileId} and deleted_at is null`,
  }[source];
}

export async function listSampleChoices(
  ctx: Context,
  actor: Actor,
  query: PageQuery & { source: SampleSource },
): Promise<Page<Media>> {
  const keyset = byTime(query, 'upload.created_at', 'upload.id');
  const { rows } = await sql<{ id: string; created_at: Date; media: MediaRow }>`
    select upload.id, upload.created_at, ${mediaRow('upload', sql`used.alt`)} as media
    from (
      select media_id, max(alt) as alt from media_refs
      where subject_id in (${holders(query.source, actor.profileId)}) group by media_id
    ) used
    join media upload on upload.id = used.media_id
    where ${keyset.after} order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  return toPage(
    rows,
    query.limit,
    (row) => [row.created_at, row.id],
    (row) => toMedia(ctx, row.media, actor),
  );
}
