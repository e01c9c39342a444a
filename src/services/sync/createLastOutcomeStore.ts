import { z } from 'zod';

import type { KeyValueStorage } from '@/platform/KeyValueStorage';
import { createPersistedStore, type PersistedStore } from '@/services/storage/createPersistedStore';

import type { SyncState } from './SyncService';

type LastOutcomeRecord = Pick<SyncState, 'lastOutcome'>;

const syncOutcomeSchema = z.object({
  event: z.object({
    at: z.number(),
    kind: z.enum(['auto', 'manual', 'check', 'boot']),
    server: z.string(),
    offsetMs: z.number().nullable(),
    rttMs: z.number().nullable(),
    applied: z.boolean(),
    correctedMs: z.number(),
    result: z.enum(['ok', 'timeout', 'noNetwork', 'denied', 'badReply', 'setFailed']),
    stratum: z.number().nullable(),
    monotonicMs: z.number(),
    bootCount: z.number(),
  }),
  failure: z.object({ message: z.string(), advice: z.string() }).nullable(),
  isStored: z.boolean(),
});

export function createLastOutcomeStore(
  storage: KeyValueStorage,
): PersistedStore<LastOutcomeRecord> {
  return createPersistedStore<LastOutcomeRecord>({
    storage,
    key: 'lastSync',
    fieldSchemas: { lastOutcome: syncOutcomeSchema.nullable() },
    defaults: { lastOutcome: null },
  });
}
