import { defineConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

export default defineConfig({
  ...base,
  test: {
    ...base.test,
    include: ['server/**/*.test.ts'],
    exclude: ['**/node_modules/**'],
    globalSetup: 'server/test/cluster/global-setup.ts',
    testTimeout: 120_000,
    maxWorkers: 2,
  },
});
