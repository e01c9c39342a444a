import type { Page } from '@playwright/test';

import { defineScreenshots } from '../support/defineScreenshots';
import { openTab, pressButton } from '../support/previewPage';

const scenario = 'settings-default';
const DIALOG_TITLES = [
  'Mode',
  'Server',
  'Protocol',
  'Timeout',
  'Alert threshold',
  'Colour scheme',
  'Clock format',
  'Status line',
];

function openSettingsTab(page: Page) {
  return openTab(page, 'Settings');
}

async function openDialog(page: Page, title: string) {
  await openSettingsTab(page);
  await pressButton(page, new RegExp(`^${title},`));
}

defineScreenshots([
  { name: 'settings', scenario, runSteps: openSettingsTab, extraViewports: ['small', 'landscape'] },
  { name: 'settings-long-host', scenario: 'clock-extreme-values', runSteps: openSettingsTab },
  ...DIALOG_TITLES.map((title) => ({
    name: `settings-${title.toLowerCase().replace(' ', '-')}`,
    scenario,
    runSteps: (page: Page) => openDialog(page, title),
  })),
  {
    name: 'settings-feedback-and-about',
    scenario,
    async runSteps(page) {
      await openSettingsTab(page);
      await page.getByRole('switch', { name: 'Sync notification' }).click();
      await page.getByText('No account, no ads').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-interval-rejected',
    scenario,
    extraViewports: ['small', 'landscape'],
    async runSteps(page) {
      await openDialog(page, 'Interval');
      await page.getByRole('textbox').fill('5');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'settings-interval-pool-advice',
    scenario,
    async runSteps(page) {
      await openDialog(page, 'Interval');
      await pressButton(page, '15 min');
    },
  },
  {
    name: 'settings-server-test-passed',
    scenario,
    async runSteps(page) {
      await openDialog(page, 'Server');
      await pressButton(page, 'Test server');
    },
  },
  {
    name: 'settings-server-test-failed',
    scenario: 'clock-server-silent',
    async runSteps(page) {
      await openDialog(page, 'Server');
      await pressButton(page, 'Test server');
      await page.getByText('Server did not answer').waitFor();
    },
  },
  {
    name: 'settings-mode-no-root',
    scenario,
    async runSteps(page) {
      await openDialog(page, 'Mode');
      await page.getByRole('radio', { name: /^Root,/ }).click();
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'settings-write-failed',
    scenario,
    async runSteps(page) {
      await openSettingsTab(page);
      await page.evaluate(() => (window.preview.phone.keyValueStorage.shouldFailWrites = true));
      await page.getByRole('switch', { name: 'Sync on boot' }).click();
    },
  },
]);
