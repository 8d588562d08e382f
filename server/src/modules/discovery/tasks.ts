import type { Task } from '../../tasks/task.ts';

export const dropUnusedRankings: Task = {
  name: 'drop-unused-rankings',
  everySeconds: 60,
  async run(ctx) {
    await ctx.db.deleteFrom('rankings').where('kept_until', '<=', ctx.clock.now()).execute();
  },
};
