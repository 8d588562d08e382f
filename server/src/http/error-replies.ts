import type { ErrorCode } from '@creative-network/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../errors.ts';
import { DatabaseUnavailableError } from '../platform/database/postgres.ts';

const RETRY_AFTER_SECONDS = 2;
const CODE_BY_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media',
  429: 'rate_limited',
};

export function asRefusal(error: Error & { statusCode?: number }): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new Refusal('unavailable', 'The server is unavailable just now. Try again in a moment.');
  }
  const status = error.statusCode ?? 500;
  if (status < 500) return new Refusal(CODE_BY_STATUS[status] ?? 'invalid', error.message);
  return new Refusal('internal', 'Something went wrong on our side. Try again.');
}

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) {
    request.log.error(
      { err: error, method: request.method, route: request.routeOptions.url },
      'request failed',
    );
  }
  if (refusal.status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  void reply.code(refusal.status).type('application/json').send(refusal.body);
}
