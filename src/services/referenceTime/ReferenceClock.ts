import type { ClockReading } from '@/models/ClockReading';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export interface ReferenceClock {
  loadState(): Promise<void>;
  /** Synchronous and cheap enough to call on every frame. */
  getReading(): ClockReading;
  /** Reports each new snapshot, not the passage of time. */
  subscribeToSnapshots(listener: () => void): Unsubscribe;
}
