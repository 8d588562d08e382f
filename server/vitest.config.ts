import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: path.join(import.meta.dirname, '..'),
  test: {
    include: ['{server,contract}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'server/test/cluster/**'],
    globalSetup: 'server/test/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
