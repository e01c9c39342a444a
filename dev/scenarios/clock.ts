import type { ScenarioGroup } from './Scenario';

export const CLOCK_SCENARIOS: ScenarioGroup = {
  'clock-never-synced': { description: 'First launch is finished, and no sync has run.' },
};
