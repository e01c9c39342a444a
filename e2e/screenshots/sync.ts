import { defineScreenshots } from '../support/defineScreenshots';
import { openTab } from '../support/previewPage';

defineScreenshots([
  {
    name: 'sync-rootless-never-synced',
    scenario: 'sync-rootless-never-synced',
    runSteps: (page) => openTab(page, 'Sync'),
  },
]);
