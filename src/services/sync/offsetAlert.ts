import { describeOffset, formatDuration } from '@/utils/formatDuration';

import type { SyncDependencies } from './SyncDependencies';

type OffsetAlertDependencies = Pick<SyncDependencies, 'platform' | 'referenceClock' | 'settings'>;

/** Removes the alert within the threshold. Beyond it, posts or replaces the alert if `canPost`. */
export async function updateOffsetAlert(
  { platform: { notifier }, referenceClock, settings }: OffsetAlertDependencies,
  { canPost }: { canPost: boolean },
): Promise<void> {
  // The live offset includes any correction that a run or the user has made.
  const reading = referenceClock.getReading();
  if (reading.status !== 'synced') {
    return;
  }
  if (Math.abs(reading.offsetMs) <= settings.getState().thresholdMs) {
    await notifier.dismissNotification('offsetAlert');
  } else if (canPost) {
    await notifier.showNotification('offsetAlert', {
      title: `Clock is off by ${formatDuration(reading.offsetMs, 0)} — tap to set`,
      body: `Your phone is ${describeOffset(reading.offsetMs, 0)}.`,
    });
  }
}

/** For the rest of the process, removes the alert as soon as the offset is within the threshold. */
export function monitorOffsetAlert(dependencies: OffsetAlertDependencies): void {
  function removeOutdatedAlert(): void {
    // The next run repeats a call that fails.
    updateOffsetAlert(dependencies, { canPost: false }).catch(() => undefined);
  }

  dependencies.settings.subscribe(removeOutdatedAlert);
  dependencies.platform.systemSettings.subscribeToTimeChanges(removeOutdatedAlert);
  removeOutdatedAlert();
}
