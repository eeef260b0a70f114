import { defineConfig } from '@playwright/test';

import base from '../../playwright.config';

/** Jobs for a release, too slow for every `npm test`. */
export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: '*.job.ts',
  outputDir: '../../test-results/release',
  globalSetup: '../support/build.ts',
  timeout: 30 * 60_000,
  workers: 1,
});
