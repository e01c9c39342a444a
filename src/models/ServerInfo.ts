import type { TimeMeasurement } from './TimeMeasurement';

/** The last valid reply. */
export interface ServerInfo extends Omit<TimeMeasurement, 'offsetMs' | 'errorBoundMs'> {
  /** The `server` setting that was queried. */
  host: string;
  /** Reference time, in epoch milliseconds. */
  fetchedAt: number;
}
