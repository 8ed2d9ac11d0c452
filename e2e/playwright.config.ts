import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { browserOptions } from '../tools/src/build/browser';

export default defineConfig({
  globalSetup: './support/build-app.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 402, height: 874 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    // Each test would copy the whole build into a cache. Those about starting offline allow it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: browserOptions(),
  },
});
