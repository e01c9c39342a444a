import { scaleLinear, scaleSymlog } from 'd3-scale';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, YEAR_MS } from '@/constants/time';
import type { AxisTick, ChartAxis } from '@/models/ChartAxis';
import { MINUS_SIGN } from '@/utils/formatDuration';

interface Unit {
  symbol: string;
  durationMs: number;
  /** The multiples that a logarithmic axis may label, in ascending order. */
  logTickCounts: number[];
}

const MILLISECOND_UNIT: Unit = { symbol: 'ms', durationMs: 1, logTickCounts: [1, 10, 100] };
const UNITS: Unit[] = [
  MILLISECOND_UNIT,
  { symbol: 's', durationMs: SECOND_MS, logTickCounts: [1, 10] },
  { symbol: 'min', durationMs: MINUTE_MS, logTickCounts: [1, 10] },
  { symbol: 'h', durationMs: HOUR_MS, logTickCounts: [1] },
  { symbol: 'd', durationMs: DAY_MS, logTickCounts: [1, 7, 30] },
  { symbol: 'yr', durationMs: YEAR_MS, logTickCounts: [1, 10, 100] },
];

/** Offsets below this are measurement noise, and never need a logarithmic axis to be seen. */
const NOISE_FLOOR_MS = 10;
/** Beyond this ratio of the largest to the small offsets, a linear axis flattens the small ones. */
const MAX_LINEAR_RATIO = 50;
const LINEAR_TICK_COUNT = 3;
/** A logarithmic axis is linear this close to zero. */
const LOG_LINEAR_REGION_MS = 0.1;
/** As a fraction of the axis length. */
const MIN_LOG_TICK_SPACING = 0.18;

export interface OffsetAxis extends ChartAxis {
  isLogarithmic: boolean;
}

function formatTickLabel(count: number, { symbol }: Unit): string {
  return count === 0 ? '0' : `${count < 0 ? MINUS_SIGN : ''}${Math.abs(count)} ${symbol}`;
}

function createLinearAxis(minMs: number, maxMs: number): OffsetAxis {
  const magnitudeMs = Math.max(-minMs, maxMs);
  const unit =
    UNITS.findLast(({ durationMs }) => magnitudeMs >= 2 * durationMs) ?? MILLISECOND_UNIT;
  const domain = magnitudeMs < 1 ? [-1, 1] : [minMs / unit.durationMs, maxMs / unit.durationMs];
  const scale = scaleLinear(domain, [0, 1]).nice(LINEAR_TICK_COUNT);

  return {
    isLogarithmic: false,
    getPosition: (offsetMs) => scale(offsetMs / unit.durationMs),
    ticks: scale
      .ticks(LINEAR_TICK_COUNT)
      .map((count) => ({ position: scale(count), label: formatTickLabel(count, unit) })),
  };
}

function createLogarithmicAxis(minMs: number, maxMs: number): OffsetAxis {
  const scale = scaleSymlog([minMs, maxMs], [0, 1]).constant(LOG_LINEAR_REGION_MS);
  const candidates = UNITS.flatMap((unit) =>
    unit.logTickCounts
      .flatMap((count) => [count, -count])
      .map((count) => ({
        position: scale(count * unit.durationMs),
        label: formatTickLabel(count, unit),
      })),
  ).filter(({ position }) => position >= 0 && position <= 1);

  // The largest candidate goes first, so that both ends of the axis have a label.
  const ticks: AxisTick[] = [{ position: scale(0), label: '0' }];
  for (const candidate of [...candidates.slice(-1), ...candidates]) {
    const distances = ticks.map((tick) => Math.abs(tick.position - candidate.position));
    if (Math.min(...distances) >= MIN_LOG_TICK_SPACING) {
      ticks.push(candidate);
    }
  }
  ticks.sort((first, second) => first.position - second.position);
  return { isLogarithmic: true, getPosition: scale, ticks };
}

/** Always includes zero. It is logarithmic on both sides of zero above `MAX_LINEAR_RATIO`. */
export function createOffsetAxis(offsetsMs: number[]): OffsetAxis {
  const minMs = Math.min(0, ...offsetsMs);
  const maxMs = Math.max(0, ...offsetsMs);
  const magnitudesMs = offsetsMs.map(Math.abs).sort((first, second) => first - second);
  const lowerQuartileMs = magnitudesMs[Math.floor(magnitudesMs.length / 4)] ?? 0;
  const ratio = Math.max(-minMs, maxMs) / Math.max(lowerQuartileMs, NOISE_FLOOR_MS);

  return ratio > MAX_LINEAR_RATIO
    ? createLogarithmicAxis(minMs, maxMs)
    : createLinearAxis(minMs, maxMs);
}
