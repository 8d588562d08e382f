import { fork, type ChildProcess } from 'node:child_process';
import { tmpdir } from 'node:os';
import { Worker, type WorkerOptions } from 'node:worker_threads';

// The build puts each `*.worker.ts` beside the bundle as JavaScript; from source, tsx compiles it.
const isBuilt = import.meta.url.endsWith('.js');
const built = (source: URL): URL => new URL(source.href.replace(/\.ts$/, '.js'));

/** Starts a thread from `new URL('./name.worker.ts', import.meta.url)`. */
export function startWorker(source: URL, options: WorkerOptions = {}): Worker {
  if (isBuilt) return new Worker(built(source), options);
  const loader = `import('tsx/esm/api').then((tsx) => (tsx.register(), import(${JSON.stringify(source.href)})))`;
  return new Worker(loader, { ...options, eval: true, execArgv: [] });
}

/** The same, as a process. What it prints stays out of the log, unless it is an error. */
export function forkWorker(source: URL): ChildProcess {
  return fork(isBuilt ? built(source) : source, {
    execArgv: isBuilt ? [] : ['--import', 'tsx'],
    // It gets none of the server's settings or secrets. With this threshold, glibc gives freed large blocks back.
    env: { MALLOC_MMAP_THRESHOLD_: String(128 * 1024), TMPDIR: tmpdir() },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    serialization: 'advanced',
  });
}

/** Runs a thread for its one message. Ending it gives back all the memory that the work took. */
export async function askWorker<Answer>(source: URL, workerData: unknown): Promise<Answer> {
  const worker = startWorker(source, {
    workerData,
    // What decoders print stays out of the log.
    stdout: true,
    // A small nursery is collected often, so spent buffers do not pile up.
    resourceLimits: { maxYoungGenerationSizeMb: 1 },
  });
  try {
    return await new Promise<Answer>((resolve, reject) => {
      worker.once('message', resolve).once('error', reject);
      worker.once('exit', () => reject(new Error('A worker ended without an answer')));
    });
  } finally {
    await worker.terminate();
  }
}
