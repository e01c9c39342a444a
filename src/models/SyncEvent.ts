export type SyncEventKind = 'auto' | 'manual' | 'check' | 'boot';

/** `setFailed`: the superuser shell was granted, but the clock did not change. */
export type SyncResult = 'ok' | 'timeout' | 'noNetwork' | 'denied' | 'badReply' | 'setFailed';

export interface SyncEvent {
  /** Increases with each event. It gives the order, because `at` can step backwards. */
  id: number;
  /** Epoch milliseconds: reference time when it is known, otherwise device time. */
  at: number;
  kind: SyncEventKind;
  server: string;
  /** Reference time minus device time, before any correction. Null if nothing was measured. */
  offsetMs: number | null;
  rttMs: number | null;
  /** True only if the app set the clock and read it back. */
  applied: boolean;
  /** The step made to the clock, by the app or by the user in Manual assist. */
  correctedMs: number;
  result: SyncResult;
  stratum: number | null;
  /** The monotonic clock at the instant `at`. */
  monotonicMs: number;
  bootCount: number;
}

export type NewSyncEvent = Omit<SyncEvent, 'id'>;
