import { createFakePlatform } from '@dev/fakes/createFakePlatform';
import { PreviewSession } from '@dev/preview/PreviewSession';
import { TrueTime } from '@dev/preview/TrueTime';

import type { Scenario } from './Scenario';

const DEFAULT_START_TIME = '2027-01-09T13:32:37.400Z';
const DEFAULT_ZONE_ID = 'Europe/Berlin';

/** The session runs wholly in the page: it opens no socket and stores nothing in the browser. */
export async function startScenario(scenario: Scenario): Promise<PreviewSession> {
  const timeOriginEpochMs =
    Date.parse(scenario.startTime ?? DEFAULT_START_TIME) - performance.now();
  const trueTime = new TrueTime(() => timeOriginEpochMs + performance.now());
  const phone = createFakePlatform(() => trueTime.getEpochMs());
  phone.systemSettings.setTimeZoneId(DEFAULT_ZONE_ID);
  await scenario.arrangePhone?.(phone);

  const session = new PreviewSession(phone, trueTime);
  await session.services.loadState();
  await session.services.settings.saveValues({ firstLaunchCompleted: true, ...scenario.settings });
  await scenario.arrangeApp?.(session);
  return session;
}
