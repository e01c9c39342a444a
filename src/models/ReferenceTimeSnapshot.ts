import { z } from 'zod';

export const referenceTimeSnapshotSchema = z.object({
  referenceEpochMs: z.number(),
  monotonicMs: z.number(),
  bootCount: z.number(),
  rttMs: z.number(),
  errorBoundMs: z.number(),
});

/** Reference time at one monotonic instant. It survives a change of the wall clock, not a reboot. */
export type ReferenceTimeSnapshot = z.infer<typeof referenceTimeSnapshotSchema>;
