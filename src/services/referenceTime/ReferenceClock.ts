import type { ClockReading } from '@/models/ClockReading';
import type { TimeMeasurement } from '@/models/TimeMeasurement';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export type OffsetMeasurement = Pick<TimeMeasurement, 'offsetMs' | 'rttMs' | 'errorBoundMs'>;

export interface ReferenceClock {
  loadState(): Promise<void>;
  /** Synchronous and cheap enough to call on every frame. */
  getReading(): ClockReading;
  /** Reports each new snapshot, not the passage of time. */
  subscribeToSnapshots(listener: () => void): Unsubscribe;
  /**
   * `measurement.offsetMs` must describe the wall clock as it stands at the call. The snapshot takes
   * effect before the call returns; the promise reports the write to storage.
   */
  takeSnapshot(measurement: OffsetMeasurement): Promise<void>;
  /** Stores the current offset, which is all that remains of a snapshot after a reboot. */
  saveRemainingOffset(): Promise<void>;
}
