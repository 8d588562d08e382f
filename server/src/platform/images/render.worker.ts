import { answerJobs } from '../process-pool.ts';
import { damaged, UnusableFile, type FileFault } from '../unusable-file.ts';
import { render, type RenderedPicture } from './render.ts';

export interface RenderJob {
  file: string;
  opaque: boolean;
}

export type RenderAnswer = RenderedPicture | { fault: FileFault };

answerJobs<RenderJob, RenderAnswer>(({ file, opaque }) =>
  render(file, opaque).catch((error: unknown) => ({
    fault: (error instanceof UnusableFile ? error : damaged('picture')).fault,
  })),
);
