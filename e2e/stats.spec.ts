import { expect, type Page } from '@playwright/test';

import { dragTouch, startTouchDrag } from './support/dragTouch';
import { openPreview, openTab, pressButton, test } from './support/previewPage';

test.use({ hasTouch: true });

async function openStats(page: Page, scenario: string) {
  await openPreview(page, scenario);
  await openTab(page, 'Stats');
  const chart = page.getByRole('slider', { name: 'Offset chart' });
  await chart.waitFor();
  return {
    chart,
    tooltip: chart.getByText('· Applied'),
    newestRow: page.getByRole('listitem', { name: /^14:20/ }),
  };
}

test('swiping away the only event shows the empty state', async ({ page }) => {
  const { newestRow } = await openStats(page, 'stats-one-event');
  await dragTouch(newestRow, -170, 0);

  await expect(page.getByText('No syncs yet — tap Sync now.')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(0);
});

test('a short swipe slides back and deletes nothing', async ({ page }) => {
  const { newestRow } = await openStats(page, 'stats-one-event');
  const endTouch = await startTouchDrag(newestRow, -50, 0);
  await expect(newestRow).not.toBeInViewport({ ratio: 0.99 });
  await endTouch();

  await expect(newestRow).toBeInViewport({ ratio: 0.99 });
});

test('Undo returns a swiped row to its closed position', async ({ page }) => {
  const { newestRow } = await openStats(page, 'stats-week');
  await dragTouch(newestRow, -170, 0);
  await pressButton(page, 'Undo');

  await expect(newestRow).toBeInViewport({ ratio: 0.99 });
});

test('Undo also closes the last row, whose view is not recycled', async ({ page }) => {
  await openStats(page, 'stats-identical');
  await page.setViewportSize({ width: 390, height: 1200 });
  const oldestRow = page.getByRole('listitem', { name: /^09:/ });
  await dragTouch(oldestRow, -170, 0);
  await pressButton(page, 'Undo');

  await expect(oldestRow).toBeInViewport({ ratio: 0.99 });
});

test('a row slides back when it cannot be deleted', async ({ page }) => {
  const { newestRow } = await openStats(page, 'stats-one-event');
  await page.evaluate(() => (window.preview.phone.database.shouldFailWrites = true));
  await dragTouch(newestRow, -170, 0);
  await page.getByText('Could not delete the sync').waitFor();

  await expect(newestRow).toBeInViewport({ ratio: 0.99 });
});

test('a tap on the chart inspects a point, and a second tap ends that', async ({ page }) => {
  const { chart, tooltip } = await openStats(page, 'stats-identical');
  await chart.tap();
  await expect(tooltip).toHaveText('+40 ms · Applied');
  await chart.tap();

  await expect(tooltip).toBeHidden();
});

test('a sideways drag on the chart inspects the point under the finger', async ({ page }) => {
  const { chart } = await openStats(page, 'stats-week');
  await dragTouch(chart, 158, 0);

  await expect(chart.getByText('9 Jan 2027, 14:20')).toBeVisible();
});

test('a vertical drag on the chart scrolls and inspects nothing', async ({ page }) => {
  const { chart, tooltip } = await openStats(page, 'stats-week');
  await dragTouch(chart, 0, -250);

  await expect(page.getByText('Drift per day', { exact: true })).not.toBeInViewport();
  await expect(tooltip).toBeHidden();
});

test('scrolling reaches the oldest day, several pages down', async ({ page }) => {
  const { newestRow } = await openStats(page, 'stats-week');
  await newestRow.hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Saturday, 2 January 2027')).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0] });
});
