import { pino } from 'pino';
import { expect, test } from 'vitest';
import { startTasks } from './runner.ts';

test('a failing task is tried again, a slow one never overlaps itself, and stopping waits for it', async () => {
  const ctx = { config: { database: { kind: 'memory' } }, log: pino({ level: 'silent' }) };
  const runs = { failing: 0, slow: 0, rare: 0 };
  let finishSlow;
  const stop = startTasks(ctx, [
    { name: 'failing', everySeconds: 0, run: () => Promise.reject(new Error(`Run ${++runs.failing}`)) },
    {
      name: 'slow',
      everySeconds: 0,
      run: () => new Promise((resolve) => (runs.slow++, (finishSlow = resolve))),
    },
    { name: 'rare', everySeconds: 3600, run: async () => void runs.rare++ },
  ]);
  await expect.poll(() => runs.failing, { timeout: 30_000 }).toBeGreaterThan(1);
  expect(runs).toMatchObject({ slow: 1, rare: 1 });

  const stopped = stop().then(() => 'stopped');
  expect(await Promise.race([stopped, new Promise((resolve) => setTimeout(resolve, 20, 'waiting'))])).toBe(
    'waiting',
  );
  finishSlow();
  await stopped;
});
