import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { Ranker } from './ranker.ts';
import { getDiscovery, listRisingCreators } from './service.ts';

export function discoveryRoutes(route: Route, ctx: Context): void {
  const ranker = new Ranker(ctx);
  route(api.getDiscovery, ({ actor, query }) => getDiscovery(ctx, ranker, actor, query));
  route(api.listRisingCreators, ({ actor, query }) => listRisingCreators(ctx, ranker, actor, query));
}
