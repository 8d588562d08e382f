import { parentPort, workerData } from 'node:worker_threads';
import { brokenUploadLimit } from '@creative-network/contract';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import { checkLimit, damaged, UnusableFile, type FileFault } from '../unusable-file.ts';

export interface RemuxJob {
  from: string;
  to: string;
}

export interface VideoFacts {
  mime: string;
  width: number;
  height: number;
  seconds: number;
}

export type RemuxAnswer = VideoFacts | { fault: FileFault };

const BUFFER_BYTES = 1024 * 1024;
const PLAYABLE_CODECS = ['avc', 'hevc', 'vp8', 'vp9', 'av1'];

function unplayable(): UnusableFile {
  return new UnusableFile({
    kind: 'unreadable',
    message: 'Phones cannot play this video. Export it as H.264 with AAC sound, and try again.',
  });
}

async function remux({ from, to }: RemuxJob): Promise<VideoFacts> {
  const source = new FilePathSource(from, { maxCacheSize: BUFFER_BYTES });
  using input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new UnusableFile({ kind: 'unreadable', message: 'This video has no picture' });
  if (!PLAYABLE_CODECS.includes((await track.getCodec()) ?? '')) throw unplayable();
  const seconds = await input.computeDuration();
  checkLimit(brokenUploadLimit('video', { seconds }));
  // A file that was cut short still states its whole length.
  if (((await input.getDurationFromMetadata()) ?? 0) > seconds + 1) throw damaged('video');

  const format =
    (await input.getFormat()) === WEBM
      ? new WebMOutputFormat()
      : new Mp4OutputFormat({ fastStart: 'reserve' });
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: new FilePathTarget(to, { chunkSize: BUFFER_BYTES }) }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.isValid || conversion.discardedTracks.length > 0) throw unplayable();
  await conversion.execute();

  return {
    mime: format.mimeType,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    seconds,
  };
}

const answer = await remux(workerData as RemuxJob).catch((error: unknown): RemuxAnswer => {
  // A full or failing disk is not the file's fault.
  if (error instanceof Error && 'syscall' in error) throw error;
  return { fault: (error instanceof UnusableFile ? error : damaged('video')).fault };
});
parentPort?.postMessage(answer);
