import { UTCDateMini } from '@date-fns/utc';
import { format } from 'date-fns/format';

import { MINUTE_MS } from '@/constants/time';

import { MINUS_SIGN } from './formatDuration';

export type TimePrecision = 'minutes' | 'seconds';

export const FULL_DATE_PATTERN = 'EEEE, d MMMM yyyy';

/**
 * Formats `epochMs` with a date-fns `pattern`, `offsetMin` minutes east of UTC.
 * It never reads the runtime's local zone, which Hermes caches until the app restarts.
 */
export function formatAtOffset(epochMs: number, offsetMin: number, pattern: string): string {
  return format(new UTCDateMini(Math.floor(epochMs + offsetMin * MINUTE_MS)), pattern);
}

/** Returns the pattern of the digits alone, for layouts that set AM or PM apart. */
export function getDigitsPattern(clock24: boolean, precision: TimePrecision): string {
  return `${clock24 ? 'HH' : 'h'}:mm${precision === 'seconds' ? ':ss' : ''}`;
}

/** Returns the pattern for "14:33" or "2:33 PM". */
export function getTimePattern(clock24: boolean, precision: TimePrecision = 'minutes'): string {
  return `${getDigitsPattern(clock24, precision)}${clock24 ? '' : ' a'}`;
}

/** Formats minutes east of UTC: "UTC+05:45", "UTC−03:00". */
export function formatUtcOffset(offsetMin: number): string {
  return `UTC${offsetMin < 0 ? MINUS_SIGN : '+'}${formatAtOffset(0, Math.abs(offsetMin), 'HH:mm')}`;
}
