import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots([{ name: 'clock-never-synced', scenario: 'clock-never-synced' }]);
