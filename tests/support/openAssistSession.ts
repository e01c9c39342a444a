import type { Settings } from '@/models/Settings';

import { createPhoneAt, startServices } from './startServices';

/** Returns at 14:32:30 UTC true time, with Manual assist open on a phone that is 42 s ahead. */
export async function openAssistSession(settings: Partial<Settings> = {}) {
  const phone = createPhoneAt('2027-01-09T14:32:25Z');
  phone.clock.stepWallClock(42_000);
  const services = await startServices(phone, settings);
  const closeSession = services.manualAssist.openSession();
  await jest.advanceTimersByTimeAsync(Date.parse('2027-01-09T14:32:30Z') - Date.now());
  return { ...services, phone, closeSession };
}
