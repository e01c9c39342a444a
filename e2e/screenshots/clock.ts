import { defineScreenshots } from '../support/defineScreenshots';
import { openTab, pressButton } from '../support/previewPage';

defineScreenshots([
  { name: 'clock-never-synced', scenario: 'clock-never-synced' },
  { name: 'clock-synced', scenario: 'clock-synced', extraViewports: ['small', 'landscape'] },
  { name: 'clock-12-hour', scenario: 'clock-12-hour', extraViewports: ['small', 'landscape'] },
  { name: 'clock-extreme-values', scenario: 'clock-extreme-values' },
  { name: 'clock-after-restart', scenario: 'clock-after-restart', extraViewports: ['small'] },
  { name: 'clock-reset-to-1970', scenario: 'clock-reset-to-1970' },
  { name: 'clock-storage-unreadable', scenario: 'clock-storage-unreadable' },
  {
    name: 'clock-menu',
    scenario: 'clock-synced',
    extraViewports: ['small', 'landscape'],
    runSteps: (page) => pressButton(page, 'More options'),
  },
  {
    name: 'clock-server-details',
    scenario: 'clock-synced',
    extraViewports: ['small', 'landscape'],
    runSteps: (page) => pressButton(page, /pool\.ntp\.org/),
  },
  {
    name: 'clock-server-details-empty',
    scenario: 'clock-never-synced',
    runSteps: (page) => pressButton(page, /pool\.ntp\.org/),
  },
  {
    name: 'clock-server-details-long-host',
    scenario: 'clock-extreme-values',
    runSteps: (page) => pressButton(page, /university/),
  },
  {
    name: 'clock-syncing',
    scenario: 'clock-synced',
    async runSteps(page) {
      await page.evaluate(() => window.preview.services.settings.saveValues({ protocol: 'burst' }));
      await pressButton(page, 'Sync now');
      await page.getByText('Sample 8 of 24').waitFor();
    },
  },
  {
    name: 'clock-root-denied',
    scenario: 'sync-root-revoked',
    runSteps: (page) => pressButton(page, 'Not now'),
  },
  {
    name: 'clock-timeout',
    scenario: 'clock-server-silent',
    async runSteps(page) {
      await pressButton(page, 'Sync now');
      await page.getByText('Server did not answer in 2 s').waitFor();
    },
  },
  {
    name: 'clock-no-network',
    scenario: 'clock-synced',
    async runSteps(page) {
      await page.evaluate(() => window.preview.phone.networkMonitor.setConnected(false));
      await pressButton(page, 'Sync now');
    },
  },
  {
    name: 'clock-unresolved-host',
    scenario: 'clock-synced',
    async runSteps(page) {
      await page.evaluate(() => (window.preview.phone.dnsResolver.shouldFail = true));
      await page.evaluate(() =>
        window.preview.services.settings.saveValues({ server: 'time.example' }),
      );
      await pressButton(page, 'Sync now');
    },
  },
  {
    name: 'clock-bad-reply',
    scenario: 'clock-synced',
    async runSteps(page) {
      await page.evaluate(() =>
        window.preview.phone.udpTransport.configureAllServers({ response: 'unsynchronized' }),
      );
      await pressButton(page, 'Sync now');
      await page.getByText('Try again', { exact: true }).waitFor();
    },
  },
  {
    name: 'clock-pips-need-sync',
    scenario: 'clock-never-synced',
    runSteps: (page) => pressButton(page, 'Turn pips on'),
  },
  {
    name: 'clock-render-error',
    scenario: 'clock-synced',
    async runSteps(page) {
      await page.evaluate(() => {
        // React logs the error that the boundary catches.
        console.error = () => {};
        window.preview.phone.systemSettings.isAutoTimeEnabled = () => {
          throw new Error('Simulated render failure');
        };
      });
      await openTab(page, 'Sync');
      await page.getByText('Something went wrong').waitFor();
    },
  },
]);
