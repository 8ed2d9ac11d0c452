import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,client,server,tools}/{src,test}/**/*.test.ts'],
    setupFiles: ['./vitest.setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
