import { jobRoutes } from './jobs/routes.ts';
import type { Context } from '../context.ts';
import type { Route } from '../http/router.ts';
import { accountRoutes } from './accounts/routes.ts';
import { applicationRoutes } from './applications/routes.ts';
import { connectionRoutes } from './connections/routes.ts';
import { chatRoutes } from './chat/routes.ts';
import { discoveryRoutes } from './discovery/routes.ts';
import { groupRoutes } from './groups/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { postRoutes } from './posts/routes.ts';
import { profileRoutes } from './profiles/routes.ts';
import { safetyRoutes } from './safety/routes.ts';
import { searchRoutes } from './search/routes.ts';

export function moduleRoutes(route: Route, ctx: Context): void {
  accountRoutes(route, ctx);
  applicationRoutes(route, ctx);
  jobRoutes(route, ctx);
  chatRoutes(route, ctx);
  discoveryRoutes(route, ctx);
  groupRoutes(route, ctx);
  notificationRoutes(route, ctx);
  postRoutes(route, ctx);
  profileRoutes(route, ctx);
  connectionRoutes(route, ctx);
  safetyRoutes(route, ctx);
  searchRoutes(route, ctx);
}
