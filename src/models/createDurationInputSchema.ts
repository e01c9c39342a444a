import { z } from 'zod';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

const UNIT_PATTERNS = [
  { pattern: /^(ms|milliseconds?)$/, unitMs: 1 },
  { pattern: /^(s|secs?|seconds?)$/, unitMs: SECOND_MS },
  { pattern: /^(m|mins?|minutes?)$/, unitMs: MINUTE_MS },
  { pattern: /^(h|hrs?|hours?)$/, unitMs: HOUR_MS },
];

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}([ .,'’])\d{3}(\1\d{3})*$/;

interface DurationInputOptions {
  /** The unit of a number that is typed without one. */
  inputUnitMs: number;
  storedUnitMs: number;
  /** The schema that storage uses for the same value. */
  storedSchema: z.ZodType<number>;
  rangeText: string;
}

/** Returns each number that `text` can mean: "1,500" is both 1.5 and 1500. */
function parseNumberCandidates(text: string): number[] {
  const candidates: number[] = [];
  if (DECIMAL_PATTERN.test(text)) {
    candidates.push(Number(text.replace(',', '.')));
  }
  if (GROUPED_THOUSANDS_PATTERN.test(text)) {
    candidates.push(Number(text.replace(/\D/g, '')));
  }
  return candidates;
}

/** Returns the stored value, or the message that the user sees. */
function parseDurationInput(
  input: string,
  { inputUnitMs, storedUnitMs, storedSchema, rangeText }: DurationInputOptions,
): number | string {
  const text = input.normalize('NFKC').trim().toLowerCase().replace('−', '-');
  const [, numberText = '', unitText = ''] = /^([^a-z]*)(.*)$/.exec(text) ?? [];
  const unitMs =
    unitText === ''
      ? inputUnitMs
      : UNIT_PATTERNS.find(({ pattern }) => pattern.test(unitText))?.unitMs;
  const candidates = parseNumberCandidates(numberText.trim());
  if (unitMs === undefined || candidates.length === 0) {
    return `Enter a number: ${rangeText}`;
  }

  // Twelve digits remove binary rounding error: 1.1 * 1000 is 1100.0000000000002.
  const values = candidates.map((count) =>
    Number(((count * unitMs) / storedUnitMs).toPrecision(12)),
  );
  const [validValue, otherValidValue] = values.filter(
    (value) => storedSchema.safeParse(value).success,
  );
  if (otherValidValue !== undefined) {
    return `Did you mean ${candidates.join(' or ')}? Type it without a thousands separator, and with at most two decimals.`;
  }
  const isFractionInRange = values.some(
    (value) =>
      storedSchema.safeParse(Math.floor(value)).success &&
      storedSchema.safeParse(Math.ceil(value)).success,
  );
  return validValue ?? (isFractionInRange ? `Use fewer decimals: ${rangeText}` : rangeText);
}

/** Reads a duration as people type it: " 30 ", "1,5", "5 000", "2 h". */
export function createDurationInputSchema(
  options: DurationInputOptions,
): z.ZodType<number, string> {
  return z.string().transform((input, context): number => {
    const result = parseDurationInput(input, options);
    if (typeof result === 'string') {
      context.addIssue({ code: 'custom', message: result });
      return z.NEVER;
    }
    return result;
  });
}
