import { createPhoneAt } from './startServices';

/** A phone whose `su` grants access, and whose clock is `offsetMs` behind. */
export function createRootedPhone(offsetMs = 0) {
  const phone = createPhoneAt();
  phone.suLauncher.access = 'granted';
  phone.clock.stepWallClock(-offsetMs);
  return phone;
}
