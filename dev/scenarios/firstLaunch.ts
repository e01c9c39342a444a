import type { FakeSuLauncher } from '@dev/fakes/FakeSuLauncher';

import type { Scenario, ScenarioGroup } from './Scenario';

function createFreshInstall(access: FakeSuLauncher['access'], description: string): Scenario {
  return {
    description,
    settings: { firstLaunchCompleted: false },
    arrangePhone(phone) {
      phone.suLauncher.access = access;
    },
  };
}

export const FIRST_LAUNCH_SCENARIOS: ScenarioGroup = {
  'first-launch-absent': createFreshInstall('absent', 'A fresh install on a phone without root.'),
  'first-launch-granted': createFreshInstall('granted', 'A fresh install, and root is granted.'),
  'first-launch-denied': createFreshInstall('denied', 'A fresh install, and root is denied.'),
  'first-launch-probing': createFreshInstall('unanswered', 'Nobody answers the root prompt.'),
};
