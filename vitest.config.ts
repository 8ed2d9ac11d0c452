import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,client,server,tools}/{src,test}/**/*.test.ts'],
    setupFiles: ['./vitest.setup.ts'],
    // The default leaves a core idle, which on two cores is half of them.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
