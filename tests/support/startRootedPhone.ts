import type { Settings } from '@/models/Settings';
import type { SyncTrigger } from '@/services/sync/SyncService';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { createRootedPhone } from './createRootedPhone';
import { advanceUntilSettled, startServices } from './startServices';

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
  const phone = createRootedPhone(offsetMs);
  phone.notifier.permission = 'granted';
  return startSyncProcess(phone, { mode: 'root', ...settings });
}
