import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { blockProfile, listBlocks, unblockProfile } from './blocks.ts';
import { createReport, hidePost, listReports, unhidePost, withdrawReport } from './reports.ts';

export function safetyRoutes(route: Route, ctx: Context): void {
  route(api.blockProfile, ({ actor, params }) => blockProfile(ctx, actor, params.profileId));
  route(api.unblockProfile, ({ actor, params }) => unblockProfile(ctx, actor, params.profileId));
  route(api.listBlocks, ({ actor, query }) => listBlocks(ctx, actor, query));
  route(api.createReport, ({ actor, body }) => createReport(ctx, actor, body));
  route(api.listReports, ({ actor, query }) => listReports(ctx, actor, query));
  route(api.withdrawReport, ({ actor, params }) => withdrawReport(ctx, actor, params.id));
  route(api.hidePost, ({ actor, params }) => hidePost(ctx, actor, params.id));
  route(api.unhidePost, ({ actor, params }) => unhidePost(ctx, actor, params.id));
}
