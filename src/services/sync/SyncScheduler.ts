import type { BackgroundTrigger } from '@/platform/BackgroundScheduler';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { ReadonlyStore } from '@/services/ReadonlyStore';

export interface ScheduleState {
  /** The earliest reference time of the next run, or null if there is none. Past if it is overdue. */
  nextRunEpochMs: number | null;
}

export interface SyncScheduler extends ReadonlyStore<ScheduleState> {
  loadState(): Promise<void>;
  /** While the UI is mounted: follows the settings, and runs an overdue sync when the app opens. */
  startMonitoring(): Unsubscribe;
  /** The body of the background task. Resolves once the event is stored. */
  runScheduledSync(trigger: BackgroundTrigger): Promise<void>;
}
