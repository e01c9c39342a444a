import type { NewSyncEvent } from '@/models/SyncEvent';
import type { BackgroundTrigger } from '@/platform/BackgroundScheduler';
import type { QueryProgress } from '@/services/ntp/TimeSource';
import type { ReadonlyStore } from '@/services/ReadonlyStore';

/** `clockStepMs` is the step that the user made to the clock in the system settings. */
export type SyncTrigger =
  | { type: 'syncNow' | 'checkOnly' | 'manualAssistOpen' | BackgroundTrigger }
  | { type: 'manualAssistReturn'; clockStepMs: number };

/** Users see `message`, which names the cause, and `advice`, which says what to do next. */
export interface SyncFailure {
  message: string;
  advice: string;
}

export interface SyncOutcome {
  event: NewSyncEvent;
  /** Null exactly when `event.result` is `ok`. */
  failure: SyncFailure | null;
  /** False if `event` could not be written to the history. */
  isStored: boolean;
}

export interface SyncState {
  /** The trigger of the run in progress, or null when idle. */
  activeTrigger: SyncTrigger | null;
  /** Null until the run in progress has its first sample. */
  progress: QueryProgress | null;
  /** Survives a restart, and the deletion of the history. */
  lastOutcome: SyncOutcome | null;
}

export interface SyncService extends ReadonlyStore<SyncState> {
  loadState(): Promise<void>;
  /** Queues one run. Network, root and storage failures resolve, with the cause in the outcome. */
  runSync(trigger: SyncTrigger): Promise<SyncOutcome>;
}
