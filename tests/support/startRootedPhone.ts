import type { Settings } from '@/models/Settings';
import type { SyncTrigger } from '@/services/sync/SyncService';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { advanceUntilSettled, createPhoneAt, startServices } from './startServices';

/** Starts a process that handles the background task, and adds shorthands to its services. */
export async function startSyncProcess(phone: FakePlatform, settings: Partial<Settings> = {}) {
  const services = await startServices(phone, settings);
  phone.backgroundScheduler.setTask(services.runBackgroundTask);
  return {
    ...services,
    phone,
    finishSync: (trigger: SyncTrigger = { type: 'syncNow' }) =>
      advanceUntilSettled(services.sync.runSync(trigger)),
    /** Oldest first. */
    getEvents: async () => (await services.repositories.syncEvents.getEventPage(1000)).reverse(),
  };
}

/** Starts in root mode, unless `settings` differ, on a phone that grants `su` and is `offsetMs` behind. */
export function startRootedPhone(offsetMs = 3000, settings: Partial<Settings> = {}) {
  const phone = createPhoneAt();
  phone.suLauncher.access = 'granted';
  phone.notifier.permission = 'granted';
  phone.clock.stepWallClock(-offsetMs);
  return startSyncProcess(phone, { mode: 'root', ...settings });
}

/** Matches a measured value within 5 ms, since the simulated wall clock has whole milliseconds. */
export function matchMeasuredMs(expectedMs: number) {
  return expect.closeTo(expectedMs, -1);
}
