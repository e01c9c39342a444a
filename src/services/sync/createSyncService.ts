import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '@/constants/time';
import { createTaskQueue } from '@/utils/createTaskQueue';

import { announceRunResult } from './announceRunResult';
import { createLastOutcomeStore } from './createLastOutcomeStore';
import { measureAndCorrectClock, type RunResult } from './measureAndCorrectClock';
import type { SyncDependencies } from './SyncDependencies';
import type { SyncOutcome, SyncService, SyncState, SyncTrigger } from './SyncService';

/** Exceeds the longest query, superuser prompt and sequence of shell commands together. */
const WAKE_LOCK_TIMEOUT_MS = 4 * MINUTE_MS;

export function createSyncService(dependencies: SyncDependencies): SyncService {
  const { platform, repositories, settings } = dependencies;
  const { setState, ...store } = createStore<SyncState>(() => ({
    activeTrigger: null,
    progress: null,
    lastOutcome: null,
  }));
  const lastOutcomeStore = createLastOutcomeStore(platform.keyValueStorage);
  const enqueueRun = createTaskQueue();
  const pendingRuns = new Map<string, Promise<SyncOutcome>>();

  async function loadState(): Promise<void> {
    await lastOutcomeStore.loadValues();
    setState(lastOutcomeStore.getState());
  }

  async function storeResult(result: RunResult): Promise<SyncOutcome> {
    const [eventWrite] = await Promise.allSettled([repositories.syncEvents.addEvent(result.event)]);
    const outcome = { ...result, isStored: eventWrite.status === 'fulfilled' };
    await Promise.allSettled([lastOutcomeStore.setValues({ lastOutcome: outcome })]);
    return outcome;
  }

  async function executeRun(trigger: SyncTrigger): Promise<SyncOutcome> {
    const releaseWakeLock = platform.powerManager.acquireWakeLock(WAKE_LOCK_TIMEOUT_MS);
    try {
      setState({ activeTrigger: trigger });
      const result = await measureAndCorrectClock(dependencies, trigger, (progress) =>
        setState({ progress }),
      );
      const outcome = await storeResult(result);
      await announceRunResult(dependencies, trigger, result);
      return outcome;
    } finally {
      releaseWakeLock();
      setState({ ...lastOutcomeStore.getState(), activeTrigger: null, progress: null });
    }
  }

  /** A call joins a pending run only if the trigger and the settings that shape a run are equal. */
  function runSync(trigger: SyncTrigger): Promise<SyncOutcome> {
    const { mode, protocol, server, timeoutMs } = settings.getState();
    const runKey = JSON.stringify([trigger, mode, protocol, server, timeoutMs]);
    const run =
      pendingRuns.get(runKey) ??
      enqueueRun(() => executeRun(trigger)).finally(() => pendingRuns.delete(runKey));
    pendingRuns.set(runKey, run);
    return run;
  }

  return { ...store, loadState, runSync };
}
