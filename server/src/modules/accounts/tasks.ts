import type { Task } from '../../tasks/task.ts';

export const dropExpiredSessions: Task = {
  name: 'drop-expired-sessions',
  everySeconds: 3_600,
  async run(ctx) {
    await ctx.db.deleteFrom('sessions').where('expires_at', '<=', ctx.clock.now()).execute();
  },
};
