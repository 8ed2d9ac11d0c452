import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,client,server,tools}/{src,test}/**/*.test.ts'],
    setupFiles: ['./vitest.setup.ts'],
    // The default leaves a core idle, which on two cores is half of them.
    maxWorkers: '100%',
    // No module keeps state of a test's, and importing them anew for each file took a third of the run.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
