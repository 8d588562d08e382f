import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context.ts';
import { contestLeadership } from '../platform/database/leadership.ts';
import type { Task } from './task.ts';

const TICK_MS = 1000;
const RETRY_WITHIN_SECONDS = 60;

/**
 * Runs each task at once and then on its period, never overlapping itself. Of the servers that share a database
 * one runs them all, and another takes over when it goes. Returns the function that stops them and waits.
 */
export function startTasks(ctx: Context, tasks: Task[]): () => Promise<void> {
  const leadership = contestLeadership(ctx.config.database);
  const stopping = new AbortController();
  const running = new Map<Task, Promise<void>>();
  const dueAt = new Map<Task, number>();

  async function run(task: Task): Promise<void> {
    const log = ctx.log.child({ task: task.name });
    const startedAt = performance.now();
    let waitSeconds = task.everySeconds;
    try {
      await task.run({ ...ctx, log });
    } catch (error) {
      log.error({ err: error }, 'a background task failed');
      waitSeconds = Math.min(waitSeconds, RETRY_WITHIN_SECONDS);
    }
    dueAt.set(task, startedAt + waitSeconds * 1000);
    running.delete(task);
  }

  async function loop(): Promise<void> {
    const { signal } = stopping;
    // Keeps ticking while it stops, so that the lead is not lost with a task still running.
    while (!signal.aborted || running.size > 0) {
      if ((await leadership.claim()) && !signal.aborted) {
        const due = tasks.filter((task) => !running.has(task) && (dueAt.get(task) ?? 0) <= performance.now());
        for (const task of due) running.set(task, Promise.resolve(task).then(run));
      }
      await (signal.aborted
        ? Promise.race([sleep(TICK_MS), Promise.all(running.values())])
        : sleep(TICK_MS, undefined, { signal }).catch(() => undefined));
    }
    await leadership.resign();
  }

  const finished = loop();
  return () => {
    stopping.abort();
    return finished;
  };
}
