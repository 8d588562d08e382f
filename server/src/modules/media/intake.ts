import { open, stat } from 'node:fs/promises';
import path from 'node:path';
import { brokenUploadLimit, UNSUPPORTED_UPLOAD, type MediaKind } from '@creative-network/contract';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import { fieldRefusal } from '../../errors.ts';
import { withScratchFolder } from '../../platform/files/scratch.ts';
import { renderPicture } from '../../platform/images/index.ts';
import { checkLimit, damaged, UnusableFile } from '../../platform/unusable-file.ts';
import { cleanVideo } from '../../platform/video/index.ts';
import { kindOf } from './file-types.ts';

export interface IncomingFile {
  name: string;
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>;
}

interface ReceivedFile {
  kind: MediaKind;
  path: string;
}

/** An upload as it is to be stored. */
export interface PreparedFile {
  mime: string;
  content: Buffer | { path: string };
  sizeBytes: number;
  stills: Map<number, Buffer>;
  width?: number;
  height?: number;
  seconds?: number;
  placeholder?: string;
}

const SIGNATURE_BYTES = 4_100;
const PDF_TAIL_BYTES = 65_536;

/** Writes the bytes to disk as they come, and stops as soon as they pass the limit for their kind. */
async function spool(chunks: IncomingFile['chunks'], file: string): Promise<void> {
  const handle = await open(file, 'wx');
  try {
    let head = Buffer.alloc(0);
    let kind: MediaKind | undefined;
    let bytes = 0;
    for await (const chunk of chunks) {
      if (head.length < SIGNATURE_BYTES) {
        head = Buffer.concat([head, chunk]);
        kind = kindOf(await fileTypeFromBuffer(head).catch(() => undefined));
      }
      bytes += chunk.length;
      // A TIFF is recognised only once it is whole, so what is unknown so far gets a picture's limit.
      checkLimit(brokenUploadLimit(kind ?? 'image', { bytes }));
      await handle.writeFile(chunk);
    }
    if (bytes === 0) throw fieldRefusal('file', 'This file is empty');
  } finally {
    await handle.close();
  }
}

/** Lends `work` the incoming file on disk, with its kind told by content. A file's faults become refusals. */
export async function receiveFile<Result>(
  dataDir: string,
  incoming: IncomingFile,
  work: (received: ReceivedFile) => Promise<Result>,
): Promise<Result> {
  try {
    return await withScratchFolder(dataDir, async (folder) => {
      const file = path.join(folder, 'received');
      await spool(incoming.chunks, file);
      const kind = kindOf(await fileTypeFromFile(file).catch(() => undefined));
      if (!kind) throw fieldRefusal('file', UNSUPPORTED_UPLOAD, 'unsupported_media');
      return work({ kind, path: file });
    });
  } catch (error) {
    if (!(error instanceof UnusableFile)) throw error;
    throw fieldRefusal('file', error.message, error.fault.kind === 'over_limit' ? 'too_large' : 'invalid');
  }
}

async function preparePicture(file: string): Promise<PreparedFile> {
  const { largest, ...picture } = await renderPicture(file);
  return { ...picture, content: largest, sizeBytes: largest.length };
}

async function prepareVideo(file: string): Promise<PreparedFile> {
  const cleaned = `${file}.clean`;
  const facts = await cleanVideo(file, cleaned);
  return { ...facts, content: { path: cleaned }, sizeBytes: (await stat(cleaned)).size, stills: new Map() };
}

async function prepareDocument(file: string): Promise<PreparedFile> {
  const { size } = await stat(file);
  const handle = await open(file, 'r');
  const { buffer: tail } = await handle
    .read({ buffer: Buffer.alloc(PDF_TAIL_BYTES), position: Math.max(0, size - PDF_TAIL_BYTES) })
    .finally(() => handle.close());
  if (!tail.includes('%%EOF')) throw damaged('PDF');
  return { mime: 'application/pdf', content: { path: file }, sizeBytes: size, stills: new Map() };
}

export function prepareFile({ kind, path: file }: ReceivedFile): Promise<PreparedFile> {
  return { image: preparePicture, video: prepareVideo, document: prepareDocument }[kind](file);
}
