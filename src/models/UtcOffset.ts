import { z } from 'zod';

import { UTC_OFFSET_STEP_MIN } from '@/constants/limits';

import { utcOffsetMinSchema } from './Settings';

const OFFSET_PATTERN =
  /^([+-]?) ?(\d{1,2}?)(?:(?: ?[:h] ?| )?([0-5]\d) ?(?:m|min)?|[.,](\d{1,2}))? ?h?$/;

/** Lowers the case, replaces each kind of dash with a hyphen, and removes a "UTC" or "GMT" label. */
export function normalizeOffsetText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/utc|gmt|[()±]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** "5.45" means 5:45 and "5.75" means 5¾ hours. No two digits are a valid step in both readings. */
function parseFractionMin(digits: string): number {
  const isMinuteCount =
    digits.length === 2 && Number(digits) < 60 && Number(digits) % UTC_OFFSET_STEP_MIN === 0;
  return isMinuteCount ? Number(digits) : Number(`0.${digits}`) * 60;
}

/**
 * Parses "+05:45", "UTC−3", "0530", "5h30", "5.5" and the like to minutes east of UTC.
 * Returns null for any other text. It checks neither the range nor the step.
 */
export function parseUtcOffset(text: string): number | null {
  const match = OFFSET_PATTERN.exec(normalizeOffsetText(text));
  if (match === null) {
    return null;
  }
  const [, sign, hours, minutes = '0', fraction] = match;
  const magnitudeMin =
    Number(hours) * 60 + (fraction === undefined ? Number(minutes) : parseFractionMin(fraction));
  return sign === '-' && magnitudeMin > 0 ? -magnitudeMin : magnitudeMin;
}

export const utcOffsetTextSchema = z
  .string()
  .trim()
  .transform((text) => (/^(utc|gmt|z)$/i.test(text) ? 0 : parseUtcOffset(text)))
  .pipe(z.number('Enter an offset such as +05:30 or −3'))
  .pipe(utcOffsetMinSchema);
