import { PROFILE_HEADER } from '@creative-network/contract';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export async function serveOpenApi(server: FastifyInstance, publicUrl: string): Promise<void> {
  await server.register(swagger, {
    transform: jsonSchemaTransform,
    hideUntagged: true,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Creative Network', version: '1' },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer', description: 'The token from POST /auth/session' },
          profile: {
            type: 'apiKey',
            in: 'header',
            name: PROFILE_HEADER,
            description: 'The id of the acting profile',
          },
        },
      },
    },
  });
  server.get('/openapi.json', () => server.swagger());
}
