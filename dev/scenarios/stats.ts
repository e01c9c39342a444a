import { DAY_MS, MINUTE_MS, YEAR_MS } from '@/constants/time';
import type { NewSyncEvent } from '@/models/SyncEvent';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import {
  createSampleHistory,
  type SampleHistoryOptions,
  storeHistory,
  toTimeoutEvent,
} from '@dev/sampleHistory';

import { LONG_HOST } from './longHost';
import type { ScenarioGroup } from './Scenario';

interface HistoryOptions extends Omit<SampleHistoryOptions, 'endEpochMs'> {
  /** The age of the newest event. */
  ageMs?: number;
  changeEvent?(event: NewSyncEvent, index: number): NewSyncEvent;
}

function arrangeHistory({
  ageMs = 12 * MINUTE_MS,
  changeEvent = (event) => event,
  ...options
}: HistoryOptions): (phone: FakePlatform) => Promise<void> {
  return (phone) => {
    const endEpochMs = phone.clock.getTrueTimeMs() - ageMs;
    return storeHistory(phone, createSampleHistory({ ...options, endEpochMs }).map(changeEvent));
  };
}

function toCorrection(event: NewSyncEvent, offsetMs: number): NewSyncEvent {
  return { ...event, result: 'ok', applied: true, offsetMs, correctedMs: offsetMs };
}

function varyResult(event: NewSyncEvent, index: number): NewSyncEvent {
  const unapplied = { ...event, applied: false, correctedMs: 0 };
  const variants: NewSyncEvent[] = [
    { ...unapplied, kind: 'manual', offsetMs: 310, correctedMs: -42_000 },
    { ...unapplied, result: 'denied' },
    { ...unapplied, result: 'setFailed' },
    { ...toTimeoutEvent(event), result: 'badReply' },
    { ...toTimeoutEvent(event), result: 'noNetwork', kind: 'boot' },
    event,
    toTimeoutEvent(event),
    { ...unapplied, kind: 'check' },
  ];
  return variants[index] ?? event;
}

export const STATS_SCENARIOS: ScenarioGroup = {
  'stats-empty': { description: 'The history is empty.' },
  'stats-week': {
    description: 'A week of hourly corrections.',
    arrangePhone: arrangeHistory({ eventCount: 172 }),
  },
  'stats-year': {
    description: 'A year of hourly checks on a phone that gains time and is set by hand.',
    arrangePhone: arrangeHistory({ eventCount: 9000, mode: 'rootless', driftPpm: -9 }),
  },
  'stats-one-event': {
    description: 'The history has one check.',
    arrangePhone: arrangeHistory({ eventCount: 1, mode: 'rootless' }),
  },
  'stats-every-result': {
    description: 'The history has an event with each result.',
    arrangePhone: arrangeHistory({ eventCount: 9, changeEvent: varyResult }),
  },
  'stats-identical': {
    description: 'Every offset is the same.',
    arrangePhone: arrangeHistory({
      eventCount: 6,
      changeEvent: (event) => toCorrection(event, 40),
    }),
  },
  'stats-outlier': {
    description:
      'One boot 57 years behind among small offsets, with a long host and 12-hour times.',
    settings: { clock24: false },
    arrangePhone: arrangeHistory({
      eventCount: 24,
      server: LONG_HOST,
      changeEvent: (event, index) =>
        index === 21 ? toCorrection({ ...event, kind: 'boot' }, 57 * YEAR_MS) : event,
    }),
  },
  'stats-stale': {
    description: 'The last sync was three days ago.',
    arrangePhone: arrangeHistory({ eventCount: 48, ageMs: 3 * DAY_MS }),
  },
  'stats-only-failures': {
    description: 'Every sync timed out.',
    arrangePhone: arrangeHistory({ eventCount: 3, mode: 'rootless', changeEvent: toTimeoutEvent }),
  },
  'stats-loading': {
    description: 'The database never answers.',
    arrangeApp: ({ phone }) => phone.database.stallOperations('read'),
  },
  'stats-read-error': {
    description: 'The database cannot be read.',
    arrangeApp({ phone }) {
      phone.database.shouldFailReads = true;
    },
  },
};
