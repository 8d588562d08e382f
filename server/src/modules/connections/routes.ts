import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { listConnections } from './lists.ts';
import { answerRequest, removeConnection, requestConnection } from './service.ts';
import { listSuggestions } from './suggestions.ts';

export function connectionRoutes(route: Route, ctx: Context): void {
  route(api.requestConnection, ({ actor, body }) => requestConnection(ctx, actor, body));
  route(api.listConnections, ({ actor, query }) => listConnections(ctx, actor, query));
  route(api.acceptConnection, ({ actor, params }) => answerRequest(ctx, actor, params.id, 'accepted'));
  route(api.declineConnection, ({ actor, params }) => answerRequest(ctx, actor, params.id, 'declined'));
  route(api.withdrawConnection, ({ actor, params }) => answerRequest(ctx, actor, params.id, 'withdrawn'));
  route(api.removeConnection, ({ actor, params }) => removeConnection(ctx, actor, params.id));
  route(api.listSuggestions, ({ actor, query }) => listSuggestions(ctx, actor, query));
}
