import type { IncomingMessage } from 'node:http';
import { api, LIMITS, MB } from '@creative-network/contract';
import multipart, { type MultipartFile } from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import { fieldRefusal, type Refusal } from '../../errors.ts';
import type { Route } from '../../http/router.ts';
import { serveFiles } from './file-route.ts';
import type { IncomingFile } from './intake.ts';
import { getMedia, uploadMedia, uploadPoster } from './service.ts';

// The largest file and its envelope. Each kind's own limit is applied as the bytes arrive.
const LARGEST_BODY = LIMITS.videoBytes + MB;
const DISCARD_TIME = 30_000;

function cutOff(): Refusal {
  return fieldRefusal('file', 'The upload was cut off. Try again.');
}

async function* chunksOf({ file }: MultipartFile): AsyncGenerator<Buffer> {
  try {
    yield* file;
  } catch {
    throw cutOff();
  }
  if (file.truncated) throw cutOff();
}

/** React Native percent-encodes a file's name, and browsers do not. */
function decodedName(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

async function fileIn(request: FastifyRequest): Promise<IncomingFile> {
  if (Number(request.headers['content-length']) > LARGEST_BODY)
    throw fieldRefusal('file', `A file can be at most ${LIMITS.videoBytes / MB} MB`, 'too_large');
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'file')
    throw fieldRefusal('file', 'Send the file as multipart form data, in a field named "file"');
  return { name: decodedName(part.filename ?? ''), chunks: chunksOf(part) };
}

/** Many clients read no answer until they have sent everything, so the rest is taken in and dropped. */
function discardRest(message: IncomingMessage): void {
  message.unpipe().resume();
  if (message.complete || message.destroyed) return;
  const deadline = setTimeout(() => message.destroy(), DISCARD_TIME).unref();
  message.once('close', () => clearTimeout(deadline));
}

async function withFile<Result>(
  request: FastifyRequest,
  work: (file: IncomingFile) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(await fileIn(request));
  } finally {
    discardRest(request.raw);
  }
}

export async function serveMedia(server: FastifyInstance, route: Route, ctx: Context): Promise<void> {
  await server.register(multipart, { limits: { fileSize: LARGEST_BODY, fields: 10, fieldSize: 1024 } });
  route(api.uploadMedia, ({ actor, request }) => withFile(request, (file) => uploadMedia(ctx, actor, file)));
  route(api.uploadPoster, ({ actor, params, request }) =>
    withFile(request, (file) => uploadPoster(ctx, actor, params.id, file)),
  );
  route(api.getMedia, ({ actor, params }) => getMedia(ctx, actor, params.id));
  serveFiles(server, ctx);
}
