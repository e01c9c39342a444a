import type { ScenarioGroup } from './Scenario';

export const SYNC_SCENARIOS: ScenarioGroup = {
  'sync-rootless-never-synced': { description: 'Rootless mode, before the first check.' },
};
