import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { clientId, id, page, pageQuery, timestamp } from './fields.ts';
import { LIMITS } from './limits.ts';
import { media } from './media.ts';
import { profileCard } from './profile-card.ts';
import { discipline } from './rules/disciplines.ts';
import { requiredText, text } from './rules/text.ts';

export const EMPTY_POST_MESSAGE = 'Write something or add an attachment';

export const postText = text('A post', LIMITS.postText);
const altText = text('Alt text', LIMITS.altText);
const mediaIds = z
  .array(id)
  .max(LIMITS.postAttachments, `A post can have at most ${LIMITS.postAttachments} attachments`);

/** What is left out stays as it is. */
export const postChanges = z.object({
  text: postText.optional(),
  mediaIds: mediaIds.optional(),
  /** Alt text by media id. */
  alts: z.record(id, altText).optional(),
  /** With null, the post takes its author's first. */
  discipline: discipline.nullish(),
});
export type PostChanges = z.infer<typeof postChanges>;

/** Without a discipline, a post takes its author's first. */
export const newPost = postChanges
  .extend({
    clientId,
    text: postText.default(''),
    mediaIds: mediaIds.default([]),
    groupId: id.nullish(),
    sharedPostId: id.nullish(),
  })
  .refine((draft) => draft.text !== '' || draft.mediaIds.length > 0 || Boolean(draft.sharedPostId), {
    path: ['text'],
    message: EMPTY_POST_MESSAGE,
  });
export type NewPost = z.infer<typeof newPost>;

/** A post as it appears inside a share. */
export const sharedPost = z.object({
  id,
  authorId: id,
  author: profileCard,
  text: z.string(),
  mediaIds: z.array(id),
  media: z.array(media),
  createdAt: timestamp,
});
export type SharedPost = z.infer<typeof sharedPost>;

export const post = sharedPost.extend({
  discipline: z.string().nullable(),
  groupId: id.nullable(),
  group: z.object({ id, name: z.string(), privacy: z.enum(['public', 'private']) }).nullable(),
  sharedPostId: id.nullable(),
  /** Null on a share whose original was removed, or is hidden from you. */
  sharedPost: sharedPost.nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  shareCount: z.int(),
  liked: z.boolean(),
  saved: z.boolean(),
  /** One of your account's profiles wrote it. */
  isOwn: z.boolean(),
  /** It is your own, or you are an admin of its group. */
  canDelete: z.boolean(),
  editedAt: timestamp.nullable(),
});
export type Post = z.infer<typeof post>;

/** A saved post that was deleted, or that you may no longer see. */
const unavailablePost = z.object({ id, unavailable: z.literal(true), saved: z.literal(true) });
export const savedPost = z.union([post, unavailablePost]);
export type SavedPost = z.infer<typeof savedPost>;

export const likeState = z.object({ liked: z.boolean(), likeCount: z.int() });
export type LikeState = z.infer<typeof likeState>;

export const newComment = z.object({ clientId, text: requiredText('A comment', LIMITS.comment) });
export type NewComment = z.infer<typeof newComment>;

export const comment = z.object({
  id,
  postId: id,
  authorId: id,
  author: profileCard,
  text: z.string(),
  isOwn: z.boolean(),
  createdAt: timestamp,
});
export type Comment = z.infer<typeof comment>;

const postList = { method: 'GET', query: pageQuery, reply: page(post) } as const;

export const postEndpoints = endpoints('posts', {
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: 'Publish or share a post, to your feed or to a group that you joined',
    creates: true,
    body: newPost,
    reply: post,
  },
  getPost: { method: 'GET', path: '/posts/:id', summary: 'A post', reply: post },
  updatePost: {
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'Edit your post',
    body: postChanges,
    reply: post,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete your post, or one in a group where you are an admin',
  },

  getFeed: {
    ...postList,
    path: '/feed',
    summary: 'Posts from you, your connections and your groups, newest first',
  },
  listProfilePosts: { ...postList, path: '/profiles/:id/posts', summary: "A profile's posts, newest first" },
  listGroupPosts: { ...postList, path: '/groups/:id/posts', summary: "A group's posts, newest first" },

  likePost: { method: 'PUT', path: '/posts/:id/like', summary: 'Like a post', reply: likeState },
  unlikePost: { method: 'DELETE', path: '/posts/:id/like', summary: 'Take a like back', reply: likeState },
  listLikers: {
    method: 'GET',
    path: '/posts/:id/likes',
    summary: 'Who liked a post, latest first',
    query: pageQuery,
    reply: page(profileCard),
  },
  listLiked: { ...postList, path: '/liked', summary: 'Posts that you liked, latest first' },

  savePost: { method: 'PUT', path: '/posts/:id/save', summary: 'Save a post' },
  unsavePost: { method: 'DELETE', path: '/posts/:id/save', summary: 'Remove a post from Saved' },
  listSaved: {
    method: 'GET',
    path: '/saved',
    summary: 'Posts that you saved, latest first',
    query: pageQuery,
    reply: page(savedPost),
  },

  createComment: {
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    creates: true,
    body: newComment,
    reply: comment,
  },
  listComments: {
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "A post's comments, newest first",
    query: pageQuery,
    reply: page(comment),
  },
  deleteComment: { method: 'DELETE', path: '/comments/:id', summary: 'Delete your comment' },
});
