import { expect, type Page, test as baseTest } from '@playwright/test';

const BROWSER_ONLY_WARNINGS = [
  // From react-native-web, for props that libraries pass and that are valid on Android.
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  // From Chromium's software renderer, on a page with a Skia canvas.
  /^\[\.WebGL-\w+\]GL Driver Message .*: GPU stall due to ReadPixels/,
];

export const FIRST_RENDER_TIMEOUT_MS = 90_000;

/** A test fails if its page throws, or logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'warning' || message.type() === 'error';
      if (isProblem && !BROWSER_ONLY_WARNINGS.some((pattern) => pattern.test(message.text()))) {
        problems.push(message.text());
      }
    });
    // Without Metro's sockets, saving a file does not reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});

    await runTest(page);

    expect(problems, 'page errors and console warnings').toEqual([]);
  },
});

/** Resolves once the app has rendered. Without `scenario`, the page is the persistent install. */
export async function openPreview(page: Page, scenario?: string) {
  const startupFailure = new Promise((_, reject) => page.once('pageerror', reject));
  const appRoot = page.locator('#app > *').first();
  const firstRender = page
    .goto(scenario === undefined ? '/' : `/?scenario=${scenario}`)
    .then(() => appRoot.waitFor({ state: 'attached', timeout: FIRST_RENDER_TIMEOUT_MS }));
  await Promise.race([firstRender, startupFailure]);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: 'Clock' | 'Sync' | 'Stats' | 'Settings') {
  return page.getByRole('tab', { name }).click();
}

export function stopTimeAt(page: Page, isoTime: string) {
  return page.evaluate((time) => window.preview.trueTime.stopAt(time), isoTime);
}
