import { api } from '@creative-network/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import type { Route } from '../http/router.ts';
import { startSession } from '../modules/accounts/sessions.ts';
import { outsideProvider } from './outside.ts';
import { serveProvider } from './provider-routes.ts';
import { builtInProvider } from './provider.ts';
import { sampleAccounts, sampleIdentity } from './sample-accounts.ts';
import type { IdentityProvider } from './tokens.ts';

async function startProvider(server: FastifyInstance, ctx: Context): Promise<IdentityProvider> {
  if (ctx.config.oidc) return outsideProvider(ctx, ctx.config.oidc);
  const provider = await builtInProvider(ctx);
  await serveProvider(server, ctx, provider.engine);
  return provider;
}

export async function serveSignIn(server: FastifyInstance, route: Route, ctx: Context): Promise<void> {
  const provider = await startProvider(server, ctx);
  route(api.getSignInOptions, async () => ({
    issuer: provider.issuer,
    clientIds: provider.clientIds,
    hasPasswords: !ctx.config.oidc,
    sampleAccounts: await sampleAccounts(ctx),
  }));
  route(api.signIn, async ({ body: { idToken } }) =>
    startSession(ctx, sampleIdentity(ctx, idToken) ?? (await provider.verify(idToken))),
  );
}
