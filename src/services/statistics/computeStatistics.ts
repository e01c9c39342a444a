import { mean, median } from 'd3-array';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import type { NewSyncEvent } from '@/models/SyncEvent';

/** Over a shorter time, measurement noise outweighs drift. */
const MIN_PAIR_INTERVAL_MS = HOUR_MS;
const MIN_DRIFT_PAIR_COUNT = 2;

export const PPM = 1e-6;

/** Both drift figures are positive when the phone loses time, like an offset. */
export interface SyncStatistics {
  syncCount: number;
  totalCorrectedMs: number;
  /** Null below two pairs of applied events. */
  driftPerDayMs: number | null;
  /** The number of further applied events that `driftPerDayMs` needs. */
  missingCorrectionCount: number;
  /** Null until one boot has two successful events at least 1 h apart. */
  medianDriftPpm: number | null;
}

/** For each pair of consecutive applied events: the later offset divided by the elapsed days. */
function getDriftsPerDayMs(appliedEvents: readonly NewSyncEvent[]): number[] {
  const driftsPerDayMs: number[] = [];
  appliedEvents.forEach((event, index) => {
    const elapsedMs = event.at - (appliedEvents[index + 1] ?? event).at;
    if (event.offsetMs !== null && elapsedMs >= MIN_PAIR_INTERVAL_MS) {
      driftsPerDayMs.push((event.offsetMs * DAY_MS) / elapsedMs);
    }
  });
  return driftsPerDayMs;
}

/**
 * Splits each boot into intervals of at least 1 h, and returns the rate of reference time against
 * the monotonic clock in each. Setting the wall clock changes neither.
 */
function getDriftRatesPpm(successfulEvents: readonly NewSyncEvent[]): number[] {
  const ratesPpm: number[] = [];
  let intervalEnd: NewSyncEvent | undefined;
  for (const event of successfulEvents) {
    if (intervalEnd?.bootCount !== event.bootCount) {
      intervalEnd = event;
      continue;
    }
    const referenceMs = intervalEnd.at - event.at;
    const monotonicMs = intervalEnd.monotonicMs - event.monotonicMs;
    if (Math.max(referenceMs, monotonicMs) >= MIN_PAIR_INTERVAL_MS && monotonicMs > 0) {
      ratesPpm.push((referenceMs - monotonicMs) / monotonicMs / PPM);
      intervalEnd = event;
    }
  }
  return ratesPpm;
}

/** `events` are newest first. */
export function computeStatistics(events: readonly NewSyncEvent[]): SyncStatistics {
  const successfulEvents = events.filter((event) => event.result === 'ok');
  const appliedEvents = events.filter((event) => event.applied);
  const driftsPerDayMs = getDriftsPerDayMs(appliedEvents);
  const missingPairCount = Math.max(0, MIN_DRIFT_PAIR_COUNT - driftsPerDayMs.length);

  return {
    syncCount: successfulEvents.length,
    totalCorrectedMs: events.reduce((totalMs, event) => totalMs + Math.abs(event.correctedMs), 0),
    driftPerDayMs: missingPairCount > 0 ? null : (mean(driftsPerDayMs) ?? null),
    missingCorrectionCount: missingPairCount + (appliedEvents.length === 0 ? 1 : 0),
    medianDriftPpm: median(getDriftRatesPpm(successfulEvents)) ?? null,
  };
}
