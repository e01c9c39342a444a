import { defineScreenshots } from '../support/defineScreenshots';
import { openTab } from '../support/previewPage';

defineScreenshots([
  { name: 'stats-empty', scenario: 'stats-empty', runSteps: (page) => openTab(page, 'Stats') },
]);
