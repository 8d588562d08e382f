import type { Task } from '../tasks/task.ts';

export const dropSignInState: Task = {
  name: 'drop-sign-in-state',
  everySeconds: 600,
  async run(ctx) {
    await ctx.db.deleteFrom('sign_in_state').where('expires_at', '<=', ctx.clock.now()).execute();
    await ctx.db.deleteFrom('sign_in_attempts').where('resets_at', '<=', ctx.clock.now()).execute();
  },
};
