import type { Page } from '@playwright/test';

import { defineScreenshots } from '../support/defineScreenshots';
import { openTab, pressButton } from '../support/previewPage';

function openSyncTab(page: Page) {
  return openTab(page, 'Sync');
}

defineScreenshots([
  {
    name: 'sync-root',
    scenario: 'sync-root',
    runSteps: openSyncTab,
    extraViewports: ['small', 'landscape'],
  },
  { name: 'sync-root-never-synced', scenario: 'sync-root-never-synced', runSteps: openSyncTab },
  { name: 'sync-root-set-failed', scenario: 'sync-root-set-failed', runSteps: openSyncTab },
  { name: 'sync-rootless-offer', scenario: 'sync-root-revoked' },
  {
    name: 'sync-root-revoked',
    scenario: 'sync-root-revoked',
    async runSteps(page) {
      await pressButton(page, 'Not now');
      await openSyncTab(page);
    },
  },
  {
    name: 'sync-root-in-progress',
    scenario: 'sync-root',
    async runSteps(page) {
      await page.evaluate(() =>
        window.preview.phone.udpTransport.configureAllServers({ response: 'silent' }),
      );
      await openSyncTab(page);
      await pressButton(page, 'Sync now');
    },
  },
  {
    name: 'sync-root-auto-time-consent',
    scenario: 'sync-root',
    async runSteps(page) {
      await openSyncTab(page);
      await pressButton(page, 'Turn it off');
    },
  },
  {
    name: 'sync-rootless',
    scenario: 'sync-rootless',
    runSteps: openSyncTab,
    extraViewports: ['small', 'landscape'],
  },
  { name: 'sync-rootless-never-synced', scenario: 'clock-never-synced', runSteps: openSyncTab },
  { name: 'sync-rootless-after-restart', scenario: 'clock-after-restart', runSteps: openSyncTab },
  { name: 'sync-rootless-12-hour', scenario: 'clock-12-hour', runSteps: openSyncTab },
  { name: 'sync-rootless-extreme-values', scenario: 'clock-extreme-values', runSteps: openSyncTab },
  {
    name: 'sync-rootless-restricted',
    scenario: 'sync-rootless-restricted',
    async runSteps(page) {
      await openSyncTab(page);
      await page.getByText('Open date settings').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'sync-rootless-no-network',
    scenario: 'sync-rootless',
    async runSteps(page) {
      await page.evaluate(() => window.preview.phone.networkMonitor.setConnected(false));
      await openSyncTab(page);
      await pressButton(page, 'Sync now');
    },
  },
  {
    name: 'sync-root-probing',
    scenario: 'sync-root-revoked',
    async runSteps(page) {
      await pressButton(page, 'Not now');
      await page.evaluate(() => (window.preview.phone.suLauncher.access = 'unanswered'));
      await openSyncTab(page);
      await pressButton(page, 'Check root again');
    },
  },
  {
    name: 'sync-root-hibernation',
    scenario: 'sync-root',
    async runSteps(page) {
      await page.evaluate(() => (window.preview.phone.systemSettings.hibernation = true));
      await openSyncTab(page);
      await page.getByText('Open app settings').scrollIntoViewIfNeeded();
    },
  },
]);
