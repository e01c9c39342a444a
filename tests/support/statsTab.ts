import { screen } from '@testing-library/react-native';

import type { Settings } from '@/models/Settings';
import type { NewSyncEvent } from '@/models/SyncEvent';
import { createSampleEvent, storeHistory } from '@dev/sampleHistory';

import { advanceTime, openTab, renderApp } from './renderApp';
import { createPhoneAt } from './startServices';

/** Starts the whole app at 2027-01-01T12:00Z with `events` stored, on the Clock tab. */
export async function renderAppWithHistory(
  events: NewSyncEvent[],
  settings: Partial<Settings> = {},
) {
  const phone = createPhoneAt('2027-01-01T12:00:00Z');
  await storeHistory(phone, events);
  const services = await renderApp(phone, { autoSync: false, ...settings });
  return { phone, services };
}

export async function openStatsTab() {
  await openTab('Stats');
  await advanceTime(100);
}

export async function renderStats(events: NewSyncEvent[], settings: Partial<Settings> = {}) {
  const app = await renderAppWithHistory(events, settings);
  await openStatsTab();
  return app;
}

/** `time` is HH:mm in UTC on 1 January 2027. */
export function createCorrectionAt(time: string, offsetMs: number) {
  const at = Date.parse(`2027-01-01T${time}Z`);
  return createSampleEvent({ at, kind: 'auto', applied: true, offsetMs, correctedMs: offsetMs });
}

/** Sorted, because FlashList recycles rows in any order. */
export function getRowLabels(): string[] {
  return screen
    .queryAllByRole('listitem')
    .map((row) => row.props['aria-label'])
    .sort();
}
