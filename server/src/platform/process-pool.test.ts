import { expect, test } from 'vitest';
import { ProcessPool } from './process-pool.ts';

test('a process serves jobs in turn, and its crash fails only the job that it had', async () => {
  const pool = new ProcessPool(new URL('../../test/doubling.worker.ts', import.meta.url), 1);
  const jobs = [{ value: 1 }, { value: 2 }, { value: 3, crashes: true }, { value: 4 }];
  const [first, second, crashed, last] = await Promise.all(
    jobs.map((job) => pool.ask(job).catch((error) => error)),
  );

  expect([first.doubled, second.doubled, last.doubled]).toEqual([2, 4, 8]);
  expect(crashed.cause).toBe('It ended with SIGKILL');
  expect(second.pid).toBe(first.pid);
  expect(last.pid).not.toBe(first.pid);
});
