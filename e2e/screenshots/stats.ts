import type { Page } from '@playwright/test';

import { defineScreenshots } from '../support/defineScreenshots';
import { dragTouch, startTouchDrag } from '../support/dragTouch';
import { openTab, pressButton } from '../support/previewPage';

type Step = (page: Page) => Promise<unknown>;

/** Returns a function that opens the Stats tab and then runs `steps`. */
function openStats(...steps: Step[]): Step {
  return async (page) => {
    await openTab(page, 'Stats');
    for (const runStep of steps) {
      await runStep(page);
    }
  };
}

function selectRange(name: string): Step {
  return (page) => page.getByRole('radio', { name }).click();
}

function inspectPoint(page: Page) {
  return page.getByRole('slider', { name: 'Offset chart' }).click();
}

function scrollToRows(page: Page) {
  return page.getByRole('heading', { name: 'Today' }).evaluate((day) => day.scrollIntoView());
}

function openMenu(page: Page) {
  return pressButton(page, 'More options');
}

async function openClearDialog(page: Page) {
  await page.getByRole('menuitem', { name: 'Clear all' }).click();
  await page.getByText('Clear all history?').waitFor();
}

async function failExport(page: Page) {
  await page.getByRole('slider').waitFor();
  await page.evaluate(() => (window.preview.phone.database.shouldFailReads = true));
  await pressButton(page, 'Export as CSV');
}

async function failSecondRead(page: Page) {
  await page.getByRole('slider').waitFor();
  await openTab(page, 'Clock');
  await page.evaluate(() => (window.preview.phone.database.shouldFailReads = true));
  await openTab(page, 'Stats');
}

defineScreenshots([
  ...['empty', 'loading', 'read-error', 'one-event', 'identical', 'stale', 'only-failures'].map(
    (state) => ({ name: `stats-${state}`, scenario: `stats-${state}`, runSteps: openStats() }),
  ),
  {
    name: 'stats-day',
    scenario: 'stats-week',
    runSteps: openStats(),
    extraViewports: ['small', 'landscape'],
  },
  { name: 'stats-week', scenario: 'stats-week', runSteps: openStats(selectRange('7 days')) },
  { name: 'stats-year', scenario: 'stats-year', runSteps: openStats(selectRange('All time')) },
  {
    name: 'stats-outlier',
    scenario: 'stats-outlier',
    runSteps: openStats(),
    extraViewports: ['small'],
  },
  {
    name: 'stats-long-host',
    scenario: 'stats-outlier',
    runSteps: openStats(scrollToRows),
    extraViewports: ['small'],
  },
  { name: 'stats-results', scenario: 'stats-every-result', runSteps: openStats(scrollToRows) },
  { name: 'stats-inspect', scenario: 'stats-week', runSteps: openStats(inspectPoint) },
  {
    name: 'stats-swipe',
    scenario: 'stats-week',
    runSteps: openStats((page) => startTouchDrag(page.getByRole('listitem').first(), -140, 0)),
  },
  {
    name: 'stats-undo',
    scenario: 'stats-week',
    runSteps: openStats((page) => dragTouch(page.getByRole('listitem').first(), -170, 0)),
  },
  { name: 'stats-menu', scenario: 'stats-week', runSteps: openStats(openMenu) },
  {
    name: 'stats-clear-all',
    scenario: 'stats-week',
    runSteps: openStats(openMenu, openClearDialog),
  },
  { name: 'stats-export-error', scenario: 'stats-week', runSteps: openStats(failExport) },
  { name: 'stats-partial-error', scenario: 'stats-week', runSteps: openStats(failSecondRead) },
]);
