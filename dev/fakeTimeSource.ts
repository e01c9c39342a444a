import type { Protocol } from '@/models/Settings';
import type { TimeMeasurement } from '@/models/TimeMeasurement';
import {
  createBadReplyError,
  createOfflineError,
  createTimeoutError,
} from '@/services/ntp/queryErrors';
import type { QueryProgress, TimeSource } from '@/services/ntp/TimeSource';
import type { TimeSourceError, TimeSourceErrorCode } from '@/services/ntp/TimeSourceError';

interface ScriptedResult extends Partial<TimeMeasurement> {
  delayMs?: number;
  error?: TimeSourceErrorCode;
}

const DEFAULT_MEASUREMENT: TimeMeasurement = {
  offsetMs: 0,
  rttMs: 18,
  errorBoundMs: 12.5,
  ip: '192.0.2.1',
  stratum: 2,
  refId: '198.51.100.7',
  leap: 0,
  version: 4,
  precisionLog2: -23,
  rootDelayMs: 3.2,
  rootDispersionMs: 0.9,
  pollLog2: 6,
};

const ERROR_FACTORIES: Record<TimeSourceErrorCode, (timeoutMs: number) => TimeSourceError> = {
  timeout: createTimeoutError,
  noNetwork: createOfflineError,
  badReply: () => createBadReplyError('unsynchronized'),
};

/** Returns scripted results in order, then an offset of 0. It sends no packet. */
export class FakeTimeSource implements TimeSource {
  readonly queries: { host: string; protocol: Protocol; timeoutMs: number }[] = [];

  private readonly queuedResults: ScriptedResult[] = [];

  queueResults(...results: ScriptedResult[]): void {
    this.queuedResults.push(...results);
  }

  async query(
    host: string,
    protocol: Protocol,
    timeoutMs: number,
    onProgress?: (progress: QueryProgress) => void,
  ): Promise<TimeMeasurement> {
    this.queries.push({ host, protocol, timeoutMs });
    const { delayMs, error, ...fields } = this.queuedResults.shift() ?? {};
    if (delayMs !== undefined) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    if (error !== undefined) {
      throw ERROR_FACTORIES[error](timeoutMs);
    }
    const measurement = { ...DEFAULT_MEASUREMENT, ...fields };
    const { offsetMs, rttMs } = measurement;
    onProgress?.({ sampleCount: 1, plannedSampleCount: 1, offsetMs, rttMs });
    return measurement;
  }
}
