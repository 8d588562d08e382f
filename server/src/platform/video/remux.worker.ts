import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { parentPort, workerData } from 'node:worker_threads';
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
import { damaged, UnusableFile, type FileFault } from '../unusable-file.ts';

export interface RemuxJob {
  from: string;
  to: string;
  /** A longer video is only measured. */
  longestSeconds: number;
}

export interface VideoFacts {
  mime: string;
  width: number;
  height: number;
  seconds: number;
}

export type RemuxAnswer = VideoFacts | { fault: FileFault };

const BUFFER_BYTES = 1024 * 1024;
const COLLECT_EVERY_BYTES = 8 * BUFFER_BYTES;
const PLAYABLE_CODECS = ['avc', 'hevc', 'vp8', 'vp9', 'av1'];

function unplayable(): UnusableFile {
  return new UnusableFile({
    kind: 'unreadable',
    message: 'Phones cannot play this video. Export it as H.264 with AAC sound, and try again.',
  });
}

/** V8 would let tens of megabytes of copied packets pile up, so this collects them as it writes. */
function leanTarget(file: string): FilePathTarget {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc') as () => void;
  const target = new FilePathTarget(file, { chunkSize: BUFFER_BYTES });
  let written = 0;
  target.on('write', ({ start, end }) => {
    written += end - start;
    if (written < COLLECT_EVERY_BYTES) return;
    written = 0;
    collectGarbage();
  });
  return target;
}

async function remux({ from, to, longestSeconds }: RemuxJob): Promise<VideoFacts> {
  const source = new FilePathSource(from, { maxCacheSize: BUFFER_BYTES });
  using input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new UnusableFile({ kind: 'unreadable', message: 'This video has no picture' });
  if (!PLAYABLE_CODECS.includes((await track.getCodec()) ?? '')) throw unplayable();
  const seconds = await input.computeDuration();
  // A file that was cut short still states its whole length.
  if (((await input.getDurationFromMetadata()) ?? 0) > seconds + 1) throw damaged('video');

  const format =
    (await input.getFormat()) === WEBM
      ? new WebMOutputFormat()
      : new Mp4OutputFormat({ fastStart: 'reserve' });
  const facts = {
    mime: format.mimeType,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    seconds,
  };
  if (seconds > longestSeconds) return facts;

  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: leanTarget(to) }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.isValid || conversion.discardedTracks.length > 0) throw unplayable();
  await conversion.execute();

  return facts;
}

const answer = await remux(workerData as RemuxJob).catch((error: unknown): RemuxAnswer => {
  // A full or failing disk is not the file's fault.
  if (error instanceof Error && 'syscall' in error) throw error;
  return { fault: (error instanceof UnusableFile ? error : damaged('video')).fault };
});
parentPort?.postMessage(answer);
