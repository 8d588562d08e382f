import type { Comment, NewComment, Page, PageQuery } from '@creative-network/contract';
import { sql, type Selectable } from 'kysely';
import { canSeePost } from '../../access/posts.ts';
import { canSeeProfile, type Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { found, notFound, Refusal } from '../../errors.ts';
import { byTime, toPage } from '../../paging.ts';
import { notify, retract } from '../notifications/notify.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';
import { visiblePost } from './service.ts';
import type { PostTables } from './tables.ts';

type Row = Selectable<PostTables['comments']> & { author: CardRow };

async function selectComments(
  ctx: Context,
  reader: Actor,
  filter: Predicate,
  query: PageQuery,
): Promise<Page<Comment>> {
  const keyset = byTime(query, 'comments.created_at', 'comments.id');
  const { rows } = await sql<Row>`
    select comments.*, ${cardOf('comments.author_id')} as author from comments
    where ${filter} and deleted_at is null and ${canSeeProfile(reader, 'comments.author_id')} and ${keyset.after}
    order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  return toPage(
    rows,
    query.limit,
    (row) => [row.created_at, row.id],
    (row) => ({
      id: row.id,
      postId: row.post_id,
      authorId: row.author_id,
      author: toCard(ctx, row.author),
      text: row.text,
      isOwn: row.account_id === reader.accountId,
      createdAt: row.created_at.toISOString(),
    }),
  );
}

export async function listComments(
  ctx: Context,
  actor: Actor,
  postId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  await visiblePost(ctx, actor, postId);
  return selectComments(ctx, actor, sql`post_id = ${postId}`, query);
}

export async function createComment(
  ctx: Context,
  actor: Actor,
  postId: string,
  input: NewComment,
): Promise<Comment> {
  const commentId = await createOnce(
    ctx,
    { by: actor, route: `posts/${postId}/comments`, input },
    async (tx, id) => {
      const post = await visiblePost(tx, actor, postId);
      await tx.db
        .insertInto('comments')
        .values({
          id,
          post_id: postId,
          author_id: actor.profileId,
          account_id: actor.accountId,
          text: input.text,
          created_at: tx.clock.now(),
        })
        .execute();
      await notify(tx, 'comment', [
        { recipientId: post.author_id, targetId: postId, actorId: actor.profileId },
      ]);
    },
  );
  const { items } = await selectComments(ctx, actor, sql`id = ${commentId}`, { limit: 1 });
  return found(items[0], 'comment');
}

/** Your own words can be taken back even from a post that you no longer see. */
export function deleteComment(ctx: Context, actor: Actor, commentId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { rows } = await sql<{
      id: string;
      author_id: string;
      account_id: string;
      is_own: boolean;
      is_seen: boolean;
    }>`
      select posts.id, posts.author_id, posts.account_id, comments.account_id = ${actor.accountId} as is_own,
        ${canSeePost(actor, 'posts')} and ${canSeeProfile(actor, 'comments.author_id')} as is_seen
      from comments join posts on posts.id = comments.post_id
      where comments.id = ${commentId} and comments.deleted_at is null for no key update of posts`.execute(
      tx.db,
    );
    const post = found(rows[0], 'comment');
    if (!post.is_own) {
      throw post.is_seen
        ? new Refusal('forbidden', 'Only its author can delete a comment')
        : notFound('comment');
    }

    await tx.db
      .updateTable('comments')
      .set({ deleted_at: tx.clock.now() })
      .where('id', '=', commentId)
      .execute();
    const news = await tx.db
      .selectFrom('comments')
      .select('id')
      .where((eb) => eb.and({ post_id: post.id, deleted_at: null }))
      .where('account_id', '<>', post.account_id)
      .limit(1)
      .executeTakeFirst();
    if (!news) await retract(tx, 'comment', { recipientId: post.author_id, targetId: post.id });
  });
}
