import { api } from '@creative-network/contract';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { closeAccount, getMe, setTimeZone } from './service.ts';
import { endSession } from './sessions.ts';

export function accountRoutes(route: Route, ctx: Context): void {
  route(api.getHealth, async () => {
    await sql`select 1`.execute(ctx.db);
    return { status: 'ok' as const };
  });
  route(api.signOut, ({ actor }) => endSession(ctx, actor));
  route(api.getMe, ({ actor }) => getMe(ctx, actor));
  route(api.reportTimeZone, ({ actor, body }) => setTimeZone(ctx, actor, body.timeZone));
  route(api.deleteAccount, ({ actor }) => closeAccount(ctx, actor.accountId, 'deleted_at'));
}
