import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { BackgroundTrigger } from '@/platform/BackgroundScheduler';
import type { Platform } from '@/platform/Platform';
import { createPersistedStore } from '@/services/storage/createPersistedStore';

/** The delay after each consecutive failure. After the last, only interval runs remain. */
const RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 8 * MINUTE_MS, 30 * MINUTE_MS];

/** Only `loadState` rejects: the next interval run makes up for a retry that is lost. */
interface RetryBackoff {
  loadState(): Promise<void>;
  recordFailure(trigger: BackgroundTrigger): Promise<void>;
  recordSuccess(): Promise<void>;
}

/** The count is stored, because each retry can start a new process. It restarts with each boot. */
export function createRetryBackoff({
  backgroundScheduler,
  clock,
  keyValueStorage,
}: Platform): RetryBackoff {
  const store = createPersistedStore({
    storage: keyValueStorage,
    key: 'syncRetries',
    fieldSchemas: { failureCount: z.number().int().nonnegative(), bootCount: z.number() },
    defaults: { failureCount: 0, bootCount: 0 },
  });

  async function recordFailure(trigger: BackgroundTrigger): Promise<void> {
    const bootCount = clock.getBootCount();
    const record = store.getState();
    const previousFailureCount = record.bootCount === bootCount ? record.failureCount : 0;
    const delayMs = RETRY_DELAYS_MS[previousFailureCount];
    await Promise.allSettled([
      store.setValues({ failureCount: previousFailureCount + 1, bootCount }),
      delayMs === undefined
        ? backgroundScheduler.cancelRetry()
        : backgroundScheduler.scheduleRetry(trigger, delayMs),
    ]);
  }

  async function recordSuccess(): Promise<void> {
    await Promise.allSettled([
      store.setValues({ failureCount: 0 }),
      backgroundScheduler.cancelRetry(),
    ]);
  }

  return { loadState: store.loadValues, recordFailure, recordSuccess };
}
