import type { NotificationContent } from '@/platform/Notifier';
import { describeOffset, formatDuration } from '@/utils/formatDuration';

import type { RunResult } from './measureAndCorrectClock';
import type { SyncDependencies } from './SyncDependencies';
import type { SyncTrigger } from './SyncService';

/** These runs post no offset alert: the screen that starts them already offers to set the clock. */
const TRIGGERS_WITHOUT_ALERT: SyncTrigger['type'][] = ['checkOnly', 'manualAssistOpen'];

function describeResult({ event, failure }: RunResult): NotificationContent {
  if (failure !== null) {
    return { title: failure.message, body: failure.advice };
  }
  const offsetText = describeOffset(event.offsetMs ?? 0);
  return event.applied
    ? { title: 'Clock synced', body: `Your phone was ${offsetText}.` }
    : { title: 'Clock checked', body: `Your phone is ${offsetText}.` };
}

async function updateOffsetAlert(
  { platform: { notifier }, referenceClock, settings }: SyncDependencies,
  trigger: SyncTrigger,
  { event }: RunResult,
): Promise<void> {
  // The live offset includes any correction that this run or the user has made.
  const reading = referenceClock.getReading();
  if (reading.status !== 'synced') {
    return;
  }
  if (Math.abs(reading.offsetMs) <= settings.getState().thresholdMs) {
    await notifier.dismissNotification('offsetAlert');
  } else if (event.offsetMs !== null && !TRIGGERS_WITHOUT_ALERT.includes(trigger.type)) {
    await notifier.showNotification('offsetAlert', {
      title: `Clock is off by ${formatDuration(reading.offsetMs, 0)} — tap to set`,
      body: `Your phone is ${describeOffset(reading.offsetMs, 0)}.`,
    });
  }
}

/** Plays the haptic effect and updates the notifications. A failed call affects no other. */
export async function announceRunResult(
  dependencies: SyncDependencies,
  trigger: SyncTrigger,
  result: RunResult,
): Promise<void> {
  const { haptics, platform, settings } = dependencies;
  const isQuiet = trigger.type === 'manualAssistOpen';

  if (!isQuiet && platform.appLifecycle.isForeground()) {
    haptics.playEffect(result.failure === null ? 'success' : 'error');
  }
  const notifierCalls = [updateOffsetAlert(dependencies, trigger, result)];
  if (!isQuiet && settings.getState().syncNotify) {
    notifierCalls.push(platform.notifier.showNotification('syncResult', describeResult(result)));
  }
  await Promise.allSettled(notifierCalls);
}
