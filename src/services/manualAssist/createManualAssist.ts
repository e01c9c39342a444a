import { createStore } from 'zustand/vanilla';

import { canRequestPermission } from '@/platform/PermissionStatus';
import type { Platform } from '@/platform/Platform';
import type { PipSignal, ReleasePips } from '@/services/pips/createPipSignal';
import type { ReadonlyStore } from '@/services/ReadonlyStore';
import type { ReferenceClock } from '@/services/referenceTime/ReferenceClock';
import type { SettingsStore } from '@/services/storage/createSettingsStore';
import type { SyncFailure, SyncService, SyncState, SyncTrigger } from '@/services/sync/SyncService';

import {
  COUNTDOWN_TIMEOUT_MS,
  type CountdownEndCause,
  createBackgroundCountdown,
} from './createBackgroundCountdown';
import { createClockStepMeter } from './createClockStepMeter';
import { getAssistVerdict } from './getAssistVerdict';
import type { CountingState, ManualAssistState } from './ManualAssistState';

export interface ManualAssist extends ReadonlyStore<ManualAssistState> {
  /** Starts the first attempt. The returned function stops the countdown and the pips. */
  openSession(): () => void;
  /** Refreshes the reference time and counts down to a new target. */
  startAttempt(): void;
  /** Starts the background countdown and opens Settings. A failed launch shows in the state. */
  openDateSettings(): Promise<void>;
  /** Measures the result again, without recording the user's step a second time. */
  repeatCheck(): void;
}

interface ManualAssistDependencies {
  platform: Platform;
  settings: SettingsStore;
  referenceClock: ReferenceClock;
  sync: SyncService;
  pipSignal: PipSignal;
}

export function createManualAssist(dependencies: ManualAssistDependencies): ManualAssist {
  const { platform, settings, referenceClock, sync, pipSignal } = dependencies;
  const { appLifecycle, clock, notifier, systemSettings } = platform;
  const { setState, ...store } = createStore<ManualAssistState>(() => ({ phase: 'closed' }));
  const stepMeter = createClockStepMeter(clock);
  const countdown = createBackgroundCountdown({ ...dependencies, onEnd: handleCountdownEnd });
  let releasePips: ReleasePips | null = null;
  let latestTrigger: SyncTrigger | null = null;
  let isAwaitingReturn = false;
  let backgroundSinceMonotonicMs: number | null = null;

  function updatePips(): void {
    const isCountdownVisible = appLifecycle.isForeground() || countdown.isRunning();
    const isCounting = store.getState().phase === 'counting';
    if (isCounting && isCountdownVisible && settings.getState().resetsSeconds) {
      releasePips ??= pipSignal.requestPips();
    } else {
      releasePips?.();
      releasePips = null;
    }
  }

  /** Also discards the background countdown and the pending sync of the previous phase. */
  function enterPhase(state: ManualAssistState): void {
    countdown.stopCountdown();
    latestTrigger = null;
    isAwaitingReturn = false;
    setState(state, true);
    updatePips();
  }

  function updateCountingState(changes: Partial<CountingState>): void {
    const state = store.getState();
    if (state.phase === 'counting') {
      setState({ ...state, ...changes }, true);
    }
  }

  function runSync(trigger: SyncTrigger, onFinish: (failure: SyncFailure | null) => void): void {
    latestTrigger = trigger;
    void sync.runSync(trigger).then(({ failure }) => {
      if (trigger === latestTrigger) {
        onFinish(failure);
      }
    });
  }

  function startAttempt(): void {
    const counting = { phase: 'counting', refreshFailure: null, hasLaunchFailed: false } as const;
    stepMeter.resetBaseline();
    if (referenceClock.getReading().status === 'synced') {
      enterPhase({ ...counting, isRefreshing: true });
      runSync({ type: 'manualAssistOpen' }, (refreshFailure) =>
        updateCountingState({ isRefreshing: false, refreshFailure }),
      );
    } else {
      enterPhase({ phase: 'refreshing' });
      runSync({ type: 'manualAssistOpen' }, (failure) =>
        enterPhase(
          failure ? { phase: 'unavailable', failure } : { ...counting, isRefreshing: false },
        ),
      );
    }
  }

  function checkResult(trigger: SyncTrigger, clockStepMs: number): void {
    enterPhase({ phase: 'checking' });
    runSync(trigger, (checkFailure) => {
      const { referenceEpochMs, deviceEpochMs } = referenceClock.getReading();
      const offsetMs = referenceEpochMs - deviceEpochMs;
      const verdict = getAssistVerdict({
        offsetMs,
        clockStepMs,
        resetsSeconds: settings.getState().resetsSeconds,
        isAutoTimeEnabled: systemSettings.isAutoTimeEnabled(),
      });
      enterPhase({ phase: 'result', verdict, offsetMs, clockStepMs, checkFailure });
    });
  }

  function finishAttempt(): void {
    const clockStepMs = stepMeter.getStepMs();
    stepMeter.resetBaseline();
    checkResult({ type: 'manualAssistReturn', clockStepMs }, clockStepMs);
  }

  function repeatCheck(): void {
    const state = store.getState();
    if (state.phase === 'result') {
      checkResult({ type: 'checkOnly' }, state.clockStepMs);
    }
  }

  function handleCountdownEnd(cause: CountdownEndCause): void {
    // In split screen the app stays in the foreground, so no return follows the clock change.
    if (cause === 'timeSet' && appLifecycle.isForeground()) {
      finishAttempt();
    } else {
      updatePips();
    }
  }

  /** The user may also have opened Settings without the button, or left the screen open for days. */
  function handleReturn(backgroundDurationMs: number): void {
    const hasReferenceTime = referenceClock.getReading().status === 'synced';
    if (isAwaitingReturn) {
      finishAttempt();
    } else if (!hasReferenceTime || backgroundDurationMs > COUNTDOWN_TIMEOUT_MS) {
      startAttempt();
    } else if (stepMeter.getStepMs() !== 0) {
      finishAttempt();
    }
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground && backgroundSinceMonotonicMs !== null) {
      handleReturn(clock.getMonotonicMs() - backgroundSinceMonotonicMs);
    }
    backgroundSinceMonotonicMs = isForeground ? null : clock.getMonotonicMs();
    updatePips();
  }

  async function openDateSettings(): Promise<void> {
    // Where Settings hides the overlay, the notification is the only countdown.
    if (canRequestPermission(await notifier.getPermission())) {
      await notifier.requestPermission();
    }
    if (store.getState().phase !== 'counting') {
      return;
    }
    isAwaitingReturn = true;
    // A permission prompt may still be closing, and its end is not the return from Settings.
    backgroundSinceMonotonicMs = null;
    await countdown.startCountdown();
    // After a failed launch the countdown continues, so that the user can open Settings by hand.
    await systemSettings
      .openPage('dateAndTime')
      .catch(() => updateCountingState({ hasLaunchFailed: true }));
  }

  /** A root correction has its own event, so it must not also count as the user's step. */
  function handleSyncChange({ lastOutcome }: SyncState, previousState: SyncState): void {
    if (lastOutcome !== previousState.lastOutcome && lastOutcome?.event.applied) {
      stepMeter.resetBaseline();
    }
  }

  function openSession(): () => void {
    const subscriptions = [
      appLifecycle.subscribeToForeground(handleForegroundChange),
      settings.subscribe(updatePips),
      sync.subscribe(handleSyncChange),
    ];
    backgroundSinceMonotonicMs = null;
    startAttempt();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      enterPhase({ phase: 'closed' });
    };
  }

  return { ...store, openSession, startAttempt, openDateSettings, repeatCheck };
}
