import { randomLcg, randomLogNormal, randomNormal } from 'd3-random';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { DEFAULT_SETTINGS, type SyncMode } from '@/models/Settings';
import type { NewSyncEvent } from '@/models/SyncEvent';
import type { Platform } from '@/platform/Platform';
import { getTable, openDatabase } from '@/services/storage/database';
import { SYNC_EVENTS_TABLE } from '@/services/storage/databaseSchema';
import { syncEventMapper } from '@/services/storage/rowMappers';

const FAILURE_PROBABILITY = 0.03;
const MAX_JOB_DELAY_MS = 2 * MINUTE_MS;
const REBOOT_INTERVAL_MS = 20 * DAY_MS;
/** Far from the simulated phone's boot count, so that no sample event shares its boot. */
const FIRST_BOOT_COUNT = 100;

export interface SampleHistoryOptions {
  eventCount: number;
  /** The time of the newest event. */
  endEpochMs: number;
  mode?: SyncMode;
  intervalMin?: number;
  /** Positive when the phone loses time. */
  driftPpm?: number;
  server?: string;
}

/** Returns a successful check at 2027-01-01T00:00:00Z, changed by `overrides`. */
export function createSampleEvent(overrides: Partial<NewSyncEvent> = {}): NewSyncEvent {
  return {
    at: Date.UTC(2027, 0, 1),
    kind: 'check',
    server: DEFAULT_SETTINGS.server,
    offsetMs: 40,
    rttMs: 24,
    applied: false,
    correctedMs: 0,
    result: 'ok',
    stratum: 2,
    monotonicMs: MINUTE_MS,
    bootCount: FIRST_BOOT_COUNT,
    ...overrides,
  };
}

/** Returns `event` as it is recorded when the server does not answer. */
export function toTimeoutEvent(event: NewSyncEvent): NewSyncEvent {
  const measurement = { offsetMs: null, rttMs: null, stratum: null };
  return { ...event, ...measurement, result: 'timeout', applied: false, correctedMs: 0 };
}

/**
 * Simulates scheduled syncs with delayed jobs, measurement noise, timeouts and reboots. In rootless
 * mode the user sets the clock when the alert appears. Seeded; returns the oldest event first.
 */
export function createSampleHistory({
  eventCount,
  endEpochMs,
  mode = 'root',
  intervalMin = DEFAULT_SETTINGS.intervalMin,
  driftPpm = 11,
  server = DEFAULT_SETTINGS.server,
}: SampleHistoryOptions): NewSyncEvent[] {
  const getRandomFraction = randomLcg(6);
  const getNoiseMs = randomNormal.source(getRandomFraction)(0, 3);
  const getRttMs = randomLogNormal.source(getRandomFraction)(Math.log(28), 0.35);
  const getReactionTimeMs = randomNormal.source(getRandomFraction)(300, 80);
  const scheduledKind = mode === 'root' ? 'auto' : 'check';
  const clocks = { at: 0, monotonicMs: MINUTE_MS, bootCount: FIRST_BOOT_COUNT };
  let trueOffsetMs = 0;

  function simulateSync(): NewSyncEvent {
    const elapsedMs = intervalMin * MINUTE_MS + getRandomFraction() * MAX_JOB_DELAY_MS;
    const driftMs = (elapsedMs * driftPpm) / 1e6;
    const hasRebooted = clocks.monotonicMs > REBOOT_INTERVAL_MS;
    clocks.at += elapsedMs + driftMs;
    clocks.monotonicMs = hasRebooted ? MINUTE_MS : clocks.monotonicMs + elapsedMs;
    clocks.bootCount += hasRebooted ? 1 : 0;
    trueOffsetMs += driftMs;

    const noiseMs = getNoiseMs();
    const offsetMs = trueOffsetMs + noiseMs;
    const event = createSampleEvent({
      ...clocks,
      at: clocks.at + noiseMs,
      kind: hasRebooted ? 'boot' : scheduledKind,
      server,
      offsetMs,
      rttMs: getRttMs(),
    });
    if (getRandomFraction() < FAILURE_PROBABILITY) {
      return toTimeoutEvent(event);
    }
    if (mode === 'root') {
      trueOffsetMs -= offsetMs;
      return { ...event, applied: true, correctedMs: offsetMs };
    }
    if (Math.abs(offsetMs) > DEFAULT_SETTINGS.thresholdMs) {
      const correctedMs = offsetMs - getReactionTimeMs();
      trueOffsetMs -= correctedMs;
      return { ...event, kind: 'manual', offsetMs: offsetMs - correctedMs, correctedMs };
    }
    return event;
  }

  const events = Array.from({ length: eventCount }, simulateSync);
  const startEpochMs = Math.round(endEpochMs) - (events.at(-1)?.at ?? 0);
  return events.map((event) => ({ ...event, at: Math.round(startEpochMs + event.at) }));
}

/** Replaces the stored history with `events`, oldest first. Call it before Stats opens. */
export async function storeHistory(
  platform: Pick<Platform, 'createDatabaseAdapter'>,
  events: NewSyncEvent[],
): Promise<void> {
  const table = getTable(openDatabase(platform.createDatabaseAdapter), SYNC_EVENTS_TABLE);
  await table.deleteRows(await table.fetchRowIds());
  await table.insertRows(
    events.map((event, index) => syncEventMapper.toRow({ ...event, id: index + 1 })),
  );
}
