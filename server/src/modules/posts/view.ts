import type { Post, SharedPost } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { canDeletePost, canSeePost } from '../../access/posts.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { isoTime } from '../../platform/database/iso-time.ts';
import { attachedMedia, toMedia, type MediaRow } from '../media/view.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';

type ContentRow = [id: string, author: CardRow, text: string, media: MediaRow[], createdAt: string];

export type PostRow = [
  content: ContentRow,
  discipline: string | null,
  group: Post['group'],
  sharedPostId: string | null,
  sharedPost: ContentRow | null,
  likeCount: number,
  commentCount: number,
  shareCount: number,
  liked: boolean,
  saved: boolean,
  isOwn: boolean,
  canDelete: boolean,
  editedAt: string | null,
];

function contentRow(alias: string): RawBuilder<ContentRow> {
  const post = sql.table(alias);
  return sql`json_build_array(${post}.id, ${cardOf(`${alias}.author_id`)}, ${post}.text,
    ${attachedMedia(`${alias}.id`, 'post.media')}, ${isoTime(`${alias}.created_at`)})`;
}

/**
 * Selects the `posts` row named `alias` for `toPost`, whole: author, media, original, liked and saved.
 * The caller has checked `canSeePost`.
 */
export function postRow(reader: Actor, alias: string): RawBuilder<PostRow> {
  const post = sql.table(alias);
  // Scalar subqueries, since `exists` lets the planner hash everything that the reader ever liked.
  return sql`json_build_array(${contentRow(alias)}, ${post}.discipline,
    case when ${post}.group_id is not null then (
      select json_build_object('id', venue.id, 'name', venue.name, 'privacy', venue.privacy)
      from groups venue where venue.id = ${post}.group_id) end,
    ${post}.shared_post_id,
    case when ${post}.shared_post_id is not null then (
      select ${contentRow('original')} from posts original
      where original.id = ${post}.shared_post_id and ${canSeePost(reader, 'original')}) end,
    ${post}.like_count, ${post}.comment_count, ${post}.share_count,
    (select true from likes mine where mine.post_id = ${post}.id and mine.profile_id = ${reader.profileId}) is true,
    (select true from saved_posts mine where mine.post_id = ${post}.id and mine.profile_id = ${reader.profileId}) is true,
    ${post}.account_id = ${reader.accountId}, ${canDeletePost(reader, alias)}, ${isoTime(`${alias}.edited_at`)})`;
}

/** Selects, for `toPost`, the post whose id is in `idColumn`. The caller has checked that it may be seen. */
export function postOf(reader: Actor, idColumn: string): RawBuilder<PostRow> {
  return sql`(select ${postRow(reader, 'shown')} from posts shown where shown.id = ${sql.ref(idColumn)})`;
}

function toContent(ctx: Context, row: ContentRow, privateTo?: Actor): SharedPost {
  const [id, author, text, media, createdAt] = row;
  return {
    id,
    authorId: author[0],
    author: toCard(ctx, author),
    text,
    mediaIds: media.map(([mediaId]) => mediaId),
    media: media.map((upload) => toMedia(ctx, upload, privateTo)),
    createdAt,
  };
}

export function toPost(ctx: Context, reader: Actor, row: PostRow): Post {
  const [
    content,
    discipline,
    group,
    sharedPostId,
    original,
    likeCount,
    commentCount,
    shareCount,
    liked,
    saved,
    isOwn,
    canDelete,
    editedAt,
  ] = row;
  return Object.assign(toContent(ctx, content, group?.privacy === 'private' ? reader : undefined), {
    discipline,
    groupId: group?.id ?? null,
    group,
    sharedPostId,
    sharedPost: original && toContent(ctx, original),
    likeCount,
    commentCount,
    shareCount,
    liked,
    saved,
    isOwn,
    canDelete,
    editedAt,
  });
}
