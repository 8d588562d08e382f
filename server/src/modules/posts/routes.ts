import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { createComment, deleteComment, listComments } from './comments.ts';
import { getFeed, listGroupPosts, listProfilePosts } from './feeds.ts';
import { likePost, listLiked, listLikers, unlikePost } from './likes.ts';
import { listSaved, savePost, unsavePost } from './saves.ts';
import { createPost, deletePost, getPost, updatePost } from './service.ts';

export function postRoutes(route: Route, ctx: Context): void {
  route(api.createPost, ({ actor, body }) => createPost(ctx, actor, body));
  route(api.getPost, ({ actor, params }) => getPost(ctx, actor, params.id));
  route(api.updatePost, ({ actor, params, body }) => updatePost(ctx, actor, params.id, body));
  route(api.deletePost, ({ actor, params }) => deletePost(ctx, actor, params.id));

  route(api.getFeed, ({ actor, query }) => getFeed(ctx, actor, query));
  route(api.listProfilePosts, ({ actor, params, query }) => listProfilePosts(ctx, actor, params.id, query));
  route(api.listGroupPosts, ({ actor, params, query }) => listGroupPosts(ctx, actor, params.id, query));

  route(api.likePost, ({ actor, params }) => likePost(ctx, actor, params.id));
  route(api.unlikePost, ({ actor, params }) => unlikePost(ctx, actor, params.id));
  route(api.listLikers, ({ actor, params, query }) => listLikers(ctx, actor, params.id, query));
  route(api.listLiked, ({ actor, query }) => listLiked(ctx, actor, query));

  route(api.savePost, ({ actor, params }) => savePost(ctx, actor, params.id));
  route(api.unsavePost, ({ actor, params }) => unsavePost(ctx, actor, params.id));
  route(api.listSaved, ({ actor, query }) => listSaved(ctx, actor, query));

  route(api.createComment, ({ actor, params, body }) => createComment(ctx, actor, params.id, body));
  route(api.listComments, ({ actor, params, query }) => listComments(ctx, actor, params.id, query));
  route(api.deleteComment, ({ actor, params }) => deleteComment(ctx, actor, params.id));
}
