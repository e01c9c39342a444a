import type { Page } from '@playwright/test';

import { defineScreenshots } from '../support/defineScreenshots';
import { openTab, pressButton } from '../support/previewPage';

async function openTimeZone(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^(Follow system|Auto by location|Chosen zone|Custom offset), /);
}

async function openPicker(page: Page, query: string) {
  await openTimeZone(page);
  await page.getByRole('radio', { name: 'Chosen zone' }).click();
  await page.getByLabel('Search zones').fill(query);
}

async function openOffsetDialog(page: Page) {
  await openTimeZone(page);
  await page.getByRole('radio', { name: 'Custom offset' }).click();
}

const SCREEN_STATES = [
  'system',
  'offset',
  'offset-unsupported',
  'outdated',
  'travel',
  'denied',
  'blocked',
  'locating',
  'location-off',
  'no-fix',
  'no-play-services',
  'root',
  'root-prompt',
  'root-alias',
];

defineScreenshots([
  ...SCREEN_STATES.map((state) => ({
    name: `time-zone-${state}`,
    scenario: `time-zone-${state}`,
    runSteps: openTimeZone,
  })),
  {
    name: 'time-zone-chosen',
    scenario: 'time-zone-chosen',
    extraViewports: ['small', 'landscape'],
    runSteps: openTimeZone,
  },
  {
    name: 'time-zone-border',
    scenario: 'time-zone-border',
    extraViewports: ['small'],
    runSteps: openTimeZone,
  },
  {
    name: 'time-zone-write-failed',
    scenario: 'time-zone-border',
    async runSteps(page) {
      await openTimeZone(page);
      await page.evaluate(() => (window.preview.phone.keyValueStorage.shouldFailWrites = true));
      await pressButton(page, /Lisbon/);
    },
  },
  {
    name: 'time-zone-root-failed',
    scenario: 'time-zone-root-failed',
    async runSteps(page) {
      await page.getByText('Could not set your phone’s zone').waitFor();
      await openTimeZone(page);
    },
  },
  { name: 'time-zone-banner-clock', scenario: 'time-zone-travel' },
  {
    name: 'time-zone-banner-settings',
    scenario: 'time-zone-denied',
    runSteps: (page) => openTab(page, 'Settings'),
  },
  {
    name: 'time-zone-picker',
    scenario: 'time-zone-chosen',
    extraViewports: ['small', 'landscape'],
    runSteps: (page) => openPicker(page, ''),
  },
  {
    name: 'time-zone-picker-search',
    scenario: 'time-zone-system',
    runSteps: (page) => openPicker(page, 'ind'),
  },
  {
    name: 'time-zone-picker-empty',
    scenario: 'time-zone-system',
    runSteps: (page) => openPicker(page, 'Atlantis'),
  },
  {
    name: 'time-zone-dialog',
    scenario: 'time-zone-system',
    extraViewports: ['small'],
    runSteps: openOffsetDialog,
  },
  {
    name: 'time-zone-dialog-error',
    scenario: 'time-zone-system',
    async runSteps(page) {
      await openOffsetDialog(page);
      await page.getByLabel('Offset from UTC').fill('+5:20');
      await pressButton(page, 'Save');
    },
  },
]);
