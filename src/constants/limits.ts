export interface NumericLimit {
  min: number;
  max: number;
  /** The range as users read it, which is also the rejection message. */
  rangeText: string;
}

export const TIMEOUT_MS_LIMIT: NumericLimit = { min: 500, max: 30_000, rangeText: '500–30000 ms' };
export const INTERVAL_MIN_LIMIT: NumericLimit = { min: 15, max: 1440, rangeText: '15 min–24 h' };
export const THRESHOLD_MS_LIMIT: NumericLimit = {
  min: 1000,
  max: 3_600_000,
  rangeText: '1–3600 s',
};
export const UTC_OFFSET_MIN_LIMIT: NumericLimit = {
  min: -720,
  max: 840,
  rangeText: '−12:00 to +14:00, in 15-minute steps',
};
export const UTC_OFFSET_STEP_MIN = 15;
