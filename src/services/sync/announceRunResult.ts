import type { NotificationContent } from '@/platform/Notifier';
import { describeOffset } from '@/utils/formatDuration';

import type { RunResult } from './measureAndCorrectClock';
import { updateOffsetAlert } from './offsetAlert';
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
  const canPost = result.event.offsetMs !== null && !TRIGGERS_WITHOUT_ALERT.includes(trigger.type);
  const notifierCalls = [updateOffsetAlert(dependencies, { canPost })];
  if (!isQuiet && settings.getState().syncNotify) {
    notifierCalls.push(platform.notifier.showNotification('syncResult', describeResult(result)));
  }
  await Promise.allSettled(notifierCalls);
}
