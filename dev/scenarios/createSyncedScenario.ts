import { MINUTE_MS } from '@/constants/time';

import type { Scenario } from './Scenario';

interface SyncedScenarioOptions extends Scenario {
  /** Reference time minus device time, before the sync. */
  offsetMs: number;
}

/** A phone whose last sync was 12 minutes ago. In root mode, that sync set its clock. */
export function createSyncedScenario({ offsetMs, ...scenario }: SyncedScenarioOptions): Scenario {
  return {
    startTime: '2027-01-09T13:20:35Z',
    ...scenario,
    async arrangePhone(phone) {
      phone.clock.stepWallClock(-offsetMs);
      phone.notifier.permission = 'granted';
      phone.suLauncher.access = scenario.settings?.mode === 'root' ? 'granted' : 'absent';
      await scenario.arrangePhone?.(phone);
    },
    async arrangeApp(session) {
      await session.services.runBackgroundTask('interval');
      session.trueTime.skipForward(12 * MINUTE_MS);
      await scenario.arrangeApp?.(session);
    },
  };
}
