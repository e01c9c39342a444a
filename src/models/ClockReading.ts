const ON_TIME_LIMIT_MS = 1000;

interface Times {
  deviceEpochMs: number;
  /** The best known time. Equals `deviceEpochMs` while the offset is unknown. */
  referenceEpochMs: number;
}

interface SyncedReading extends Times {
  status: 'synced';
  /** Reference time minus device time, now: positive when the phone is behind. */
  offsetMs: number;
  rttMs: number;
  /** The time since the last sync. */
  ageMs: number;
  /** Grows with `ageMs`. */
  errorBoundMs: number;
}

interface ReadingAfterRestart extends Times {
  status: 'notCheckedSinceRestart';
  /** An estimate from the previous boot, or null if it cannot apply because a clock was reset. */
  offsetMs: number | null;
  rttMs: number;
}

/** Both clocks at one instant. */
export type ClockReading =
  (Times & { status: 'neverSynced' }) | ReadingAfterRestart | SyncedReading;

/** Returns the measured or estimated offset, or null if it is unknown. */
export function getKnownOffsetMs(reading: ClockReading): number | null {
  return reading.status === 'neverSynced' ? null : reading.offsetMs;
}

export function isOnTime({ offsetMs }: SyncedReading): boolean {
  return Math.abs(offsetMs) < ON_TIME_LIMIT_MS;
}
