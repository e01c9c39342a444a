import { expect } from '@playwright/test';

import { openPreview, openTab, pressButton, test } from './support/previewPage';

test.use({ viewport: { width: 568, height: 320 } });

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'settings-default');
  await openTab(page, 'Settings');
});

test('a dialog in a short window scrolls to its validation error', async ({ page }) => {
  await pressButton(page, /^Interval,/);
  await page.getByRole('textbox').fill('5');

  await pressButton(page, 'Save');

  await expect(page.getByText('15 min–24 h', { exact: true })).toBeInViewport({ ratio: 0.9 });
});

test('a dialog in a short window scrolls to the reason for a refused choice', async ({ page }) => {
  await pressButton(page, /^Mode,/);
  await page.getByRole('radio', { name: /^Root,/ }).click();

  await pressButton(page, 'Save');

  await expect(page.getByText('No root access found')).toBeInViewport();
});
