import type { DeviceClock } from '@/platform/DeviceClock';

/** The two clocks are read in separate calls, so their difference varies by up to this much. */
const READING_JITTER_MS = 20;

export interface ClockStepMeter {
  /** The sum of the steps made to the wall clock since the last reset. Positive is forwards. */
  getStepMs(): number;
  resetBaseline(): void;
}

/** Compares the wall clock with the monotonic clock, as Android may not report a small step. */
export function createClockStepMeter(clock: DeviceClock): ClockStepMeter {
  const getWallClockAtBootMs = (): number => clock.getWallClockMs() - clock.getMonotonicMs();
  let baselineMs = getWallClockAtBootMs();

  return {
    getStepMs(): number {
      const stepMs = Math.round(getWallClockAtBootMs() - baselineMs);
      return Math.abs(stepMs) > READING_JITTER_MS ? stepMs : 0;
    },
    resetBaseline(): void {
      baselineMs = getWallClockAtBootMs();
    },
  };
}
