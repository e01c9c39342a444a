import { defineScreenshots } from '../support/defineScreenshots';
import { openTab } from '../support/previewPage';

defineScreenshots([
  {
    name: 'settings-default',
    scenario: 'settings-default',
    runSteps: (page) => openTab(page, 'Settings'),
  },
]);
