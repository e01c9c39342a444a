import type { ScenarioGroup } from './Scenario';

export const SETTINGS_SCENARIOS: ScenarioGroup = {
  'settings-default': { description: 'Every setting has its default value.' },
};
