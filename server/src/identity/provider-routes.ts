import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type Provider from 'oidc-provider';
import { errors } from 'oidc-provider';
import type { Context } from '../context.ts';
import { Refusal } from '../errors.ts';
import { TooManyAttempts } from './attempts.ts';
import { changePassword, checkCredentials, register } from './credentials.ts';
import { formPage, PAGE_HEADERS, problemPage, type Purpose } from './pages.ts';
import { FORM_PATH, PROVIDER_PATH } from './provider.ts';

type FormRequest = FastifyRequest<{ Querystring: Record<string, unknown>; Body?: Record<string, string> }>;

const UNLISTED = { hide: true };
const SUBMIT = { 'sign-in': checkCredentials, register, 'change-password': changePassword };

function purposeOf({ query }: FormRequest): Purpose {
  return (['register', 'change-password'] as const).find((purpose) => purpose in query) ?? 'sign-in';
}

function serveForm(server: FastifyInstance, ctx: Context, engine: Provider): void {
  async function finish(request: FormRequest, reply: FastifyReply, accountId: string): Promise<string> {
    const { params } = await engine.interactionDetails(request.raw, reply.raw);
    // The clients are all our own app, so there is no consent to ask for.
    const grant = new engine.Grant({ accountId, clientId: String(params.client_id) });
    grant.addOIDCScope('openid email');
    return engine.interactionResult(request.raw, reply.raw, {
      login: { accountId, remember: false },
      consent: { grantId: await grant.save() },
    });
  }

  async function answer(request: FormRequest, reply: FastifyReply): Promise<FastifyReply> {
    const purpose = purposeOf(request);
    reply.headers(PAGE_HEADERS);
    try {
      await engine.interactionDetails(request.raw, reply.raw);
      if (request.method !== 'POST') return reply.send(formPage({ purpose }));
      const subject = await SUBMIT[purpose](ctx, request.body ?? {}, request.ip);
      return reply.redirect(await finish(request, reply, subject), 303);
    } catch (error) {
      if (error instanceof errors.SessionNotFound)
        return reply.code(400).send(problemPage('it was left too long, is already done, or cookies are off'));
      if (!(error instanceof Refusal)) throw error;
      if (error instanceof TooManyAttempts) reply.header('retry-after', error.retryAfterSeconds);
      return reply
        .code(error.status)
        .send(formPage({ purpose, email: request.body?.email, problem: error.body }));
    }
  }

  server.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string', bodyLimit: 16_384 },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  server.route({ method: ['GET', 'POST'], url: `${FORM_PATH}/:uid`, schema: UNLISTED, handler: answer });
}

function serveProtocol(server: FastifyInstance, engine: Provider): void {
  const handle = engine.callback();
  // The engine reads bodies itself.
  server.addContentTypeParser('*', (_request, _body, done) => done(null));
  server.route({
    method: ['GET', 'POST'],
    url: `${PROVIDER_PATH}/*`,
    schema: UNLISTED,
    handler(request, reply) {
      reply.hijack();
      Object.assign(request.raw, { baseUrl: PROVIDER_PATH, url: request.url.slice(PROVIDER_PATH.length) });
      return handle(request.raw, reply.raw);
    },
  });
}

export async function serveProvider(server: FastifyInstance, ctx: Context, engine: Provider): Promise<void> {
  const { host, protocol } = new URL(ctx.config.publicUrl);
  await server.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    // The engine builds its links and cookies from these, so they are set from the settings and never believed.
    scope.addHook('onRequest', async ({ raw }) => {
      Object.assign(raw.headers, { 'x-forwarded-host': host, 'x-forwarded-proto': protocol.slice(0, -1) });
    });
    await scope.register(async (form) => serveForm(form, ctx, engine));
    await scope.register(async (protocolScope) => serveProtocol(protocolScope, engine));
  });
}
