import { z } from 'zod';

import {
  INTERVAL_MIN_LIMIT,
  type NumericLimit,
  THRESHOLD_MS_LIMIT,
  TIMEOUT_MS_LIMIT,
  UTC_OFFSET_MIN_LIMIT,
  UTC_OFFSET_STEP_MIN,
} from '@/constants/limits';

import { serverSchema } from './ServerAddress';

function createIntegerSchema({ min, max, rangeText }: NumericLimit): z.ZodNumber {
  return z.number(rangeText).int(rangeText).min(min, rangeText).max(max, rangeText);
}

export const utcOffsetMinSchema = createIntegerSchema(UTC_OFFSET_MIN_LIMIT).multipleOf(
  UTC_OFFSET_STEP_MIN,
  UTC_OFFSET_MIN_LIMIT.rangeText,
);

/** Storage and the edit dialogs both validate with these fields. */
export const settingsSchema = z.object({
  firstLaunchCompleted: z.boolean(),
  mode: z.enum(['root', 'rootless']),
  server: serverSchema,
  protocol: z.enum(['ntp', 'sntp', 'burst']),
  timeoutMs: createIntegerSchema(TIMEOUT_MS_LIMIT),
  intervalMin: createIntegerSchema(INTERVAL_MIN_LIMIT),
  autoSync: z.boolean(),
  syncOnBoot: z.boolean(),
  thresholdMs: createIntegerSchema(THRESHOLD_MS_LIMIT),
  resetsSeconds: z.boolean(),
  tzMode: z.enum(['system', 'location', 'zone', 'offset']),
  tzZone: z.string().nullable(),
  tzOffsetMin: utcOffsetMinSchema.nullable(),
  scheme: z.enum(['default', 'light', 'dark']),
  clock24: z.boolean(),
  statusShows: z.enum(['date', 'sinceSync']),
  haptics: z.boolean(),
  syncNotify: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SyncMode = Settings['mode'];
export type Protocol = Settings['protocol'];

/** `clock24` is absent because its default is the phone's own format. */
export const DEFAULT_SETTINGS: Omit<Settings, 'clock24'> = {
  firstLaunchCompleted: false,
  mode: 'rootless',
  server: 'pool.ntp.org',
  protocol: 'ntp',
  timeoutMs: 5000,
  intervalMin: 60,
  autoSync: true,
  syncOnBoot: true,
  thresholdMs: 30_000,
  resetsSeconds: true,
  tzMode: 'system',
  tzZone: null,
  tzOffsetMin: null,
  scheme: 'default',
  statusShows: 'date',
  haptics: true,
  syncNotify: false,
};
