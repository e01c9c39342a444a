import type { Settings } from '@/models/Settings';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { advanceTime, openTab, pressButton, renderApp } from './renderApp';

/** Advances true time to `utcTime` on 9 January 2027. */
export function advanceTimeTo(utcTime: string) {
  return advanceTime(Date.parse(`2027-01-09T${utcTime}Z`) - Date.now());
}

/** Opens Manual assist in the running app, and waits for its refresh. */
export async function navigateToAssistScreen() {
  await openTab('Sync');
  await pressButton('Set manually');
  await advanceTime(3000);
}

/** Starts the whole app on `phone`, and opens Manual assist. */
export async function openAssistScreen(phone: FakePlatform, settings: Partial<Settings> = {}) {
  const services = await renderApp(phone, settings);
  await navigateToAssistScreen();
  return services;
}
