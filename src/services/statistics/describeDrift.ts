import { DAY_MS } from '@/constants/time';
import type { SyncMode } from '@/models/Settings';
import { formatDuration } from '@/utils/formatDuration';

import { PPM, type SyncStatistics } from './computeStatistics';

/** Smaller rates round to 0.0 ppm. */
const MIN_REPORTED_PPM = 0.05;
/** A working quartz oscillator stays within this rate. */
const MAX_OSCILLATOR_PPM = 100;

export function describeTypicalDrift(medianDriftPpm: number | null): string {
  if (medianDriftPpm === null) {
    return 'Typical drift needs two syncs at least 1 h apart, with no restart between them.';
  }
  const magnitudePpm = Math.abs(medianDriftPpm);
  if (magnitudePpm < MIN_REPORTED_PPM) {
    return 'Your clock shows no measurable drift.';
  }
  const direction = medianDriftPpm > 0 ? 'loses' : 'gains';
  const dailyText = formatDuration(magnitudePpm * PPM * DAY_MS);
  const roundedPpm = Number(magnitudePpm.toFixed(magnitudePpm < 10 ? 1 : 0));
  return `Your clock typically ${direction} ${dailyText} a day (${roundedPpm} ppm).`;
}

function describeMissingCorrections(missingCount: number, mode: SyncMode): string {
  if (mode === 'rootless') {
    return 'Drift per day needs automatic corrections, which only root mode makes.';
  }
  return missingCount === 1
    ? 'Drift per day needs 1 more correction, at least 1 h after the last.'
    : `Drift per day needs ${missingCount} more corrections, each at least 1 h after the last.`;
}

/** Says why drift per day has no value, or why it far exceeds the typical drift. Otherwise null. */
export function explainDriftPerDay(
  { driftPerDayMs, missingCorrectionCount, medianDriftPpm }: SyncStatistics,
  mode: SyncMode,
): string | null {
  if (driftPerDayMs === null) {
    return describeMissingCorrections(missingCorrectionCount, mode);
  }
  const plausiblePpm = Math.max(MAX_OSCILLATOR_PPM, 2 * Math.abs(medianDriftPpm ?? 0));
  return Math.abs(driftPerDayMs) > plausiblePpm * PPM * DAY_MS
    ? 'Drift per day also counts sudden jumps.'
    : null;
}
