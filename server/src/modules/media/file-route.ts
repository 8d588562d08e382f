import { id } from '@creative-network/contract';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { found, Refusal } from '../../errors.ts';
import type { ByteRange } from '../../platform/files/index.ts';
import { findFile } from './lookup.ts';

const fileQuery = z.object({
  w: z.coerce.number('w must be a width in pixels').int().positive().optional(),
  expires: z.coerce.number().optional(),
  signature: z.string().optional(),
  reader: id.optional(),
});

// Shared caches keep neither kind, so a deletion takes effect at once. An expiring link is checked on every use.
const LASTING_CACHE = 'private, max-age=86400, immutable';
const EXPIRING_CACHE = 'private, no-cache';
// What a browser needs to show a picture, video or PDF in a tab of its own.
const FILE_POLICY =
  "default-src 'none'; img-src 'self'; media-src 'self'; object-src 'self'; style-src 'unsafe-inline'";

function requestedRange(
  { headers }: FastifyRequest,
  size: number | null,
  etag: string,
): ByteRange | 'unsatisfiable' | undefined {
  if (size === null || !headers.range?.startsWith('bytes=') || (headers['if-range'] ?? etag) !== etag)
    return undefined;
  const ranges = parseRange(size, headers.range, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

export function serveFiles(server: FastifyInstance, ctx: Context): void {
  const schema = {
    summary: "An upload's bytes, at the URL that a reply gave. `w` asks for a still of that width",
    tags: ['media'],
    security: [],
    params: z.object({ id }),
    querystring: fileQuery,
  };

  server.get<{ Params: { id: string }; Querystring: z.output<typeof fileQuery> }>(
    '/files/:id',
    { schema },
    async (request, reply) => {
      const { w: width, expires = 0, signature, reader } = request.query;
      const pass = signature === undefined ? undefined : { expires, signature, reader };
      const file = await findFile(ctx, { mediaId: request.params.id, width, pass });

      const etag = `"${file.key}"`;
      const caching = {
        etag,
        'cache-control': pass ? EXPIRING_CACHE : LASTING_CACHE,
        'cross-origin-resource-policy': 'cross-origin',
      };
      if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).headers(caching).send();

      const range = requestedRange(request, file.sizeBytes, etag);
      if (range === 'unsatisfiable')
        return reply.code(416).header('content-range', `bytes */${file.sizeBytes}`).send();

      const stored = await ctx.files.read(file.key, range).catch((error: unknown) => {
        request.log.error({ err: error }, 'the file store failed a read');
        throw new Refusal('unavailable', 'The file cannot be reached just now. Try again.');
      });
      const { body, length } = found(stored, 'file');
      if (range)
        reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
      return reply
        .headers({
          ...caching,
          'accept-ranges': file.sizeBytes === null ? 'none' : 'bytes',
          'content-type': file.mime,
          'content-length': length,
          'content-disposition': contentDisposition(file.name, {
            type: 'inline',
            fallback: file.name.replace(/[^ -~]/gu, '_'),
          }),
          'content-security-policy': FILE_POLICY,
        })
        .send(body);
    },
  );
}
