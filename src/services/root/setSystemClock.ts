import { SECOND_MS } from '@/constants/time';
import type { DeviceClock } from '@/platform/DeviceClock';
import type { SuSession } from '@/platform/SuLauncher';
import type { Timer } from '@/platform/Timer';
import { formatAtOffset } from '@/utils/formatTime';
import { roundToMultiple } from '@/utils/roundToMultiple';
import { waitForDelay } from '@/utils/waitForDelay';

import { runShellCommand } from './runShellCommand';

const MAX_ATTEMPT_COUNT = 3;

/** Two readings of a wall clock in whole milliseconds cannot show a smaller difference reliably. */
const TOLERANCE_MS = 2;

interface ClockCommand {
  /** The command accepts only multiples of this value. */
  resolutionMs: number;
  formatCommand(epochMs: number): string;
}

/** In order of preference. Old Android versions lack the first; every toybox parses the second. */
const CLOCK_COMMANDS: ClockCommand[] = [
  { resolutionMs: 1, formatCommand: (epochMs) => `cmd alarm set-time ${epochMs}` },
  {
    resolutionMs: SECOND_MS,
    formatCommand: (epochMs) => `date -u ${formatAtOffset(epochMs, 0, 'MMddHHmmyyyy.ss')}`,
  },
];

interface SetClockOptions {
  session: SuSession;
  clock: DeviceClock;
  timer: Timer;
  /** The time that the wall clock should show now. It must not depend on the wall clock. */
  getTargetEpochMs(): number;
}

interface Attempt {
  isSessionUsable: boolean;
  isOnTarget: boolean;
  hasClockStepped: boolean;
  /** From sending the command to its effect. Null if the command cannot explain the clock's value. */
  latencyMs: number | null;
}

function estimateLatencyMs(latenciesMs: number[], { resolutionMs }: ClockCommand): number {
  if (latenciesMs.length === 0) {
    return 0;
  }
  const shortestMs = Math.min(...latenciesMs);
  const midpointMs = (shortestMs + Math.max(...latenciesMs)) / 2;
  // One slow process start says little about the next, so the estimate stays near the shortest.
  const estimateMs = Math.min(midpointMs, shortestMs + TOLERANCE_MS);
  // Some versions of `date` keep the old fraction of a second, which measures as a negative
  // latency. This limit makes them select the nearest second.
  return Math.max(estimateMs, -resolutionMs / 2);
}

async function runAttempt(
  { session, clock, timer, getTargetEpochMs }: SetClockOptions,
  { resolutionMs, formatCommand }: ClockCommand,
  expectedLatencyMs: number,
): Promise<Attempt> {
  const getErrorMs = (): number => getTargetEpochMs() - clock.getWallClockMs();
  if (resolutionMs > TOLERANCE_MS) {
    const sinceBoundaryMs = (getTargetEpochMs() + expectedLatencyMs) % resolutionMs;
    await waitForDelay(timer, resolutionMs - sinceBoundaryMs);
  }

  const initialErrorMs = getErrorMs();
  const sentAtEpochMs = getTargetEpochMs();
  const valueMs = roundToMultiple(sentAtEpochMs + expectedLatencyMs, resolutionMs);
  const isSessionUsable = await runShellCommand(session, formatCommand(valueMs));

  const errorMs = getErrorMs();
  const durationMs = getTargetEpochMs() - sentAtEpochMs;
  const latencyMs = valueMs + errorMs - sentAtEpochMs;
  const stepMs = initialErrorMs - errorMs;
  const hasClockStepped = Math.abs(stepMs) > TOLERANCE_MS;
  // Only a `date` that steps the clock by whole seconds can produce a negative latency.
  const isFractionKept = Math.abs(stepMs - roundToMultiple(stepMs, resolutionMs)) <= TOLERANCE_MS;
  const minLatencyMs = hasClockStepped && isFractionKept ? -resolutionMs : -TOLERANCE_MS;
  const isLatencyPossible = latencyMs >= minLatencyMs && latencyMs <= durationMs + TOLERANCE_MS;
  return {
    isSessionUsable,
    isOnTarget: Math.abs(errorMs) <= TOLERANCE_MS,
    hasClockStepped,
    latencyMs: isLatencyPossible ? latencyMs : null,
  };
}

async function setClockWithCommand(
  options: SetClockOptions,
  command: ClockCommand,
): Promise<{ isClockSet: boolean; isSessionUsable: boolean }> {
  const latenciesMs: number[] = [];
  let isClockSet = false;

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const attempt = await runAttempt(options, command, estimateLatencyMs(latenciesMs, command));
    if (attempt.hasClockStepped) {
      // A step that the command cannot explain came from another process.
      isClockSet = attempt.latencyMs !== null;
    }
    if (!attempt.isSessionUsable) {
      return { isClockSet, isSessionUsable: false };
    }
    if (attempt.isOnTarget) {
      return { isClockSet: true, isSessionUsable: true };
    }
    if (attempt.latencyMs !== null) {
      latenciesMs.push(attempt.latencyMs);
    } else if (!attempt.hasClockStepped) {
      break;
    }
  }
  return { isClockSet, isSessionUsable: true };
}

/**
 * Sets the wall clock, reads it back, and repeats with the measured command latency added.
 * Resolves to whether the read-back confirmed the change.
 */
export async function setSystemClock(options: SetClockOptions): Promise<boolean> {
  for (const command of CLOCK_COMMANDS) {
    const { isClockSet, isSessionUsable } = await setClockWithCommand(options, command);
    if (isClockSet || !isSessionUsable) {
      return isClockSet;
    }
  }
  return false;
}
