import type { StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/utils/createTaskQueue';

import { getZoneChoice } from './getZoneChoice';
import type { TimeZoneDependencies } from './TimeZoneDependencies';
import type { PhoneZoneComparison, TimeZoneService, TimeZoneState } from './TimeZoneService';

export interface PhoneZoneController extends Pick<TimeZoneService, 'applyZone'> {
  updateComparison(): Promise<PhoneZoneComparison | null>;
}

/** Returns true if the phone is in `zoneId` and has the wrong offset for it. */
function usesOutdatedRules(comparison: PhoneZoneComparison | null, zoneId: string): boolean {
  return comparison?.phoneRules === 'outdated' && comparison.phoneZoneId === zoneId;
}

/** Maintains `comparison` and `applyStatus` in `store`. */
export function createPhoneZoneController(
  { platform: { systemSettings }, settings, referenceClock, rootShell }: TimeZoneDependencies,
  store: StoreApi<TimeZoneState>,
): PhoneZoneController {
  const enqueueCommand = createTaskQueue();

  async function updateComparison(): Promise<PhoneZoneComparison | null> {
    const { comparePhoneZone } = await import('./comparePhoneZone');
    const comparison = comparePhoneZone(
      getZoneChoice(settings.getState(), systemSettings.getTimeZoneId()),
      systemSettings,
      referenceClock.getReading().referenceEpochMs,
    );
    const { comparison: previous, displayZone, alert, applyStatus } = store.getState();
    // Without an alert, nothing on the tabs explains why the app and the status bar disagree.
    const isNewlyOutdated =
      usesOutdatedRules(comparison, displayZone.name) &&
      !usesOutdatedRules(previous, displayZone.name);
    store.setState({
      comparison,
      alert: alert ?? (isNewlyOutdated ? 'phoneZone' : null),
      applyStatus: comparison?.targetZoneId === previous?.targetZoneId ? applyStatus : 'idle',
    });
    return comparison;
  }

  async function setPhoneZone(): Promise<boolean> {
    const targetZoneId = (await updateComparison())?.targetZoneId;
    if (settings.getState().mode !== 'root' || !targetZoneId) {
      return false;
    }
    if (targetZoneId === systemSettings.getTimeZoneId()) {
      return true;
    }
    store.setState({ applyStatus: 'applying' });
    const outcome = await rootShell.setTimeZone(targetZoneId);
    const isStillChosen = (await updateComparison())?.targetZoneId === targetZoneId;
    store.setState({ applyStatus: isStillChosen ? outcome : 'idle' });
    return outcome === 'applied';
  }

  return { updateComparison, applyZone: () => enqueueCommand(setPhoneZone) };
}
