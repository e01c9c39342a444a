import type { DisplayZone } from '@/models/DisplayZone';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { ReadonlyStore } from '@/services/ReadonlyStore';

export interface TimeZoneState {
  displayZone: DisplayZone;
}

export interface TimeZoneService extends ReadonlyStore<TimeZoneState> {
  loadState(): Promise<void>;
  /** While the UI is mounted, from after its first frame: follows the settings, phone and location. */
  startMonitoring(): Unsubscribe;
}
