import type { Page, PageQuery, SavedPost } from '@creative-network/contract';
import { sql } from 'kysely';
import { canSeePost } from '../../access/posts.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { byTime, toPage } from '../../paging.ts';
import { visiblePost } from './service.ts';
import { postRow, toPost, type PostRow } from './view.ts';

export async function savePost(ctx: Context, actor: Actor, postId: string): Promise<void> {
  await visiblePost(ctx, actor, postId);
  await ctx.db
    .insertInto('saved_posts')
    .values({ profile_id: actor.profileId, post_id: postId, saved_at: ctx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** It asks nothing of the post, so that one that is gone can be cleared from Saved. */
export async function unsavePost(ctx: Context, actor: Actor, postId: string): Promise<void> {
  await ctx.db
    .deleteFrom('saved_posts')
    .where((eb) => eb.and({ profile_id: actor.profileId, post_id: postId }))
    .execute();
}

export async function listSaved(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<SavedPost>> {
  const keyset = byTime(query, 'save.saved_at', 'save.post_id');
  const { rows } = await sql<{ post_id: string; saved_at: Date; post: PostRow | null }>`
    select save.post_id, save.saved_at,
      (select ${postRow(actor, 'posts')} from posts where posts.id = save.post_id and ${canSeePost(actor, 'posts')}) as post
    from saved_posts save where save.profile_id = ${actor.profileId} and ${keyset.after}
    order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  return toPage(
    rows,
    query.limit,
    (row) => [row.saved_at, row.post_id],
    (row): SavedPost =>
      row.post ? toPost(ctx, actor, row.post) : { id: row.post_id, unavailable: true, saved: true },
  );
}
