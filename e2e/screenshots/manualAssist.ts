import { defineScreenshots } from '../support/defineScreenshots';
import { openTab } from '../support/previewPage';

defineScreenshots([
  { name: 'manual-assist', scenario: 'manual-assist', runSteps: (page) => openTab(page, 'Sync') },
]);
