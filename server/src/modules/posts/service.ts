import { EMPTY_POST_MESSAGE, type NewPost, type Post, type PostChanges } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { joinedGroupIds } from '../../access/groups.ts';
import { canDeletePost, canSeePost } from '../../access/posts.ts';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { fieldRefusal, found, Refusal } from '../../errors.ts';
import { clearAttachments, setAttachments } from '../media/attachments.ts';
import { postSearchVector } from './search-terms.ts';
import { postRow, toPost } from './view.ts';

interface PostFacts {
  id: string;
  author_id: string;
  account_id: string;
  is_private: boolean;
  shared_post_id: string | null;
  can_delete: boolean;
}

/** Refuses a post that the actor may not see. In a transaction, it also holds the post still until the commit. */
export async function visiblePost(ctx: Context, actor: Actor, postId: string): Promise<PostFacts> {
  const { rows } = await sql<PostFacts>`
    select id, author_id, account_id, is_private, shared_post_id, ${canDeletePost(actor, 'posts')} as can_delete
    from posts where id = ${postId} and ${canSeePost(actor, 'posts')}
    ${sql.raw(ctx.db.isTransaction ? 'for no key update' : '')}`.execute(ctx.db);
  return found(rows[0], 'post');
}

export async function getPost(ctx: Context, actor: Actor, postId: string): Promise<Post> {
  const visible = await ctx.db
    .selectFrom('posts')
    .select(postRow(actor, 'posts').as('post'))
    .where('id', '=', postId)
    .where(canSeePost(actor, 'posts'))
    .executeTakeFirst();
  return toPost(ctx, actor, found(visible, 'post').post);
}

export async function groupAccess(
  ctx: Context,
  actor: Actor,
  groupId: string,
): Promise<{ isPrivate: boolean; isMember: boolean }> {
  const group = await ctx.db
    .selectFrom('groups')
    .select(['privacy', sql<boolean>`groups.id in ${joinedGroupIds(actor)}`.as('is_member')])
    .where('id', '=', groupId)
    .executeTakeFirst();
  const { privacy, is_member: isMember } = found(group, 'group');
  return { isPrivate: privacy === 'private', isMember };
}

/** A share points at the original, never at another share. */
async function originalToShare(tx: Context, actor: Actor, postId: string): Promise<string> {
  const post = await visiblePost(tx, actor, postId);
  if (post.is_private) throw new Refusal('forbidden', 'Posts in a private group cannot be shared');
  return post.shared_post_id ? originalToShare(tx, actor, post.shared_post_id) : post.id;
}

function firstDisciplineOf(profileId: string): RawBuilder<string | null> {
  return sql`(select disciplines[1] from profiles where id = ${profileId})`;
}

/** Sets a post's attachments, and returns the columns that follow from its content. */
async function writeContent(
  tx: Context,
  actor: Actor,
  postId: string,
  { text, mediaIds, alts = {} }: Pick<NewPost, 'text' | 'mediaIds' | 'alts'>,
): Promise<{ text: string; search: string }> {
  await setAttachments(tx, actor, {
    subjectId: postId,
    slot: 'post.media',
    field: 'mediaIds',
    mediaIds,
    alts,
  });
  return {
    text,
    search: postSearchVector(
      text,
      mediaIds.map((id) => alts[id]),
    ),
  };
}

export async function createPost(ctx: Context, actor: Actor, input: NewPost): Promise<Post> {
  const postId = await createOnce(ctx, { by: actor, route: 'posts', input }, async (tx, id) => {
    const group = input.groupId ? await groupAccess(tx, actor, input.groupId) : undefined;
    if (group && !group.isMember)
      throw fieldRefusal('groupId', 'Only members can post in this group', 'forbidden');
    const originalId = input.sharedPostId && (await originalToShare(tx, actor, input.sharedPostId));
    await tx.db
      .insertInto('posts')
      .values({
        ...(await writeContent(tx, actor, id, input)),
        id,
        author_id: actor.profileId,
        account_id: actor.accountId,
        group_id: input.groupId,
        is_private: group?.isPrivate ?? false,
        shared_post_id: originalId,
        discipline: input.discipline ?? firstDisciplineOf(actor.profileId),
        created_at: tx.clock.now(),
      })
      .execute();
  });
  return getPost(ctx, actor, postId);
}

export function updatePost(ctx: Context, actor: Actor, postId: string, changes: PostChanges): Promise<Post> {
  return inTransaction(ctx, async (tx) => {
    const { account_id: accountId } = await visiblePost(tx, actor, postId);
    if (accountId !== actor.accountId) throw new Refusal('forbidden', 'Only its author can edit a post');

    const current = await getPost(tx, actor, postId);
    const { text = current.text, mediaIds = current.mediaIds } = changes;
    if (!text && mediaIds.length === 0 && !current.sharedPostId)
      throw fieldRefusal('text', EMPTY_POST_MESSAGE);
    const alts = {
      ...Object.fromEntries(current.media.map(({ id, alt }) => [id, alt ?? ''])),
      ...changes.alts,
    };

    await tx.db
      .updateTable('posts')
      .set({
        ...(await writeContent(tx, actor, postId, { text, mediaIds, alts })),
        discipline: changes.discipline === null ? firstDisciplineOf(current.authorId) : changes.discipline,
        edited_at: tx.clock.now(),
      })
      .where('id', '=', postId)
      .execute();
    return getPost(tx, actor, postId);
  });
}

/** Your own post can be taken back even where you no longer see it, as in a private group that you left. */
export function deletePost(ctx: Context, actor: Actor, postId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const own = await tx.db
      .selectFrom('posts')
      .select('author_id')
      .where((eb) => eb.and({ id: postId, account_id: actor.accountId, deleted_at: null }))
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (own) return takeDownPost(tx, postId, own.author_id);

    const post = await visiblePost(tx, actor, postId);
    if (!post.can_delete)
      throw new Refusal('forbidden', "Only its author or the group's admin can delete a post");
    await takeDownPost(tx, postId, post.author_id);
  });
}

/** Deletes a post without asking who may. */
export async function takeDownPost(tx: Context, postId: string, authorId: string): Promise<void> {
  await tx.db
    .updateTable('posts')
    .set({ deleted_at: tx.clock.now(), search: '' })
    .where('id', '=', postId)
    .execute();
  await clearAttachments(tx, postId);
  tx.emit({ type: 'changed', profileId: authorId, topics: ['posts', 'notifications'] });
}
