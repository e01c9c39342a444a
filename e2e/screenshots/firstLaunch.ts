import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots([{ name: 'first-launch', scenario: 'first-launch' }]);
