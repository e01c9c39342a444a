import type { Settings } from '@/models/Settings';

import { createPhoneAhead } from './createPhoneAhead';
import { startServices } from './startServices';

/** Returns at 14:32:30 UTC true time, with Manual assist open on a phone that is 42 s ahead. */
export async function openAssistSession(settings: Partial<Settings> = {}) {
  const phone = createPhoneAhead('14:32:25');
  const services = await startServices(phone, settings);
  const closeSession = services.manualAssist.openSession();
  await jest.advanceTimersByTimeAsync(Date.parse('2027-01-09T14:32:30Z') - Date.now());
  return { ...services, phone, closeSession };
}
