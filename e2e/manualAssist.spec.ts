import { expect, type Page } from '@playwright/test';

import { openPreview, openTab, pressButton, stopTimeAt, test } from './support/previewPage';

async function confirmTimeAt(page: Page, time: string, isoTime: string) {
  await pressButton(page, /^Time \d/);
  await page.getByLabel('Set time', { exact: true }).fill(time);
  await stopTimeAt(page, isoTime);
  await pressButton(page, 'OK');
  await pressButton(page, 'Back to Sixpip');
}

test.beforeEach('open the date settings of a phone that is 42 s ahead', async ({ page }) => {
  await openPreview(page, 'manual-assist');
  await stopTimeAt(page, '2027-01-09T13:40:30Z');
  await openTab(page, 'Sync');
  await pressButton(page, 'Set manually');
  await pressButton(page, 'Open date settings');
});

test('the overlay counts down to the next whole minute', async ({ page }) => {
  await stopTimeAt(page, '2027-01-09T13:40:52.500Z');

  await expect(page.getByRole('button', { name: /^8 Enter 14:41/ })).toBeVisible();
});

test('a tap dismisses the overlay and leaves the notification', async ({ page }) => {
  await pressButton(page, /Enter 14:41/);

  await expect(page.getByRole('button', { name: /Enter 14:41/ })).toBeHidden();
  await expect(page.getByRole('region', { name: 'Countdown' })).toContainText('Enter 14:41');
});

test('confirming the target on the minute sets the clock', async ({ page }) => {
  await confirmTimeAt(page, '14:41', '2027-01-09T13:41:00.200Z');

  await expect(page.getByText('Your clock is set')).toBeVisible();
});

test('confirming the target late reports the remaining offset', async ({ page }) => {
  await confirmTimeAt(page, '14:41', '2027-01-09T13:41:05Z');

  await expect(page.getByText(/^Still 5(\.0)? s behind$/)).toBeVisible();
});

test('a time picker that keeps the seconds leaves the offset', async ({ page }) => {
  await page.getByRole('switch', { name: 'Time picker resets seconds' }).uncheck();

  await confirmTimeAt(page, '14:41', '2027-01-09T13:41:00.200Z');

  await expect(page.getByText(/^Still 42(\.0)? s ahead$/)).toBeVisible();
});
