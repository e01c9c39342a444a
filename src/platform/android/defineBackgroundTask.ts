import { defineTask } from 'expo-task-manager';

import type { BackgroundTrigger } from '@/platform/BackgroundScheduler';

import type { SyncTaskData } from '../../../modules/sync-scheduler';

/** expo-task-manager stores this name on the phone, so it must not change between releases. */
export const BACKGROUND_TASK_NAME = 'sixpip-sync';

/** Call this while the bundle loads: a job can start the app without mounting any component. */
export function defineBackgroundTask(runTask: (trigger: BackgroundTrigger) => Promise<void>): void {
  defineTask<SyncTaskData>(BACKGROUND_TASK_NAME, ({ data }) => runTask(data.trigger));
}
