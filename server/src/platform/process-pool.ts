import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import pLimit, { type LimitFunction } from 'p-limit';
import { forkWorker } from './worker.ts';

const IDLE_MS = 10_000;

/**
 * Runs jobs in other processes, one at a time in each, so that their memory and their crashes are not the server's.
 * A process starts when it is needed, and ends once it has been idle for a while.
 */
export class ProcessPool<Job extends object, Answer> {
  readonly #inTurn: LimitFunction;
  readonly #idle = new Map<ChildProcess, NodeJS.Timeout>();

  /** `source` is a `*.worker.ts` that calls `answerJobs`. */
  constructor(
    private readonly source: URL,
    size: number,
  ) {
    this.#inTurn = pLimit(size);
  }

  ask(job: Job): Promise<Answer> {
    return this.#inTurn(async () => {
      const child = this.#wake() ?? (await this.#start());
      const ended = new AbortController();
      const abort = (): void => ended.abort(`It ended with ${child.signalCode ?? child.exitCode}`);
      child.once('exit', abort).send(job);
      const [answer] = await once(child, 'message', { signal: ended.signal });
      this.#rest(child.off('exit', abort));
      return answer as Answer;
    });
  }

  async #start(): Promise<ChildProcess> {
    const child = forkWorker(this.source);
    await once(child, 'spawn');
    return child.once('disconnect', () => this.#forget(child));
  }

  #wake(): ChildProcess | undefined {
    const child = [...this.#idle.keys()].at(-1);
    if (!child) return undefined;
    this.#forget(child);
    child.ref();
    child.channel?.ref();
    return child;
  }

  /** An idle process does not keep this one from ending. */
  #rest(child: ChildProcess): void {
    this.#idle.set(child, setTimeout(() => this.#dismiss(child), IDLE_MS).unref());
    child.unref();
    child.channel?.unref();
  }

  #dismiss(child: ChildProcess): void {
    this.#forget(child);
    child.kill('SIGKILL');
  }

  #forget(child: ChildProcess): void {
    clearTimeout(this.#idle.get(child));
    this.#idle.delete(child);
  }
}

/** Makes this process one of a pool's. It ends with its parent. */
export function answerJobs<Job, Answer>(work: (job: Job) => Promise<Answer>): void {
  // These reach the whole process group, while the server still finishes the requests that have begun.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('disconnect', () => process.exit());
  process.on('message', (job) => void work(job as Job).then((answer) => process.send?.(answer)));
}
