import cors from '@fastify/cors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config.ts';

const LOCKED_DOWN = "default-src 'none'; frame-ancestors 'none'";

/** The web app runs only its own script, and talks only to this server and the sign-in provider. */
export function webAppPolicy({ publicUrl, oidc }: Config): string {
  const own = `'self' ${publicUrl}`;
  // A provider's token endpoint can be on any host that its discovery document names.
  const provider = oidc ? ` ${new URL(oidc.issuer).origin} https:` : '';
  return [
    LOCKED_DOWN,
    "base-uri 'none'",
    "form-action 'self'",
    "script-src 'self'",
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "font-src 'self' data:",
    "manifest-src 'self'",
    `img-src ${own} blob: data:`,
    `media-src ${own} blob: data:`,
    `connect-src ${own} ${publicUrl.replace('http', 'ws')} blob: data:${provider}`,
  ].join('; ');
}

/** Sets the headers that every answer carries. A route that serves a page replaces the policy with its own. */
export function setCommonHeaders(
  { publicUrl }: Config,
  request: FastifyRequest,
  { raw }: FastifyReply,
): void {
  // On the raw response, so that answers written past Fastify carry them too.
  raw.setHeader('content-security-policy', LOCKED_DOWN);
  raw.setHeader('x-content-type-options', 'nosniff');
  raw.setHeader('referrer-policy', 'same-origin');
  raw.setHeader('x-request-id', request.id);
  if (publicUrl.startsWith('https:')) raw.setHeader('strict-transport-security', 'max-age=31536000');
}

/** The API takes bearer tokens and no cookies, so another origin gains nothing by calling it. */
export async function allowAnyOrigin(server: FastifyInstance): Promise<void> {
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-disposition', 'x-request-id'],
    maxAge: 7200,
  });
}
