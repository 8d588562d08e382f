import pLimit from 'p-limit';
import { UnusableFile } from '../unusable-file.ts';
import { askWorker } from '../worker.ts';
import type { RemuxAnswer, RemuxJob, VideoFacts } from './remux.worker.ts';

const inTurn = pLimit(2);

/** Copies a video's picture and sound, untouched, into a new file with no tags that starts playing at once. */
export async function cleanVideo(job: RemuxJob): Promise<VideoFacts> {
  const answer = await inTurn(() => askWorker<RemuxAnswer>(new URL('./remux.worker.ts', import.meta.url), job));
  if ('fault' in answer) throw new UnusableFile(answer.fault);
  return answer;
}
