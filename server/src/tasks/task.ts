import type { Context } from '../context.ts';

/** A periodic sweep. It finds its work in the tables, so it is safe to stop at any point and run again. */
export interface Task {
  name: string;
  everySeconds: number;
  run(ctx: Context): Promise<void>;
}
