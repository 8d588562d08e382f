import type { LikeState, Page, PageQuery, Post, ProfileCard } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { canSeePost } from '../../access/posts.ts';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';
import { byTime, toPage } from '../../paging.ts';
import { runCompiledOnce } from '../../platform/database/compile-once.ts';
import { announce, notificationInsert, type Written } from '../notifications/notify.ts';
import { pageOfCards } from '../profiles/card-page.ts';
import { visiblePost } from './service.ts';
import { postRow, toPost, type PostRow } from './view.ts';

/** Every writer locks the post first, which rules out deadlocks and makes `like_count` the latest. */
function lockedPost(actor: Actor, postId: string): RawBuilder<unknown> {
  return sql`select id, author_id, like_count from posts
    where id = ${postId} and ${canSeePost(actor, 'posts')} for no key update`;
}

function likeStatement({
  postId,
  now,
  ...actor
}: Actor & { postId: string; now: Date }): RawBuilder<{ like_count: number; written: Written[] | null }> {
  const notice = sql`select author_id as recipient_id, id as target_id, profile_id as actor_id, null::text as detail
    from post, added`;
  return sql`
    with post as (${lockedPost(actor, postId)}),
    added as (
      insert into likes (post_id, profile_id, account_id, created_at)
      select id, ${actor.profileId}::uuid, ${actor.accountId}::uuid, ${now}::timestamptz from post
      on conflict do nothing returning profile_id
    ),
    told as (${notificationInsert(now, 'like', notice)})
    select like_count + (select count(*) from added) as like_count, (select json_agg(told) from told) as written
    from post`;
}

export async function likePost(ctx: Context, actor: Actor, postId: string): Promise<LikeState> {
  const rows = await runCompiledOnce(
    ctx.db,
    'like',
    { postId, now: ctx.clock.now(), ...actor },
    likeStatement,
  );
  const { like_count: likeCount, written } = found(rows[0], 'post');
  announce(ctx, written ?? []);
  return { liked: true, likeCount };
}

export async function unlikePost(ctx: Context, actor: Actor, postId: string): Promise<LikeState> {
  const { rows } = await sql<{ like_count: number }>`
    with post as (${lockedPost(actor, postId)}),
    removed as (delete from likes where post_id = (select id from post) and profile_id = ${actor.profileId} returning 1)
    select like_count - (select count(*) from removed) as like_count from post`.execute(ctx.db);
  return { liked: false, likeCount: found(rows[0], 'post').like_count };
}

export async function listLikers(
  ctx: Context,
  actor: Actor,
  postId: string,
  query: PageQuery,
): Promise<Page<ProfileCard>> {
  await visiblePost(ctx, actor, postId);
  const likes = ctx.db
    .selectFrom('likes')
    .select(['profile_id', 'created_at as time', 'profile_id as key'])
    .where('post_id', '=', postId)
    .where(canSeeProfile(actor, 'likes.profile_id'));
  return pageOfCards(ctx, query, likes, (profile) => profile);
}

export async function listLiked(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<Post>> {
  const keyset = byTime(query, 'likes.created_at', 'likes.post_id');
  const { rows } = await sql<{ post: PostRow; post_id: string; created_at: Date }>`
    select ${postRow(actor, 'posts')} as post, likes.post_id, likes.created_at
    from likes join posts on posts.id = likes.post_id
    where likes.profile_id = ${actor.profileId} and ${canSeePost(actor, 'posts')} and ${keyset.after}
    order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  return toPage(
    rows,
    query.limit,
    (row) => [row.created_at, row.post_id],
    (row) => toPost(ctx, actor, row.post),
  );
}
