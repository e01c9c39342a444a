import { defineScreenshots } from '../support/defineScreenshots';
import { openTab } from '../support/previewPage';

defineScreenshots([
  {
    name: 'time-zone-system',
    scenario: 'time-zone-system',
    runSteps: (page) => openTab(page, 'Settings'),
  },
]);
