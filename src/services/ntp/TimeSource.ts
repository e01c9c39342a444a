import type { Protocol } from '@/models/Settings';
import type { TimeMeasurement } from '@/models/TimeMeasurement';

export interface QueryProgress {
  sampleCount: number;
  plannedSampleCount: number;
  /** The estimate from the samples so far, for display only: later samples can reject it. */
  offsetMs: number;
  rttMs: number;
}

export interface TimeSource {
  /**
   * Measures the offset of the wall clock, as that clock stands when the promise resolves.
   * `host` is a `server` setting, with an optional port. `timeoutMs` bounds the wait for the first
   * valid reply, DNS included. Rejects with a `TimeSourceError`.
   */
  query(
    host: string,
    protocol: Protocol,
    timeoutMs: number,
    onProgress?: (progress: QueryProgress) => void,
  ): Promise<TimeMeasurement>;
}
