import { api, brokenUploadLimit, type Media, type MediaKind } from '@creative-network/contract';
import { ApiError, call } from '@/shared/services';
import { formFor, glanceAtVideo } from '../device/files';
import type { LocalFile } from '../device/localFile';
import { measured, shrunk } from '../device/pictures';

const STALL_MS = 60_000;
// After the last byte the server still has to make the sizes, perhaps behind other uploads.
const PROCESSING_MS = 180_000;

interface Transfer {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
  onPreview: (uri: string) => void;
}

/** Trying again would not help. */
export class UnfitFile extends Error {}
export class FileGone extends Error {}

async function bodyFor(file: LocalFile): Promise<FormData> {
  const form = await formFor(file);
  if (!form) throw new FileGone();
  return form;
}

type Sender = (options: {
  signal: AbortSignal;
  onUploadProgress: (event: { progress?: number }) => void;
}) => Promise<Media>;

/** A total time limit would fail large files on slow lines, so this gives up only when nothing moves. */
async function watched({ signal, onProgress }: Omit<Transfer, 'onPreview'>, send: Sender): Promise<Media> {
  const request = new AbortController();
  const stop = (): void => request.abort();
  let deadline = setTimeout(stop, STALL_MS);
  if (signal.aborted) stop();
  signal.addEventListener('abort', stop);
  try {
    return await send({
      signal: request.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(deadline);
        deadline = setTimeout(stop, progress < 1 ? STALL_MS : PROCESSING_MS);
        onProgress(progress);
      },
    });
  } catch (error) {
    if (request.signal.aborted)
      throw new Error('The upload stalled. Check your connection.', { cause: error });
    throw error instanceof ApiError && error.fields.file && !error.isTemporary
      ? new UnfitFile(error.message)
      : error;
  } finally {
    clearTimeout(deadline);
  }
}

async function send(file: LocalFile, transfer: Transfer): Promise<Media> {
  const body = await bodyFor(file);
  return watched(transfer, (options) => call(api.uploadMedia, { body }, options));
}

function check(brokenLimit: string | null): void {
  if (brokenLimit) throw new UnfitFile(brokenLimit);
}

/** A picture within the limits goes as it is, with its colour profile and credits. */
async function sendPicture(picked: LocalFile, transfer: Transfer): Promise<Media> {
  const file = await measured(picked);
  const broken = brokenUploadLimit('image', {
    bytes: file.bytes,
    pixels: (file.width ?? 0) * (file.height ?? 0),
  });
  const smaller = broken ? await shrunk(file) : null;
  if (!smaller) check(broken);
  return send(smaller ?? file, transfer);
}

async function sendVideo(file: LocalFile, transfer: Transfer): Promise<Media> {
  const { seconds, poster } = await glanceAtVideo(file);
  if (poster) transfer.onPreview(poster.uri);
  check(brokenUploadLimit('video', { bytes: file.bytes, seconds }));
  const video = await send(file, transfer);
  const body = poster && (await formFor(poster));
  if (!body) return video;
  // A video without a poster still plays, and is not worth sending again.
  return watched({ signal: transfer.signal, onProgress: () => undefined }, (options) =>
    call(api.uploadPoster, { params: { id: video.id }, body }, options),
  ).catch(() => video);
}

async function sendDocument(file: LocalFile, transfer: Transfer): Promise<Media> {
  check(brokenUploadLimit('document', file));
  return send(file, transfer);
}

/** Checks a file against the limits, then uploads it. */
export function uploadFile(kind: MediaKind, file: LocalFile, transfer: Transfer): Promise<Media> {
  return { image: sendPicture, video: sendVideo, document: sendDocument }[kind](file, transfer);
}
