import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, getLaunchOptions } from './e2e/support/browser';
import { PREVIEW_PAGE_URL, PREVIEW_PORT, SERVER_START_TIMEOUT_MS } from './e2e/support/server';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // One directory per run, because Playwright empties it at the start.
  outputDir: `test-results/${(process.env.ROMER_TEST_RUN_ID ??= String(Date.now()))}`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A busy machine can lose the browser process. A test that needed a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `node dev/startServer.js --port ${PREVIEW_PORT} --localhost`,
    url: PREVIEW_PAGE_URL,
    reuseExistingServer: true,
    timeout: SERVER_START_TIMEOUT_MS,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
