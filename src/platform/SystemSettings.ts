import type { Unsubscribe } from './Unsubscribe';

export type SystemSettingsPage =
  'dateAndTime' | 'batteryOptimization' | 'appDetails' | 'notifications' | 'location';

/** Android's own settings. Every getter reads the current value. Offsets are minutes east of UTC. */
export interface SystemSettings {
  getTimeZoneId(): string;
  /** The offset of the system zone at `epochMs`, by the phone's rules. */
  getSystemOffsetMin(epochMs: number): number;
  /** The offset of `zoneId` at `epochMs` by the phone's rules, or null if the phone lacks that ID. */
  getZoneOffsetMin(zoneId: string, epochMs: number): number | null;
  /** The IANA release of the phone's zone rules, such as "2025b". */
  getZoneDataVersion(): string;
  is24HourFormat(): boolean;
  isAutoTimeEnabled(): boolean;
  isAutoTimeZoneEnabled(): boolean;
  isBatteryOptimizationEnabled(): boolean;
  /** Whether Android stops all background runs once the app has been unused for a few months. */
  isHibernationEnabled(): boolean;
  /** Resolves when the page is launched, not when the user returns. Rejects if it cannot open. */
  openPage(page: SystemSettingsPage): Promise<void>;
  /** Reports a change of the wall clock or the system zone. A small clock step may go unreported. */
  subscribeToTimeChanges(listener: () => void): Unsubscribe;
}
