import { MINUTE_MS } from '@/constants/time';
import { type ClockReading, getKnownOffsetMs } from '@/models/ClockReading';
import { formatAge } from '@/utils/formatDuration';

export const UNSYNCED_LABELS = {
  neverSynced: 'Not synced yet',
  notCheckedSinceRestart: 'Not checked since restart',
} as const;

/** Names the time that `reading.referenceEpochMs` holds. */
export function getTimeSourceLabel(reading: ClockReading): string {
  if (getKnownOffsetMs(reading) === null) {
    return 'Device time';
  }
  return reading.status === 'synced' ? 'Reference time' : 'Estimated time';
}

/** Formats `ageMs` for a screen reader, in text that changes at most once a minute. */
export function formatSpokenAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'less than a minute ago' : formatAge(ageMs);
}

export function describeManualPrecision(resetsSeconds: boolean): string {
  return resetsSeconds ? '±1 s' : 'up to 30 s';
}
