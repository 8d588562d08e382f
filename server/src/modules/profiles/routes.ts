import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { createProfile, getProfile } from './service.ts';

export function profileRoutes(route: Route, ctx: Context): void {
  route(api.createProfile, ({ actor, body }) => createProfile(ctx, actor, body));
  route(api.getProfile, ({ actor, params }) => getProfile(ctx, actor, params.id));
}
