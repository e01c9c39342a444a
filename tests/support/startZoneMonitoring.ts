import type { Settings } from '@/models/Settings';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { createPhoneAt, startServices } from './startServices';

/** Longer than a root command and its read-back, and shorter than a location timeout. */
export const ZONE_CHANGE_DURATION_MS = 5000;

/** The phone is set to Europe/Berlin, is located in Tokyo, and grants location and `su`. */
export function createTravelingPhone() {
  const phone = createPhoneAt();
  phone.systemSettings.setTimeZoneId('Europe/Berlin');
  phone.locationProvider.permission = 'granted';
  phone.suLauncher.access = 'granted';
  return phone;
}

export function waitForZoneChange() {
  return jest.advanceTimersByTimeAsync(ZONE_CHANGE_DURATION_MS);
}

/** Starts a process that monitors the time zone, as the UI does, and waits for its first result. */
export async function startZoneMonitoring(phone: FakePlatform, settings: Partial<Settings> = {}) {
  const services = await startServices(phone, settings);
  const stopMonitoring = services.timeZone.startMonitoring();
  await waitForZoneChange();
  return { ...services, stopMonitoring };
}

export async function leaveAndReturn(phone: FakePlatform) {
  phone.appLifecycle.setForeground(false);
  phone.appLifecycle.setForeground(true);
  await waitForZoneChange();
}
