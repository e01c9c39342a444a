import type { ScenarioGroup } from './Scenario';

export const FIRST_LAUNCH_SCENARIOS: ScenarioGroup = {
  'first-launch': {
    description: 'A fresh install on a phone without root.',
    settings: { firstLaunchCompleted: false },
  },
};
