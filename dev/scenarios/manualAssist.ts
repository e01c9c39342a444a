import type { ScenarioGroup } from './Scenario';

export const MANUAL_ASSIST_SCENARIOS: ScenarioGroup = {
  'manual-assist': {
    description: 'A phone without root that is 42 s ahead.',
    arrangePhone: (phone) => phone.clock.stepWallClock(42_000),
  },
};
