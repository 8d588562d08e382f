import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config.ts';
import { notFound } from '../errors.ts';
import { webAppPolicy } from './headers.ts';

/** Expo puts a hash of the content in the name of everything in these folders. */
const FINGERPRINTED = /^(_expo\/static|assets)\//;

/** Serves the web build under /app/. Any other path there is a screen's link, and gets the app's one page. */
export async function serveWebApp(server: FastifyInstance, config: Config, root: string): Promise<void> {
  const policy = webAppPolicy(config);
  const hidden = { schema: { hide: true } };

  server.get('/', hidden, (_request, reply) => reply.redirect('/app/'));

  await server.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root,
        index: false,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, file) {
          const isFingerprinted = FINGERPRINTED.test(path.relative(root, file).replaceAll(path.sep, '/'));
          response.setHeader(
            'cache-control',
            isFingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
          // Lets the service worker answer for /app as well as for what lies under /app/.
          response.setHeader('service-worker-allowed', '/app');
          response.setHeader('vary', 'accept-encoding');
          response.setHeader('content-security-policy', policy);
        },
      });
      scope.get('/', hidden, (_request, reply) => reply.sendFile('index.html'));
      scope.setNotFoundHandler((request, reply) => {
        const isScreen =
          /^(GET|HEAD)$/.test(request.method) && !FINGERPRINTED.test(request.url.slice('/app/'.length));
        if (!isScreen) throw notFound('address');
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
