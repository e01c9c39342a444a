import type { ScenarioGroup } from './Scenario';

export const STATS_SCENARIOS: ScenarioGroup = {
  'stats-empty': { description: 'The history is empty.' },
};
