import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';
import base from '../../vitest.config.ts';

const isSlow = ({ moduleId }: TestSpecification) => /crashes|bad-input/.test(moduleId);

/** Vitest starts with the largest files, which would leave the slowest one running alone at the end. */
class SlowestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    return (await super.sort(files)).sort((a, b) => Number(isSlow(b)) - Number(isSlow(a)));
  }
}

export default defineConfig({
  ...base,
  test: {
    ...base.test,
    include: ['server/**/*.test.ts'],
    // The demo always has an embedded database.
    exclude: ['**/node_modules/**', 'server/src/demo/**'],
    sequence: { sequencer: SlowestFirst },
    globalSetup: 'server/test/cluster/global-setup.ts',
    testTimeout: 120_000,
    maxWorkers: 2,
  },
});
