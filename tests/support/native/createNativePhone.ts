import { createFakePlatform } from '@dev/fakes/createFakePlatform';

/** Returns a simulated phone whose wall clock is `Date.now`, which the Android adapters read. */
export function createNativePhone() {
  jest.useFakeTimers({ now: new Date('2027-01-01T00:00:00Z') });
  const phone = createFakePlatform(() => jest.now());
  Date.now = () => phone.clock.getWallClockMs();
  return phone;
}
