import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, YEAR_MS } from '@/constants/time';

import { ceilToMultiple } from './roundToMultiple';

export const MINUS_SIGN = '−';

/** Shown in place of a value that is not known. */
export const NO_VALUE = '—';

/** A stale reading gives an age as low as −1 min. Below this limit, the clock was reset. */
const MIN_KNOWN_AGE_MS = -2 * MINUTE_MS;

/** The number of decimals shown between one second and one minute. */
type SecondDecimals = 0 | 1 | 3;

function formatCount(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

function formatBase60(minorTotal: number, majorUnit: string, minorUnit: string): string {
  const majorText = `${Math.floor(minorTotal / 60)} ${majorUnit}`;
  const minorCount = minorTotal % 60;
  return minorCount === 0 ? majorText : `${majorText} ${minorCount} ${minorUnit}`;
}

/** Formats the magnitude of `durationMs`: "12 ms", "42.0 s", "3 min 5 s", "3 days", "57 years". */
export function formatDuration(durationMs: number, secondDecimals: SecondDecimals = 1): string {
  const magnitudeMs = Math.round(Math.abs(durationMs));
  if (magnitudeMs < SECOND_MS) {
    return `${magnitudeMs} ms`;
  }
  const secondsText = (magnitudeMs / SECOND_MS).toFixed(secondDecimals);
  if (Number(secondsText) < 60) {
    return `${secondsText} s`;
  }
  const secondCount = Math.round(magnitudeMs / SECOND_MS);
  if (secondCount * SECOND_MS < HOUR_MS) {
    return formatBase60(secondCount, 'min', 's');
  }
  const minuteCount = Math.round(magnitudeMs / MINUTE_MS);
  if (minuteCount * MINUTE_MS < 2 * DAY_MS) {
    return formatBase60(minuteCount, 'h', 'min');
  }
  const dayCount = Math.round(magnitudeMs / DAY_MS);
  if (dayCount < 365) {
    return formatCount(dayCount, 'day');
  }
  return formatCount(Number((magnitudeMs / YEAR_MS).toFixed(1)), 'year');
}

/** Formats `offsetMs` with its sign: "+12 ms", "−42.0 s", "0 ms". */
export function formatOffset(offsetMs: number, secondDecimals: SecondDecimals = 1): string {
  const magnitudeText = formatDuration(offsetMs, secondDecimals);
  if (Math.abs(offsetMs) < 0.5) {
    return magnitudeText;
  }
  return `${offsetMs > 0 ? '+' : MINUS_SIGN}${magnitudeText}`;
}

/** Says which way the phone is wrong: "12 ms behind", "42 s ahead", "on time". */
export function describeOffset(offsetMs: number, secondDecimals: SecondDecimals = 1): string {
  if (Math.abs(offsetMs) < 0.5) {
    return 'on time';
  }
  return `${formatDuration(offsetMs, secondDecimals)} ${offsetMs > 0 ? 'behind' : 'ahead'}`;
}

/** Rounds up, so that the text never claims more precision than `boundMs`. */
export function formatErrorBound(boundMs: number): string {
  if (boundMs >= MINUTE_MS) {
    return formatDuration(ceilToMultiple(boundMs, SECOND_MS));
  }
  const stepMs = boundMs < SECOND_MS ? 1 : 100;
  return formatDuration(Math.max(1, ceilToMultiple(boundMs, stepMs)));
}

/** Formats a configured duration without rounding: "500 ms", "2.25 s", "1 min 30 s", "6 h". */
export function formatExactDuration(durationMs: number): string {
  const hasFraction = durationMs > SECOND_MS && durationMs % SECOND_MS !== 0;
  return hasFraction ? `${durationMs / SECOND_MS} s` : formatDuration(durationMs, 0);
}

/** Formats the time since an event in its largest unit: "just now", "12 min ago", "3 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MIN_KNOWN_AGE_MS) {
    return 'some time ago';
  }
  if (ageMs < 5 * SECOND_MS) {
    return 'just now';
  }
  const unitMs = [HOUR_MS, MINUTE_MS].find((candidateMs) => ageMs >= candidateMs) ?? SECOND_MS;
  return `${formatDuration(ageMs - (ageMs % unitMs), 0)} ago`;
}
