import type { DeviceClock } from '@/platform/DeviceClock';

/** Ties the wall clock to the monotonic clock. Only a clock step or a reboot changes it. */
export interface ClockOrigin {
  bootCount: number;
  /** The wall clock minus the monotonic clock. */
  wallClockAtBootMs: number;
}

/**
 * Returns `previousOrigin` itself if wall clock truncation, or a pause between reading the two
 * clocks, can explain the difference. An offset that is derived from the result does not flicker.
 */
export function readClockOrigin(clock: DeviceClock, previousOrigin?: ClockOrigin): ClockOrigin {
  const bootCount = clock.getBootCount();
  const startMonotonicMs = clock.getMonotonicMs();
  const wallClockAtBootMs = clock.getWallClockMs() - startMonotonicMs;
  const toleranceMs = clock.wallClockResolutionMs + clock.getMonotonicMs() - startMonotonicMs;

  const isUnchanged =
    previousOrigin?.bootCount === bootCount &&
    Math.abs(wallClockAtBootMs - previousOrigin.wallClockAtBootMs) <= toleranceMs;
  return isUnchanged ? previousOrigin : { bootCount, wallClockAtBootMs };
}
