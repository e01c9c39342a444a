import type { z } from 'zod';

import {
  INTERVAL_MIN_LIMIT,
  type NumericLimit,
  THRESHOLD_MS_LIMIT,
  TIMEOUT_MS_LIMIT,
} from '@/constants/limits';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { createDurationInputSchema } from './createDurationInputSchema';
import { settingsSchema } from './Settings';

export type DurationSettingKey = 'timeoutMs' | 'intervalMin' | 'thresholdMs';

interface DurationUnits {
  inputUnitMs: number;
  storedUnitMs: number;
}

interface DurationInput extends DurationUnits {
  rangeText: string;
  schema: z.ZodType<number, string>;
}

function defineInput(
  key: DurationSettingKey,
  { rangeText }: NumericLimit,
  units: DurationUnits,
): DurationInput {
  const storedSchema = settingsSchema.shape[key];
  return {
    ...units,
    rangeText,
    schema: createDurationInputSchema({ ...units, rangeText, storedSchema }),
  };
}

/** How each duration setting is typed and stored. */
export const DURATION_INPUTS: Record<DurationSettingKey, DurationInput> = {
  timeoutMs: defineInput('timeoutMs', TIMEOUT_MS_LIMIT, { inputUnitMs: 1, storedUnitMs: 1 }),
  intervalMin: defineInput('intervalMin', INTERVAL_MIN_LIMIT, {
    inputUnitMs: MINUTE_MS,
    storedUnitMs: MINUTE_MS,
  }),
  thresholdMs: defineInput('thresholdMs', THRESHOLD_MS_LIMIT, {
    inputUnitMs: SECOND_MS,
    storedUnitMs: 1,
  }),
};
