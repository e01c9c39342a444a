import { createReferenceClock } from '@/services/referenceTime/createReferenceClock';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { createPhoneAt } from './startServices';

export const NOON = '2027-01-01T12:00:00Z';

export async function startReferenceClock(phone: FakePlatform) {
  await jest.advanceTimersByTimeAsync(0);
  const referenceClock = createReferenceClock(phone);
  await referenceClock.loadState();
  return referenceClock;
}

/** Takes a snapshot at noon on a phone that is `offsetMs` behind. */
export async function syncAtNoon(offsetMs: number, phone = createPhoneAt(NOON)) {
  phone.clock.stepWallClock(-offsetMs);
  const referenceClock = await startReferenceClock(phone);
  await referenceClock.takeSnapshot({ offsetMs, rttMs: 30, errorBoundMs: 15 });
  return { phone, referenceClock };
}
