import type { SyncFailure } from '@/services/sync/SyncService';

import type { AssistVerdict } from './getAssistVerdict';

/** There is a reference time from this boot, and so a target. */
export interface CountingState {
  phase: 'counting';
  isRefreshing: boolean;
  /** Set if the target comes from an earlier sync because the refresh failed. */
  refreshFailure: SyncFailure | null;
  hasLaunchFailed: boolean;
}

export interface ResultState {
  phase: 'result';
  verdict: AssistVerdict;
  /** The offset that remains. */
  offsetMs: number;
  /** The step that the user made to the clock. */
  clockStepMs: number;
  /** Set if `offsetMs` comes from an earlier sync because the re-check failed. */
  checkFailure: SyncFailure | null;
}

/** `refreshing` and `unavailable` have no target, because there is no sync from this boot. */
export type ManualAssistState =
  | { phase: 'closed' | 'refreshing' | 'checking' }
  | { phase: 'unavailable'; failure: SyncFailure }
  | CountingState
  | ResultState;
