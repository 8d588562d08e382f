import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { getBadges } from './badges.ts';
import { listNotifications, markRead } from './inbox.ts';
import { getSettings, registerDevice, updateSettings } from './settings.ts';

export function notificationRoutes(route: Route, ctx: Context): void {
  route(api.listNotifications, ({ actor, query }) => listNotifications(ctx, actor, query));
  route(api.readNotification, ({ actor, params }) => markRead(ctx, actor, params.id));
  route(api.readAllNotifications, ({ actor }) => markRead(ctx, actor));
  route(api.getBadges, ({ actor }) => getBadges(ctx, actor));
  route(api.getNotificationSettings, ({ actor }) => getSettings(ctx, actor));
  route(api.updateNotificationSettings, ({ actor, body }) => updateSettings(ctx, actor, body));
  route(api.registerDevice, ({ actor, body }) => registerDevice(ctx, actor, body));
}
