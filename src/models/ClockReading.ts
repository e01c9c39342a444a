interface Times {
  deviceEpochMs: number;
  /** The best known time. Equals `deviceEpochMs` before the first sync. */
  referenceEpochMs: number;
}

interface LastSync {
  /** Reference time minus device time, now: positive when the phone is behind. */
  offsetMs: number;
  rttMs: number;
}

/** Both clocks at one instant. `errorBoundMs` grows with `ageMs`, the time since the last sync. */
export type ClockReading =
  | (Times & { status: 'neverSynced' })
  | (Times & LastSync & { status: 'notCheckedSinceRestart' })
  | (Times & LastSync & { status: 'synced'; ageMs: number; errorBoundMs: number });
