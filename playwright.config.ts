import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './e2e/support/getChromiumLaunchOptions';

// Playwright stores the named group in `process.env`, where the workers read it.
const previewServer: PlaywrightTestConfig['webServer'] = {
  command: 'npm run dev -- --port 0',
  wait: { stdout: /Sixpip preview: (?<PREVIEW_URL>\S+)/ },
  timeout: 120_000,
};

export default defineConfig({
  webServer: process.env.PREVIEW_URL ? undefined : previewServer,
  globalSetup: './e2e/support/buildPreviewBundle.ts',
  outputDir: 'artifacts/playwright',
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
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
