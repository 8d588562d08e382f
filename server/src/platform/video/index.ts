import { brokenUploadLimit, LIMITS } from '@creative-network/contract';
import pLimit from 'p-limit';
import { checkLimit, UnusableFile } from '../unusable-file.ts';
import { askWorker } from '../worker.ts';
import type { RemuxAnswer, RemuxJob, VideoFacts } from './remux.worker.ts';

const inTurn = pLimit(2);

/** Copies a video's picture and sound, untouched, into a new file with no tags that starts playing at once. */
export async function cleanVideo(from: string, to: string): Promise<VideoFacts> {
  // The limit is judged here, since loading the contract would add much to the thread's memory.
  const job: RemuxJob = { from, to, longestSeconds: LIMITS.videoSeconds + 1 };
  const answer = await inTurn(() =>
    askWorker<RemuxAnswer>(new URL('./remux.worker.ts', import.meta.url), job),
  );
  if ('fault' in answer) throw new UnusableFile(answer.fault);
  checkLimit(brokenUploadLimit('video', answer));
  return answer;
}
