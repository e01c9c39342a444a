import { CLOCK_SCENARIOS } from './clock';
import { FIRST_LAUNCH_SCENARIOS } from './firstLaunch';
import { MANUAL_ASSIST_SCENARIOS } from './manualAssist';
import type { Scenario, ScenarioGroup } from './Scenario';
import { SETTINGS_SCENARIOS } from './settings';
import { STATS_SCENARIOS } from './stats';
import { SYNC_SCENARIOS } from './sync';
import { TIME_ZONE_SCENARIOS } from './timeZone';

export const SCENARIO_GROUPS: Record<string, ScenarioGroup> = {
  'First launch': FIRST_LAUNCH_SCENARIOS,
  Clock: CLOCK_SCENARIOS,
  Sync: SYNC_SCENARIOS,
  'Manual assist': MANUAL_ASSIST_SCENARIOS,
  Stats: STATS_SCENARIOS,
  Settings: SETTINGS_SCENARIOS,
  'Time zone': TIME_ZONE_SCENARIOS,
};

export function findScenario(name: string): Scenario | undefined {
  return Object.values(SCENARIO_GROUPS).find((group) => Object.hasOwn(group, name))?.[name];
}
