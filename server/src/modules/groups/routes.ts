import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { createGroup, getGroup, listGroups } from './groups.ts';
import { inviteToGroup, joinGroup, leaveGroup, listMembers, removeMember } from './members.ts';

export function groupRoutes(route: Route, ctx: Context): void {
  route(api.createGroup, ({ actor, body }) => createGroup(ctx, actor, body));
  route(api.listGroups, ({ actor, query }) => listGroups(ctx, actor, query));
  route(api.getGroup, ({ actor, params }) => getGroup(ctx, actor, params.id));
  route(api.joinGroup, async ({ actor, params }) => {
    await joinGroup(ctx, actor, params.id);
    return getGroup(ctx, actor, params.id);
  });
  route(api.leaveGroup, ({ actor, params }) => leaveGroup(ctx, actor, params.id));
  route(api.listGroupMembers, ({ actor, params, query }) => listMembers(ctx, actor, params.id, query));
  route(api.inviteToGroup, ({ actor, params, body }) => inviteToGroup(ctx, actor, params.id, body.profileId));
  route(api.removeGroupMember, ({ actor, params }) => removeMember(ctx, actor, params.id, params.profileId));
}
