import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { ClockReading } from '@/models/ClockReading';
import type { SystemSettings } from '@/platform/SystemSettings';
import { formatAtOffset, FULL_DATE_PATTERN, getTimePattern } from '@/utils/formatTime';
import { floorToMultiple, roundToMultiple } from '@/utils/roundToMultiple';

export interface AssistTarget {
  /** The whole minute to enter. */
  epochMs: number;
  /** The time until the following minute becomes the target: over 0, and at most 60 s. */
  remainingMs: number;
}

export interface TargetText {
  timeText: string;
  dateText: string;
}

type SystemZone = Pick<SystemSettings, 'getSystemOffsetMin'>;

/**
 * With `resetsSeconds`, the target is the next minute of reference time, to be confirmed when
 * `remainingMs` ends. Otherwise the clock can move only by whole minutes: the target is the
 * device's current minute plus the rounded offset, to be confirmed before `remainingMs` ends.
 */
export function getAssistTarget(
  { referenceEpochMs, deviceEpochMs }: Pick<ClockReading, 'referenceEpochMs' | 'deviceEpochMs'>,
  resetsSeconds: boolean,
): AssistTarget {
  if (resetsSeconds) {
    const epochMs = floorToMultiple(referenceEpochMs, MINUTE_MS) + MINUTE_MS;
    return { epochMs, remainingMs: epochMs - referenceEpochMs };
  }
  const deviceMinuteMs = floorToMultiple(deviceEpochMs, MINUTE_MS);
  const stepMs = roundToMultiple(referenceEpochMs - deviceEpochMs, MINUTE_MS);
  return {
    epochMs: deviceMinuteMs + stepMs,
    remainingMs: deviceMinuteMs + MINUTE_MS - deviceEpochMs,
  };
}

/** Uses the phone's zone and rules, not the app's, because Settings reads the entry that way. */
export function formatTarget(
  epochMs: number,
  systemZone: SystemZone,
  clock24: boolean,
): TargetText {
  const offsetMin = systemZone.getSystemOffsetMin(epochMs);
  return {
    timeText: formatAtOffset(epochMs, offsetMin, getTimePattern(clock24)),
    dateText: formatAtOffset(epochMs, offsetMin, FULL_DATE_PATTERN),
  };
}

export function getConfirmInstruction(resetsSeconds: boolean): string {
  return resetsSeconds ? 'Press OK on the long pip' : 'Press OK before the countdown ends';
}

/** True if the local time of `epochMs` occurs twice, because the clocks go back. */
export function isAmbiguousLocalTime(epochMs: number, systemZone: SystemZone): boolean {
  const offsetMin = systemZone.getSystemOffsetMin(epochMs);
  return [-DAY_MS, DAY_MS].some((distanceMs) => {
    const otherOffsetMin = systemZone.getSystemOffsetMin(epochMs + distanceMs);
    const otherEpochMs = epochMs + (offsetMin - otherOffsetMin) * MINUTE_MS;
    return (
      otherOffsetMin !== offsetMin && systemZone.getSystemOffsetMin(otherEpochMs) === otherOffsetMin
    );
  });
}
