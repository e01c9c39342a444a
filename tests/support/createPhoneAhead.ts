import { createPhoneAt } from './startServices';

/** Returns a phone that is 42 s ahead, at `utcTime` on 9 January 2027. */
export function createPhoneAhead(utcTime = '14:32:30') {
  const phone = createPhoneAt(`2027-01-09T${utcTime}Z`);
  phone.clock.stepWallClock(42_000);
  return phone;
}
