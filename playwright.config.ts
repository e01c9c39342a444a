import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './e2e/support/getChromiumLaunchOptions';

export default defineConfig({
  outputDir: 'artifacts/playwright',
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
