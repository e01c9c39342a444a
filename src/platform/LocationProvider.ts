import type { PermissionStatus } from './PermissionStatus';

export type LocationSource = 'gps' | 'network';

/** Decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export type PositionResult =
  ({ status: 'ok' } & Coordinates) | { status: 'noFix' | 'noPlayServices' };

/** Foreground location. */
export interface LocationProvider {
  getPermission(): Promise<PermissionStatus>;
  /** The prompt pauses the activity, so the app leaves the foreground until it is answered. */
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the usable sources, GPS first. The list is empty while location is switched off. */
  getEnabledSources(): Promise<LocationSource[]>;
  /** Requests one fix, given the permission. It has no timeout and cannot be cancelled. */
  getPosition(source: LocationSource): Promise<PositionResult>;
}
