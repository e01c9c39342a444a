import type { NewSyncEvent, SyncResult } from '@/models/SyncEvent';
import type { TimeMeasurement } from '@/models/TimeMeasurement';
import type { QueryProgress } from '@/services/ntp/TimeSource';
import { TimeSourceError } from '@/services/ntp/TimeSourceError';
import { isRootRefused } from '@/services/root/isRootRefused';
import type { RootCommandOutcome } from '@/services/root/RootShell';

import type { SyncDependencies } from './SyncDependencies';
import type { SyncFailure, SyncOutcome, SyncTrigger } from './SyncService';
import { getEventKind, isCorrectingTrigger, selectProtocol } from './triggerRules';

export type RunResult = Omit<SyncOutcome, 'isStored'>;

const ROOT_RESULTS: Record<
  RootCommandOutcome,
  { result: SyncResult; failure: SyncFailure | null }
> = {
  applied: { result: 'ok', failure: null },
  denied: {
    result: 'denied',
    failure: {
      message: 'Root access was denied',
      advice: 'Allow Sixpip in your root manager, then choose Check root again.',
    },
  },
  absent: {
    result: 'denied',
    failure: {
      message: 'Root access is no longer available',
      advice: 'Allow Sixpip in your root manager, or switch to rootless mode.',
    },
  },
  failed: {
    result: 'setFailed',
    failure: {
      message: 'The clock could not be set',
      advice:
        'Try again. If it keeps failing, check that your root manager does not restrict Sixpip.',
    },
  },
};

async function queryServer(
  { settings, timeSource }: SyncDependencies,
  trigger: SyncTrigger,
  onProgress: (progress: QueryProgress) => void,
): Promise<TimeMeasurement | TimeSourceError> {
  const { server, timeoutMs } = settings.getState();
  const protocol = selectProtocol(trigger, settings.getState());
  try {
    return await timeSource.query(server, protocol, timeoutMs, onProgress);
  } catch (error) {
    if (error instanceof TimeSourceError) {
      return error;
    }
    throw error;
  }
}

/** The reference clock follows `measurement` at once. A failed write does not fail the run. */
function recordMeasurement(
  { referenceClock, repositories }: SyncDependencies,
  host: string,
  measurement: TimeMeasurement,
): Promise<unknown> {
  const { offsetMs, errorBoundMs, ...replyFields } = measurement;
  const snapshotWrite = referenceClock.takeSnapshot({
    offsetMs,
    errorBoundMs,
    rttMs: replyFields.rttMs,
  });
  const fetchedAt = Math.round(referenceClock.getReading().referenceEpochMs);
  const serverInfoWrite = repositories.serverInfo.saveRecord({ ...replyFields, host, fetchedAt });
  return Promise.allSettled([snapshotWrite, serverInfoWrite]);
}

async function correctClock(
  { referenceClock, rootShell }: SyncDependencies,
  event: NewSyncEvent & { offsetMs: number },
): Promise<RunResult> {
  // Reference time runs on the monotonic clock, so a step since the measurement cannot corrupt it.
  const rootOutcome = await rootShell.setTime(referenceClock.getReading().referenceEpochMs);
  await Promise.allSettled([referenceClock.saveRemainingOffset()]);

  const { result, failure } = ROOT_RESULTS[rootOutcome];
  const applied = rootOutcome === 'applied';
  const correctedMs = applied ? event.offsetMs : 0;
  return { event: { ...event, result, applied, correctedMs }, failure };
}

/** Measures the offset afresh, and sets the clock if `trigger`, the mode and root access allow it. */
export async function measureAndCorrectClock(
  dependencies: SyncDependencies,
  trigger: SyncTrigger,
  onProgress: (progress: QueryProgress) => void,
): Promise<RunResult> {
  const { platform, referenceClock, rootShell, settings } = dependencies;
  const { server } = settings.getState();
  const response = await queryServer(dependencies, trigger, onProgress);

  // Read after the query, because the user can leave root mode during it.
  const shouldSetClock =
    isCorrectingTrigger(trigger) &&
    settings.getState().mode === 'root' &&
    !isRootRefused(rootShell.getState().access);

  function createEvent(result: SyncResult): NewSyncEvent {
    return {
      at: Math.round(referenceClock.getReading().referenceEpochMs),
      kind: getEventKind(trigger, shouldSetClock),
      server,
      offsetMs: null,
      rttMs: null,
      applied: false,
      correctedMs: trigger.type === 'manualAssistReturn' ? trigger.clockStepMs : 0,
      result,
      stratum: null,
      monotonicMs: platform.clock.getMonotonicMs(),
      bootCount: platform.clock.getBootCount(),
    };
  }

  if (response instanceof TimeSourceError) {
    const { code, message, advice } = response;
    return { event: createEvent(code), failure: { message, advice } };
  }

  await recordMeasurement(dependencies, server, response);
  const { offsetMs, rttMs, stratum } = response;
  const event = { ...createEvent('ok'), offsetMs, rttMs, stratum };
  return shouldSetClock ? correctClock(dependencies, event) : { event, failure: null };
}
