import { ProcessPool } from '../process-pool.ts';
import { UnusableFile } from '../unusable-file.ts';
import type { RenderedPicture } from './render.ts';
import type { RenderAnswer, RenderJob } from './render.worker.ts';

// A large picture takes hundreds of megabytes, and the allocator keeps them for as long as its process lives.
const renderers = new ProcessPool<RenderJob, RenderAnswer>(new URL('./render.worker.ts', import.meta.url), 2);

/** Makes every size of a picture: upright, in sRGB, with no tags but its credits. An `opaque` one is a still JPEG. */
export async function renderPicture(file: string, { opaque = false } = {}): Promise<RenderedPicture> {
  const answer = await renderers.ask({ file, opaque });
  if ('fault' in answer) throw new UnusableFile(answer.fault);
  return answer;
}
