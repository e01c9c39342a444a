import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { roundToMultiple } from '@/utils/roundToMultiple';

/** `done`, or the most likely reason why the clock is still off. */
export type AssistVerdict =
  | 'done'
  | 'autoTimeEnabled'
  | 'smallStepIgnored'
  | 'unchanged'
  | 'unchangedOrSecondsKept'
  | 'wrongEntry'
  | 'secondsKept'
  | 'mistimed';

interface AssistAttempt {
  offsetMs: number;
  clockStepMs: number;
  resetsSeconds: boolean;
  isAutoTimeEnabled: boolean;
}

/** Android 11 and later may ignore a manual step smaller than this. */
const MIN_ACCEPTED_STEP_MS = 2 * SECOND_MS;
/** Settings takes up to this long between reading the clock and setting it. */
const SET_LATENCY_MS = 100;
/** A larger error is not explained by pressing OK at the wrong moment of the countdown. */
const MAX_TIMING_ERROR_MS = 59 * SECOND_MS;

/** The largest offset that remains after the instruction is followed. */
export function getManualPrecisionMs(resetsSeconds: boolean): number {
  return resetsSeconds ? SECOND_MS : MINUTE_MS / 2;
}

function isWholeMinutes(durationMs: number): boolean {
  return Math.abs(durationMs - roundToMultiple(durationMs, MINUTE_MS)) <= SET_LATENCY_MS;
}

export function getAssistVerdict({
  offsetMs,
  clockStepMs,
  resetsSeconds,
  isAutoTimeEnabled,
}: AssistAttempt): AssistVerdict {
  const errorMs = Math.abs(offsetMs);
  if (errorMs <= getManualPrecisionMs(resetsSeconds)) {
    return 'done';
  }
  if (isAutoTimeEnabled) {
    return 'autoTimeEnabled';
  }
  if (clockStepMs === 0 && errorMs < MIN_ACCEPTED_STEP_MS) {
    return 'smallStepIgnored';
  }
  if (clockStepMs === 0) {
    // OK changes nothing on a phone that keeps its seconds and already shows the target minute.
    const showedTargetMinute = resetsSeconds && offsetMs < 0 && errorMs < MINUTE_MS;
    return showedTargetMinute ? 'unchangedOrSecondsKept' : 'unchanged';
  }
  if (errorMs > MAX_TIMING_ERROR_MS) {
    return 'wrongEntry';
  }
  return resetsSeconds && isWholeMinutes(clockStepMs) ? 'secondsKept' : 'mistimed';
}
