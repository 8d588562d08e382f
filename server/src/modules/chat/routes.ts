import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { getConversation, listConversations, openConversation } from './conversations.ts';
import { listMessages } from './messages.ts';

export function chatRoutes(route: Route, ctx: Context): void {
  route(api.openConversation, ({ actor, body }) => openConversation(ctx, actor, body.profileId));
  route(api.listConversations, ({ actor, query }) => listConversations(ctx, actor, query));
  route(api.getConversation, ({ actor, params }) => getConversation(ctx, actor, params.id));
  route(api.listMessages, ({ actor, params, query }) => listMessages(ctx, actor, params.id, query));
}
