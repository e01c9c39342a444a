import type { Page } from '@playwright/test';

import { defineScreenshots } from '../support/defineScreenshots';
import { openTab, pressButton, stopTimeAt } from '../support/previewPage';

async function openAssist(page: Page) {
  await openTab(page, 'Sync');
  await pressButton(page, 'Set manually');
}

async function openCountdownAt(page: Page, isoTime: string) {
  await stopTimeAt(page, isoTime);
  await openAssist(page);
}

async function openDateSettings(page: Page) {
  await openAssist(page);
  await pressButton(page, 'Open date settings');
  await page.waitForFunction(() => window.preview.phone.systemSettings.visiblePage !== null);
}

function returnWithOffset(page: Page, remainingOffsetMs: number) {
  return page.evaluate((offsetMs) => {
    const { clock, systemSettings } = window.preview.phone;
    clock.setWallClock(clock.getTrueTimeMs() - offsetMs);
    systemSettings.closePage();
  }, remainingOffsetMs);
}

function openFullScreenClock(page: Page) {
  return pressButton(page, 'Full-screen clock');
}

defineScreenshots([
  {
    name: 'manual-assist',
    scenario: 'manual-assist',
    runSteps: (page) => openCountdownAt(page, '2027-01-09T13:32:48.200Z'),
    extraViewports: ['small', 'landscape'],
  },
  {
    name: 'manual-assist-wrong-year',
    scenario: 'manual-assist-wrong-year',
    runSteps: (page) => openCountdownAt(page, '2027-01-09T21:47:57.200Z'),
    extraViewports: ['small'],
  },
  {
    name: 'manual-assist-permissions',
    scenario: 'manual-assist-permissions',
    async runSteps(page) {
      await openAssist(page);
      await page.getByText('Some phones hide overlays').scrollIntoViewIfNeeded();
    },
    extraViewports: ['small'],
  },
  ...[
    'manual-assist-keeps-seconds',
    'manual-assist-clocks-go-back',
    'manual-assist-offline',
    'manual-assist-never-synced',
    'manual-assist-silent-server',
  ].map((scenario) => ({ name: scenario, scenario, runSteps: openAssist })),
  {
    name: 'manual-assist-launch-failed',
    scenario: 'manual-assist',
    async runSteps(page) {
      await page.evaluate(() => {
        window.preview.phone.systemSettings.openPage = () =>
          Promise.reject(new Error('No activity'));
        window.preview.phone.countdownOverlay.isOverlayPermitted = false;
      });
      await openAssist(page);
      await pressButton(page, 'Open date settings');
    },
  },
  {
    name: 'manual-assist-checking',
    scenario: 'manual-assist',
    async runSteps(page) {
      await openDateSettings(page);
      await page.evaluate(() => {
        window.preview.phone.udpTransport.configureAllServers({ response: 'silent' });
        return window.preview.services.settings.saveValues({ timeoutMs: 30_000 });
      });
      await returnWithOffset(page, 240);
    },
  },
  {
    name: 'manual-assist-done',
    scenario: 'manual-assist-wrong-year',
    async runSteps(page) {
      await openDateSettings(page);
      await returnWithOffset(page, 240);
      await page.getByRole('heading', { name: 'Your clock is set' }).waitFor();
    },
    extraViewports: ['small', 'landscape'],
  },
  {
    name: 'manual-assist-still-off',
    scenario: 'manual-assist',
    async runSteps(page) {
      await openDateSettings(page);
      await returnWithOffset(page, 3400);
      await page.getByRole('heading', { name: 'Still 3.4 s behind' }).waitFor();
    },
  },
  {
    name: 'manual-assist-unchanged',
    scenario: 'manual-assist',
    async runSteps(page) {
      await openDateSettings(page);
      await page.evaluate(() => window.preview.phone.systemSettings.closePage());
      await page.getByText('The clock was not changed').waitFor();
    },
  },
  {
    name: 'manual-assist-check-failed',
    scenario: 'manual-assist',
    async runSteps(page) {
      await openDateSettings(page);
      await page.evaluate(() => window.preview.phone.networkMonitor.setConnected(false));
      await returnWithOffset(page, 240);
    },
  },
  {
    name: 'full-screen-clock',
    scenario: 'full-screen-clock',
    runSteps: openFullScreenClock,
    extraViewports: ['small', 'landscape'],
  },
  {
    name: 'full-screen-clock-utc',
    scenario: 'full-screen-clock',
    async runSteps(page) {
      await page.evaluate(() => {
        window.preview.services.pipSignal.setToggle(true);
        return window.preview.services.settings.saveValues({ clock24: false });
      });
      await stopTimeAt(page, '2027-01-09T12:22:57.400Z');
      await openFullScreenClock(page);
      await page.getByRole('radio', { name: 'UTC' }).click();
    },
    extraViewports: ['landscape'],
  },
  {
    name: 'full-screen-clock-never-synced',
    scenario: 'manual-assist-never-synced',
    runSteps: openFullScreenClock,
  },
]);
