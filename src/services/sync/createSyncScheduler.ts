import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { MINUTE_MS } from '@/constants/time';
import type { Settings } from '@/models/Settings';
import type { BackgroundSchedule, BackgroundTrigger } from '@/platform/BackgroundScheduler';
import type { Platform } from '@/platform/Platform';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { ReferenceClock } from '@/services/referenceTime/ReferenceClock';
import type { SettingsStore } from '@/services/storage/createSettingsStore';

import { createRetryBackoff } from './createRetryBackoff';
import type { ScheduleState, SyncScheduler } from './SyncScheduler';
import type { SyncService, SyncState } from './SyncService';

interface SyncSchedulerDependencies {
  platform: Platform;
  settings: SettingsStore;
  referenceClock: ReferenceClock;
  sync: SyncService;
}

function getSchedule(settings: Settings): BackgroundSchedule {
  const { autoSync, firstLaunchCompleted, intervalMin, syncOnBoot } = settings;
  return {
    intervalMs: firstLaunchCompleted && autoSync ? intervalMin * MINUTE_MS : null,
    syncOnBoot: firstLaunchCompleted && syncOnBoot,
  };
}

/** Every run and every opening of the app sends the schedule again, which repairs a failed call. */
function ignoreSchedulerError(): void {}

export function createSyncScheduler({
  platform,
  settings,
  referenceClock,
  sync,
}: SyncSchedulerDependencies): SyncScheduler {
  const { appLifecycle, backgroundScheduler, clock, networkMonitor } = platform;
  const { setState, ...store } = createStore<ScheduleState>(() => ({ nextRunEpochMs: null }));
  const retryBackoff = createRetryBackoff(platform);

  async function updateSchedule(): Promise<void> {
    await backgroundScheduler.setSchedule(getSchedule(settings.getState()));
    const dueMonotonicMs = await backgroundScheduler.getNextRunMonotonicMs();
    const bootEpochMs = referenceClock.getReading().referenceEpochMs - clock.getMonotonicMs();
    setState({ nextRunEpochMs: dueMonotonicMs === null ? null : bootEpochMs + dueMonotonicMs });
  }

  async function runScheduledSync(trigger: BackgroundTrigger): Promise<void> {
    // The native schedule is out of date if the process died just after a settings write.
    const { intervalMs, syncOnBoot } = getSchedule(settings.getState());
    const isEnabled = trigger === 'boot' ? syncOnBoot : intervalMs !== null;
    if (isEnabled) {
      const { event } = await sync.runSync({ type: trigger });
      const shouldRetry = event.result !== 'ok' && event.result !== 'denied';
      await (shouldRetry ? retryBackoff.recordFailure(trigger) : retryBackoff.recordSuccess());
    }
    await updateSchedule().catch(ignoreSchedulerError);
  }

  function isSyncOverdue(): boolean {
    const { intervalMs } = getSchedule(settings.getState());
    const { activeTrigger, lastOutcome } = sync.getState();
    if (intervalMs === null || activeTrigger !== null) {
      return false;
    }
    const { nextRunEpochMs } = store.getState();
    const { referenceEpochMs } = referenceClock.getReading();
    const isRunDeferred = nextRunEpochMs !== null && nextRunEpochMs <= referenceEpochMs;
    // A reboot restarts the native interval. The age is negative if it also reset the wall clock.
    const lastRunAgeMs = lastOutcome === null ? 0 : referenceEpochMs - lastOutcome.event.at;
    return isRunDeferred || Math.abs(lastRunAgeMs) >= intervalMs;
  }

  async function handleAppOpened(): Promise<void> {
    await updateSchedule().catch(ignoreSchedulerError);
    if (isSyncOverdue() && (await networkMonitor.hasNetwork())) {
      await backgroundScheduler.restartInterval().catch(ignoreSchedulerError);
      await runScheduledSync('interval');
    }
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground) {
      handleAppOpened().catch(ignoreSchedulerError);
    }
  }

  function handleSettingsChange(values: Settings, previousValues: Settings): void {
    if (!shallow(getSchedule(values), getSchedule(previousValues))) {
      updateSchedule().catch(ignoreSchedulerError);
    }
  }

  /** A successful Sync now has done the work of the pending runs. */
  async function postponePendingRuns(): Promise<void> {
    await retryBackoff.recordSuccess();
    await backgroundScheduler.restartInterval();
    await updateSchedule();
  }

  function handleSyncChange({ lastOutcome }: SyncState, previousState: SyncState): void {
    if (lastOutcome === previousState.lastOutcome) {
      return;
    }
    if (previousState.activeTrigger?.type === 'syncNow' && lastOutcome?.failure === null) {
      postponePendingRuns().catch(ignoreSchedulerError);
    } else {
      // The run may have moved reference time, and with it `nextRunEpochMs`.
      updateSchedule().catch(ignoreSchedulerError);
    }
  }

  function startMonitoring(): Unsubscribe {
    const subscriptions = [
      appLifecycle.subscribeToForeground(handleForegroundChange),
      settings.subscribe(handleSettingsChange),
      sync.subscribe(handleSyncChange),
    ];
    handleForegroundChange(appLifecycle.isForeground());
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { ...store, loadState: retryBackoff.loadState, startMonitoring, runScheduledSync };
}
