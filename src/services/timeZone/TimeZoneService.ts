import type { DisplayZone } from '@/models/DisplayZone';
import type { TzResolution } from '@/models/TzResolution';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { ReadonlyStore } from '@/services/ReadonlyStore';
import type { RootCommandOutcome } from '@/services/root/RootShell';

export type LocationFix = Omit<TzResolution, 'zone' | 'appliedBy'>;

export type LocationFailure = 'locationOff' | 'noFix' | 'noPlayServices';

/** Why the last attempt to follow the location gave no zone. */
export type LocationIssue =
  | { type: LocationFailure | 'permissionDenied' | 'permissionBlocked' | 'saveFailed' }
  /** `zoneIds` has one zone for each offset near `fix`, the likeliest first. */
  | { type: 'nearBorder'; fix: LocationFix; zoneIds: [string, ...string[]] };

/** How the phone's own zone relates to the display zone. Offsets are minutes east of UTC. */
export interface PhoneZoneComparison {
  phoneZoneId: string;
  phoneOffsetMin: number;
  displayOffsetMin: number;
  /** The state of the phone's rules for the display zone. */
  phoneRules: 'current' | 'outdated' | 'missing';
  /** The ID to set: the display zone's, an equivalent one, or null if the phone has neither. */
  targetZoneId: string | null;
  /** True if the phone is in the target zone, or in one with the same offsets for a year. */
  isMatching: boolean;
  isAutoTimeZoneEnabled: boolean;
}

export interface TimeZoneState {
  displayZone: DisplayZone;
  isLocating: boolean;
  locationIssue: LocationIssue | null;
  /** Null until monitoring has loaded the zone database. */
  comparison: PhoneZoneComparison | null;
  /** The state of the root command that sets the phone to the current choice. */
  applyStatus: 'idle' | 'applying' | RootCommandOutcome;
  /** The subject of a change that the user has not yet acknowledged. */
  alert: 'location' | 'phoneZone' | null;
}

export interface ZoneEntry {
  zoneId: string;
  city: string;
  country: string;
  /** The other city by which a search found this zone, such as "Mumbai" for Asia/Kolkata. */
  matchedCity?: string;
  /** Unpacks the rules on the first call. */
  getZone(): DisplayZone;
}

export interface ZoneCatalog {
  getEntry(zoneId: string): ZoneEntry;
  /** Returns the best match first, or every zone by city for a blank `query`. */
  searchZones(query: string, epochMs: number): ZoneEntry[];
  /** Unpacks all rules in short tasks, so that a later search does not have to. */
  startPreloading(): Unsubscribe;
}

/** Saving `tzMode`, `tzZone` or `tzOffsetMin` in the settings selects any mode but `location`. */
export interface TimeZoneService extends ReadonlyStore<TimeZoneState> {
  /** Loads no zone data: until monitoring starts, `displayZone` uses a stored copy of its rules. */
  loadState(): Promise<void>;
  /** While the UI is mounted, from after its first frame: follows the settings, phone and location. */
  startMonitoring(): Unsubscribe;
  /** Requests the permission, selects the `location` mode and requests a fix. */
  followLocation(): Promise<void>;
  /** Falls back from the `location` mode to `system` if the permission is not granted. */
  checkLocationPermission(): Promise<void>;
  answerBorderQuestion(zoneId: string): Promise<void>;
  /** In root mode, sets the phone to `targetZoneId`. Resolves to true if it is then in that zone. */
  applyZone(): Promise<boolean>;
  disableAutoTimeZone(): Promise<RootCommandOutcome>;
  dismissAlert(): void;
  loadCatalog(): Promise<ZoneCatalog>;
  /** The IANA release of the bundled rules, such as "2026f". */
  getDatabaseVersion(): Promise<string>;
}
