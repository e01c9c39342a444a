import type { DeviceClock } from '@/platform/DeviceClock';

import type { OffsetInterval } from './OffsetInterval';

interface WallClockState {
  /** Wall clock minus monotonic clock. Too low by less than the wall clock's resolution. */
  wallClockAtBootMs: number;
  /** Increases whenever the wall clock has stepped since the previous reading. */
  stepCount: number;
}

export interface WallClockTracker {
  readState(): WallClockState;
}

/** Absorbs floating-point rounding of epoch milliseconds. */
const STEP_TOLERANCE_MS = 0.01;

/**
 * Relates the wall clock to the monotonic clock. Each reading bounds their difference, so
 * successive readings narrow it to a fraction of the wall clock's resolution, and a reading that
 * contradicts the earlier ones reveals a step.
 */
export function createWallClockTracker(clock: DeviceClock): WallClockTracker {
  let difference = measureDifference();
  let stepCount = 0;

  function measureDifference(): OffsetInterval {
    // Two monotonic readings, so that a pause between the calls is not mistaken for a step.
    const beforeMs = clock.getMonotonicMs();
    const wallClockMs = clock.getWallClockMs();
    const afterMs = clock.getMonotonicMs();
    return {
      lowerMs: wallClockMs - afterMs,
      upperMs: wallClockMs + clock.wallClockResolutionMs - beforeMs,
    };
  }

  function readState(): WallClockState {
    const reading = measureDifference();
    const lowerMs = Math.max(difference.lowerMs, reading.lowerMs);
    const upperMs = Math.min(difference.upperMs, reading.upperMs);
    if (lowerMs > upperMs + STEP_TOLERANCE_MS) {
      difference = reading;
      stepCount += 1;
    } else {
      difference = { lowerMs, upperMs };
    }
    return { wallClockAtBootMs: difference.lowerMs, stepCount };
  }

  return { readState };
}
