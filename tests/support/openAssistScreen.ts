import type { Settings } from '@/models/Settings';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { advanceTime, openTab, pressButton, renderApp } from './renderApp';
import { createPhoneAt } from './startServices';

/** Returns a phone that is 42 s ahead, at `utcTime` on 9 January 2027. */
export function createPhoneAhead(utcTime = '14:32:30') {
  const phone = createPhoneAt(`2027-01-09T${utcTime}Z`);
  phone.clock.stepWallClock(42_000);
  return phone;
}

/** Advances true time to `utcTime` on 9 January 2027. */
export function advanceTimeTo(utcTime: string) {
  return advanceTime(Date.parse(`2027-01-09T${utcTime}Z`) - Date.now());
}

/** Starts the whole app, opens Manual assist, and waits for its refresh. */
export async function openAssistScreen(phone: FakePlatform, settings: Partial<Settings> = {}) {
  const services = await renderApp(phone, settings);
  await openTab('Sync');
  await pressButton('Set manually');
  await advanceTime(3000);
  return services;
}
