import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { Ranker } from './ranker.ts';
import { rankedCreators, rankedPosts } from './service.ts';

export function discoveryRoutes(route: Route, ctx: Context): void {
  const ranker = new Ranker(ctx);
  route(api.getDiscovery, ({ actor, query }) =>
    rankedPosts(ctx, ranker, actor, { kind: query.lane, ...query }),
  );
  route(api.listRisingCreators, ({ actor, query }) =>
    rankedCreators(ctx, ranker, actor, { kind: 'creators', ...query }),
  );
}
