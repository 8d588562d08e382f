import { MB } from '@creative-network/contract';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../errors.ts';
import { MINUTE } from '../platform/clock.ts';

export const HTTP_LIMITS = {
  bodyBytes: 2 * MB,
  nesting: 16,
  silentConnectionMs: 2 * MINUTE,
  /** Includes pictures, and allows for a whole office behind one address. */
  addressRequestsPerMinute: 20_000,
  accountReadsPerMinute: 3_000,
  accountWritesPerMinute: 1_000,
};

/** Checks the text before it is parsed, so that nothing downstream recurses into it. */
export function isNestedTooDeeply(json: string): boolean {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') inString = !inString;
    else if (inString) continue;
    else if (character === ']' || character === '}') depth--;
    else if ((character === '[' || character === '{') && ++depth > HTTP_LIMITS.nesting) return true;
  }
  return false;
}

/** Each server process counts for itself. Sign-in attempts have stricter limits, shared through the database. */
export async function limitRates(server: FastifyInstance): Promise<void> {
  await server.register(rateLimit, { global: false, timeWindow: MINUTE, cache: 50_000 });
  const keyGenerator = (request: FastifyRequest): string => request.caller?.accountId ?? '';
  const byAddress = server.createRateLimit({ max: HTTP_LIMITS.addressRequestsPerMinute });
  const reads = server.createRateLimit({ max: HTTP_LIMITS.accountReadsPerMinute, keyGenerator });
  const writes = server.createRateLimit({ max: HTTP_LIMITS.accountWritesPerMinute, keyGenerator });

  async function count(limit: typeof byAddress, request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const usage = await limit(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    reply.header('retry-after', usage.ttlInSeconds);
    throw new Refusal('rate_limited', `Too many requests. Try again in ${usage.ttlInSeconds} seconds.`);
  }

  server.addHook('onRequest', (request, reply) => count(byAddress, request, reply));
  server.addHook('preParsing', async (request, reply) => {
    if (request.caller) await count(request.method === 'GET' ? reads : writes, request, reply);
  });
}
