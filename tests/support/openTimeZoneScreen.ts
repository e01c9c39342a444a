import type { Settings } from '@/models/Settings';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { advanceTime, openTab, pressButton, renderApp } from './renderApp';

/** Starts the whole app on `phone`, and runs the task that loads the zone data. */
export async function renderPastFirstFrame(phone: FakePlatform, settings: Partial<Settings> = {}) {
  const services = await renderApp(phone, settings);
  await advanceTime(0);
  return services;
}

export async function navigateToTimeZoneScreen() {
  await openTab('Settings');
  await pressButton(/^(Follow system|Auto by location|Chosen zone|Custom offset), /);
}

/** Starts the whole app on `phone`, and opens the Time zone setting. */
export async function openTimeZoneScreen(phone: FakePlatform, settings: Partial<Settings> = {}) {
  const services = await renderPastFirstFrame(phone, settings);
  await navigateToTimeZoneScreen();
  return services;
}
