import type { BackgroundScheduler } from '@/platform/BackgroundScheduler';

import { BACKGROUND_TASK_NAME } from './defineBackgroundTask';
import { SyncSchedulerModule } from '../../../modules/sync-scheduler';

export function createBackgroundScheduler(): BackgroundScheduler {
  return {
    setSchedule: ({ intervalMs, syncOnBoot }) =>
      SyncSchedulerModule.setSchedule(BACKGROUND_TASK_NAME, intervalMs, syncOnBoot),
    restartInterval: () => SyncSchedulerModule.restartInterval(),
    scheduleRetry: (trigger, delayMs) => SyncSchedulerModule.scheduleRetry(trigger, delayMs),
    cancelRetry: () => SyncSchedulerModule.cancelRetry(),
    getNextRunMonotonicMs: () => SyncSchedulerModule.getNextRunMonotonicMs(),
  };
}
