import {
  errorBody,
  id,
  paramNames,
  PROFILE_HEADER,
  type Body,
  type Endpoint,
  type Params,
  type Query,
  type Reply,
} from '@creative-network/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Actor, SignedIn } from '../actor.ts';
import type { Authenticator } from '../modules/accounts/authenticator.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set before the body is read, on every route that is not public. */
    caller: Actor | SignedIn | null;
  }
}

type Caller<E extends Endpoint> = E extends { access: 'public' }
  ? null
  : E extends { access: 'account' }
    ? SignedIn
    : Actor;

export interface Call<E extends Endpoint> {
  actor: Caller<E>;
  params: Params<E>;
  query: Query<E>;
  body: Body<E>;
  /** For uploads and downloads only. */
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Serves one endpoint of the contract. The handler gets a verified caller and checked input. */
export type Route = <E extends Endpoint>(endpoint: E, handler: (call: Call<E>) => Promise<Reply<E>>) => void;

function statusOf(endpoint: Endpoint): number {
  if (endpoint.creates) return 201;
  return endpoint.reply || endpoint.download ? 200 : 204;
}

function schemaOf(endpoint: Endpoint): FastifySchema {
  const params = paramNames(endpoint);
  return {
    summary: endpoint.summary,
    tags: [endpoint.topic],
    security:
      endpoint.access === 'public' ? [] : [{ session: [], ...(endpoint.access ? {} : { profile: [] }) }],
    ...(params.length > 0 && { params: z.object(Object.fromEntries(params.map((name) => [name, id]))) }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    ...(endpoint.upload && {
      consumes: ['multipart/form-data'],
      description: 'Send the file in a field named `file`.',
    }),
    ...(endpoint.download && { produces: [endpoint.download] }),
    response: {
      [statusOf(endpoint)]: endpoint.reply ?? (endpoint.download ? z.string() : z.null()),
      '4xx': errorBody,
    },
  };
}

export function createRouter(server: FastifyInstance, authenticator: Authenticator): Route {
  server.decorateRequest('caller', null);

  return <E extends Endpoint>(endpoint: E, handler: (call: Call<E>) => Promise<Reply<E>>) => {
    async function authenticate(request: FastifyRequest): Promise<void> {
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const profileId = request.headers[PROFILE_HEADER]?.toString();
      // An account's route needs no profile, but one that is named must still be its own.
      if (endpoint.access === 'account' && profileId) await authenticator.actor(token, profileId);
      request.caller = await (endpoint.access === 'account'
        ? authenticator.session(token)
        : authenticator.actor(token, profileId));
    }

    server.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      onRequest: endpoint.access === 'public' ? [] : [authenticate],
      async handler(request, reply) {
        const { caller: actor, params, query, body } = request;
        const result = await handler({ actor, params, query, body, request, reply } as Call<E>);
        if (endpoint.download) reply.type(endpoint.download);
        return reply.code(statusOf(endpoint)).header('cache-control', 'no-store').send(result);
      },
    });
  };
}
