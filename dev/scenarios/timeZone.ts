import type { ScenarioGroup } from './Scenario';

export const TIME_ZONE_SCENARIOS: ScenarioGroup = {
  'time-zone-system': { description: 'The app follows the system zone.' },
};
