import { defineScreenshots } from '../support/defineScreenshots';
import { pressButton } from '../support/previewPage';

defineScreenshots([
  {
    name: 'first-launch-absent',
    scenario: 'first-launch-absent',
    extraViewports: ['small', 'landscape'],
  },
  { name: 'first-launch-granted', scenario: 'first-launch-granted' },
  { name: 'first-launch-denied', scenario: 'first-launch-denied' },
  { name: 'first-launch-probing', scenario: 'first-launch-probing' },
  {
    name: 'first-launch-invalid-server',
    scenario: 'first-launch-absent',
    async runSteps(page) {
      await page.getByRole('radio', { name: /Another server/ }).click();
      await page.getByRole('textbox').fill('192.168.1');
      await pressButton(page, 'Continue');
    },
  },
  {
    name: 'first-launch-notifications',
    scenario: 'first-launch-absent',
    runSteps: (page) => pressButton(page, 'Continue'),
  },
]);
