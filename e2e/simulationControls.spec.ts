import { text } from 'node:stream/consumers';

import { expect, type Page } from '@playwright/test';

import { FIRST_RENDER_TIMEOUT_MS, pressButton, test } from './support/previewPage';

test.use({ viewport: { width: 1280, height: 900 } });

async function openWideLayout(page: Page, scenario: string) {
  await page.goto(`/?scenario=${scenario}`);
  const app = page.getByTitle('Simulated phone').contentFrame();
  await app.getByRole('tab', { name: 'Clock' }).waitFor({ timeout: FIRST_RENDER_TIMEOUT_MS });
  return app;
}

test('a background check posts an alert that opens Set manually', async ({ page }) => {
  const app = await openWideLayout(page, 'clock-never-synced');
  await page.getByLabel('Notification access').selectOption('Allowed');
  await page.getByLabel('Offset in seconds').fill('45');
  await pressButton(page, 'Ahead');

  await pressButton(page, 'Run background check');
  await pressButton(page, /^Clock is off by 45 s — tap to set/);

  await expect(app.getByRole('button', { name: 'Open date settings' })).toBeVisible();
});

test('a rooted phone that reboots to 1970 is corrected', async ({ page }) => {
  const app = await openWideLayout(page, 'sync-root-never-synced');

  await pressButton(page, 'Reboot to 1970');

  await expect(app.getByText('Saturday, 9 January')).toBeVisible();
  await expect(page.getByText(/^(Exact|0\.\d+ s (ahead|behind))$/)).toBeVisible();
});

test('a reboot without a network leaves the time unchecked', async ({ page }) => {
  const app = await openWideLayout(page, 'clock-synced');
  await page.getByRole('switch', { name: 'Network' }).uncheck();

  await pressButton(page, 'Reboot');

  await expect(
    app.getByRole('button', { name: 'Not checked since restart', exact: true }),
  ).toBeVisible();
});

test('the shared history can be downloaded', async ({ page }) => {
  const app = await openWideLayout(page, 'stats-one-event');
  await app.getByRole('tab', { name: 'Stats' }).click();
  await app.getByRole('button', { name: 'Export as CSV' }).click();

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, /^Download .+\.csv$/);
  const download = await downloadPromise;

  expect(await text(await download.createReadStream())).toContain(',pool.ntp.org,');
});

test('only the app shows when the window narrows to phone width', async ({ page }) => {
  await openWideLayout(page, 'clock-synced');

  await page.setViewportSize({ width: 390, height: 844 });

  await expect(page.getByLabel('Simulation controls')).toBeHidden();
  expect(await page.getByTitle('Simulated phone').boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 390,
    height: 844,
  });
});
