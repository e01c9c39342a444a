import { expect, type Page } from '@playwright/test';

import { openPreview, openTab, pressButton, test } from './support/previewPage';

const DARK_BACKGROUND = 'rgb(13, 20, 27)';
/** The measurement crosses real sockets, so it is near 90.5 s and not exact. */
const MEASURED_OFFSET = /^Your phone is 1 min 3[01] s ahead/;

async function syncWithClockAhead(page: Page) {
  await page.evaluate(() => window.preview.phone.clock.stepWallClock(90_500));
  await pressButton(page, 'Sync now');
  await page.getByText(MEASURED_OFFSET).waitFor();
}

async function chooseSetting(page: Page, title: RegExp, option: RegExp) {
  await pressButton(page, title);
  await page.getByRole('radio', { name: option }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('radio')).toHaveCount(0);
}

test.beforeEach('finish first launch', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow');
  await page.getByText('Not synced yet').waitFor();
});

test('Sync now measures the clock over the relay and real UDP', async ({ page }) => {
  await syncWithClockAhead(page);

  await pressButton(page, /pool\.ntp\.org/);

  await expect(page.getByText(/^127\.0\.123\.[1-4]$/)).toBeVisible();
});

test('the dark scheme and the 12-hour format survive a reload', async ({ page }) => {
  await openTab(page, 'Settings');
  await chooseSetting(page, /^Colour scheme/, /^Dark/);
  await chooseSetting(page, /^Clock format/, /^12/);

  await page.reload();

  await expect(page.getByRole('button', { name: /^Time, \d+:\d\d [AP]M$/ })).toBeVisible();
  await expect(page.locator('body')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test('the measured offset survives a reload', async ({ page }) => {
  await syncWithClockAhead(page);

  await page.reload();

  await expect(page.getByText(MEASURED_OFFSET)).toBeVisible();
});

test('the history survives a reload', async ({ page }) => {
  await syncWithClockAhead(page);
  // The browser's database saves on a timer.
  await page.waitForFunction(() => localStorage['preview.database']?.includes('"check"'));

  await page.reload();
  await openTab(page, 'Stats');

  await expect(page.getByLabel(/1 min 3[01] s.*pool\.ntp\.org/)).toBeVisible();
});

test('the reset parameter returns to first launch', async ({ page }) => {
  await page.goto('/?reset');

  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
});
