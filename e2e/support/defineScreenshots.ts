import type { Page } from '@playwright/test';

import { openPreview, test } from './previewPage';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
/** Longer than the app's entry animations and one tick of its clocks. */
const SETTLE_DELAY_MS = 1100;

const EXTRA_VIEWPORTS = {
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
};

interface ScreenshotState {
  /** The file is `<name>-<scheme>.png`, or `<name>-<viewport>-<scheme>.png`. */
  name: string;
  scenario: string;
  /** Brings the page to the state. `page.evaluate` reaches the phone through `window.preview`. */
  runSteps?(page: Page): Promise<unknown>;
  /** Captured in addition to 390×844. */
  extraViewports?: (keyof typeof EXTRA_VIEWPORTS)[];
}

/** One page load serves both schemes, because the app follows the system scheme as it changes. */
async function captureState(page: Page, state: ScreenshotState, fileStem: string) {
  await openPreview(page, state.scenario);
  await state.runSteps?.(page);
  // A phone has no hover state.
  await page.mouse.move(-1, -1);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileStem}-${colorScheme}.png` });
  }
}

export function defineScreenshots(states: ScreenshotState[]) {
  for (const state of states) {
    test(state.name, ({ page }) => captureState(page, state, state.name));

    for (const viewportName of state.extraViewports ?? []) {
      const fileStem = `${state.name}-${viewportName}`;
      test(fileStem, async ({ page }) => {
        await page.setViewportSize(EXTRA_VIEWPORTS[viewportName]);
        await captureState(page, state, fileStem);
      });
    }
  }
}
