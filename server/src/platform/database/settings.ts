/** What every connection runs with, on both databases. */
export const SESSION_SETTINGS = [
  'timezone=UTC',
  // Compiling a statement, or starting processes to share it, costs more than ours take to run.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default suits spinning disks, and has the planner pass over indexes.
  'random_page_cost=1.1',
];
