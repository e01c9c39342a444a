import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { CountdownTarget } from '@/platform/CountdownOverlay';
import type { Platform } from '@/platform/Platform';
import type { CancelTimeout } from '@/platform/Timer';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { ReferenceClock } from '@/services/referenceTime/ReferenceClock';
import type { SettingsStore } from '@/services/storage/createSettingsStore';
import { roundToMultiple } from '@/utils/roundToMultiple';

import { formatTarget, getAssistTarget, getConfirmInstruction } from './assistTarget';
import { createClockStepMeter } from './createClockStepMeter';

export const COUNTDOWN_TIMEOUT_MS = 5 * MINUTE_MS;

const TARGET_COUNT = COUNTDOWN_TIMEOUT_MS / MINUTE_MS + 1;
/** A target stays at 0 for this long, so that no heads-up interrupts a user who is on time. */
const REACTION_TIME_MS = SECOND_MS;
const POLL_INTERVAL_MS = 250;

/** The overlay and the notification that continue the countdown while Settings is in front. */
export interface BackgroundCountdown {
  isRunning(): boolean;
  startCountdown(): Promise<void>;
  stopCountdown(): void;
}

export type CountdownEndCause = 'timeSet' | 'dismissal' | 'timeout';

interface BackgroundCountdownDependencies {
  platform: Pick<Platform, 'clock' | 'countdownOverlay' | 'systemSettings' | 'timer'>;
  settings: SettingsStore;
  referenceClock: ReferenceClock;
  /** Reports that the countdown stopped without a call to `stopCountdown`. */
  onEnd(cause: CountdownEndCause): void;
}

export function createBackgroundCountdown({
  platform: { clock, countdownOverlay, systemSettings, timer },
  settings,
  referenceClock,
  onEnd,
}: BackgroundCountdownDependencies): BackgroundCountdown {
  const stepMeter = createClockStepMeter(clock);
  let subscriptions: Unsubscribe[] = [];
  let endMonotonicMs = 0;
  let cancelPoll: CancelTimeout | null = null;

  function createTargets(): CountdownTarget[] {
    const { clock24, resetsSeconds } = settings.getState();
    const firstTarget = getAssistTarget(referenceClock.getReading(), resetsSeconds);
    const firstDueMonotonicMs = clock.getMonotonicMs() + firstTarget.remainingMs;
    const holdMs = resetsSeconds ? REACTION_TIME_MS : 0;

    return Array.from({ length: TARGET_COUNT }, (_, index) => {
      const epochMs = firstTarget.epochMs + index * MINUTE_MS;
      const dueMonotonicMs = firstDueMonotonicMs + index * MINUTE_MS;
      const { timeText, dateText } = formatTarget(epochMs, systemSettings, clock24);
      return {
        title: `Enter ${timeText}`,
        dateText,
        instruction: getConfirmInstruction(resetsSeconds),
        dueMonotonicMs,
        expiryMonotonicMs: Math.min(dueMonotonicMs + holdMs, endMonotonicMs),
      };
    });
  }

  async function showTargets(): Promise<void> {
    stepMeter.resetBaseline();
    // If Android refuses the service, the pips and the countdown in the app still guide the user.
    await countdownOverlay.startCountdown(createTargets()).catch(() => undefined);
  }

  function isDateOnlyStep(stepMs: number): boolean {
    const wallClockMs = clock.getWallClockMs();
    const offsetChangeMin =
      systemSettings.getSystemOffsetMin(wallClockMs) -
      systemSettings.getSystemOffsetMin(wallClockMs - stepMs);
    const localStepMs = stepMs + offsetChangeMin * MINUTE_MS;
    const wholeDaysMs = roundToMultiple(localStepMs, DAY_MS);
    return wholeDaysMs !== 0 && Math.abs(localStepMs - wholeDaysMs) < SECOND_MS;
  }

  /** Settings has separate pickers for the zone, the date and the time. Only the last counts. */
  function wasTimeSet(): boolean {
    const stepMs = stepMeter.getStepMs();
    return stepMs !== 0 && !isDateOnlyStep(stepMs);
  }

  function updateTargets(): void {
    if (wasTimeSet()) {
      endCountdown('timeSet');
    } else {
      void showTargets();
    }
  }

  /** Catches a step that is too small for Android to report. */
  function pollClock(): void {
    if (wasTimeSet()) {
      endCountdown('timeSet');
    } else if (clock.getMonotonicMs() >= endMonotonicMs) {
      endCountdown('timeout');
    } else {
      cancelPoll = timer.startTimeout(POLL_INTERVAL_MS, pollClock);
    }
  }

  function endCountdown(cause: CountdownEndCause): void {
    stopCountdown();
    onEnd(cause);
  }

  function stopMonitoring(): void {
    cancelPoll?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  function startCountdown(): Promise<void> {
    stopMonitoring();
    endMonotonicMs = clock.getMonotonicMs() + COUNTDOWN_TIMEOUT_MS;
    cancelPoll = timer.startTimeout(POLL_INTERVAL_MS, pollClock);
    subscriptions = [
      countdownOverlay.subscribeToDismissals(() => endCountdown('dismissal')),
      systemSettings.subscribeToTimeChanges(updateTargets),
      referenceClock.subscribeToSnapshots(updateTargets),
    ];
    return showTargets();
  }

  function stopCountdown(): void {
    stopMonitoring();
    countdownOverlay.stopCountdown();
  }

  return { isRunning: () => subscriptions.length > 0, startCountdown, stopCountdown };
}
