import { answerJobs } from '../src/platform/process-pool.ts';

answerJobs(async ({ value, crashes }: { value: number; crashes?: true }) => {
  if (crashes) process.kill(process.pid, 'SIGKILL');
  return { doubled: value * 2, pid: process.pid };
});
