import { randomBytes } from 'node:crypto';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import { notFound } from '../errors.ts';
import { replyWithError } from './error-replies.ts';
import { allowAnyOrigin, setCommonHeaders } from './headers.ts';
import { HTTP_LIMITS, limitRates } from './limits.ts';

/** Logs the route's pattern and never the address itself, whose query can hold a code or a signature. */
function logEveryRequest(server: FastifyInstance): void {
  server.addHook('onResponse', (request, reply, done) => {
    const { method, ip, routeOptions } = request;
    const milliseconds = Math.round(reply.elapsedTime);
    request.log.debug(
      { method, route: routeOptions.url, status: reply.statusCode, milliseconds, ip },
      'request',
    );
    done();
  });
}

/** An HTTP server with our limits, headers, logging and error replies, and no routes yet. */
export async function createHttpServer(config: Config, log: Logger): Promise<FastifyInstance> {
  const processTag = randomBytes(4).toString('hex');
  let requests = 0;
  const server = fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => `${processTag}-${(++requests).toString(36)}`,
    frameworkErrors(error, request, reply) {
      setCommonHeaders(config, request, reply);
      replyWithError(error, request, reply);
    },
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: HTTP_LIMITS.bodyBytes,
    connectionTimeout: HTTP_LIMITS.silentConnectionMs,
    // A request that arrives while the server drains is served, and its connection then closed.
    return503OnClosing: false,
  });
  server.setErrorHandler(replyWithError);
  server.setNotFoundHandler((request, reply) => replyWithError(notFound('address'), request, reply));
  server.addHook('onRequest', (request, reply, done) => {
    setCommonHeaders(config, request, reply);
    done();
  });
  await allowAnyOrigin(server);
  if (config.rateLimits) await limitRates(server);
  if (log.isLevelEnabled('debug')) logEveryRequest(server);
  return server;
}
