import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_CONTEXT } from './scripts/preview/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './scripts/preview/setUpPreview.ts',
  // A station is played with its real audio, which takes several minutes.
  timeout: 600_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    ...PHONE_CONTEXT,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
