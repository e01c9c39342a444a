import type { Settings } from '@/models/Settings';

import { createPhoneAt, startServices } from './startServices';

/** Starts the services in root mode, on a phone that grants `su` and is `offsetMs` behind. */
export async function startRootedPhone(offsetMs = 3000, settings: Partial<Settings> = {}) {
  const phone = createPhoneAt();
  phone.suLauncher.access = 'granted';
  phone.notifier.permission = 'granted';
  phone.clock.stepWallClock(-offsetMs);
  return { phone, ...(await startServices(phone, { mode: 'root', ...settings })) };
}
