import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { searchPeople } from './people.ts';
import { searchWork } from './work.ts';

export function searchRoutes(route: Route, ctx: Context): void {
  route(api.searchWork, ({ actor, query }) => searchWork(ctx, actor, query));
  route(api.searchPeople, ({ actor, query }) => searchPeople(ctx, actor, query));
}
