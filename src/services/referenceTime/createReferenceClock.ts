import { z } from 'zod';

import { DAY_MS } from '@/constants/time';
import type { ClockReading } from '@/models/ClockReading';
import {
  type ReferenceTimeSnapshot,
  referenceTimeSnapshotSchema,
} from '@/models/ReferenceTimeSnapshot';
import type { Platform } from '@/platform/Platform';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { createPersistedStore } from '@/services/storage/createPersistedStore';

import { readClockOrigin } from './readClockOrigin';
import type { OffsetMeasurement, ReferenceClock } from './ReferenceClock';

/** A conservative limit for the frequency error of a phone's crystal: 180 ms an hour. */
const OSCILLATOR_TOLERANCE_PPM = 50;

/** A larger offset comes from a reset clock, and says nothing about the next boot. */
const MAX_DRIFT_OFFSET_MS = DAY_MS;

interface ReferenceTimeRecord {
  snapshot: ReferenceTimeSnapshot | null;
  /** Reference time minus device time, after every clock step seen so far. */
  remainingOffsetMs: number;
}

/** An estimate that precedes `snapshot` means that the reboot reset the wall clock. */
function isOffsetUsableAfterReboot(
  snapshot: ReferenceTimeSnapshot,
  deviceEpochMs: number,
  offsetMs: number,
): boolean {
  return (
    Math.abs(offsetMs) <= MAX_DRIFT_OFFSET_MS &&
    deviceEpochMs + offsetMs >= snapshot.referenceEpochMs
  );
}

export function createReferenceClock({
  clock,
  keyValueStorage,
  systemSettings,
}: Pick<Platform, 'clock' | 'keyValueStorage' | 'systemSettings'>): ReferenceClock {
  const store = createPersistedStore<ReferenceTimeRecord>({
    storage: keyValueStorage,
    key: 'referenceTime',
    fieldSchemas: {
      snapshot: referenceTimeSnapshotSchema.nullable(),
      remainingOffsetMs: z.number(),
    },
    defaults: { snapshot: null, remainingOffsetMs: 0 },
  });
  let origin = readClockOrigin(clock);

  function getSnapshotOffsetMs(snapshot: ReferenceTimeSnapshot): number {
    return snapshot.referenceEpochMs - (origin.wallClockAtBootMs + snapshot.monotonicMs);
  }

  function updateRecord(changes: Partial<ReferenceTimeRecord>): void {
    // After a failed write the values stay in memory, and the next write includes them.
    store.setValues(changes).catch(() => undefined);
  }

  function followClockStep(): void {
    const previousOrigin = origin;
    origin = readClockOrigin(clock, previousOrigin);
    const { snapshot, remainingOffsetMs } = store.getState();
    const stepMs = origin.wallClockAtBootMs - previousOrigin.wallClockAtBootMs;
    if (snapshot === null || stepMs === 0 || origin.bootCount !== previousOrigin.bootCount) {
      return;
    }
    const isOffsetKnown =
      snapshot.bootCount === origin.bootCount ||
      isOffsetUsableAfterReboot(snapshot, clock.getWallClockMs() - stepMs, remainingOffsetMs);
    // Without a known offset, whoever sets the clock is the best source.
    updateRecord({ remainingOffsetMs: isOffsetKnown ? remainingOffsetMs - stepMs : 0 });
  }

  async function loadState(): Promise<void> {
    await store.loadValues();
    origin = readClockOrigin(clock);
    const { snapshot, remainingOffsetMs } = store.getState();
    if (snapshot?.bootCount !== origin.bootCount) {
      return;
    }
    if (snapshot.monotonicMs > clock.getMonotonicMs()) {
      // Only a reboot lowers the monotonic clock, even if Android did not count it.
      updateRecord({ snapshot: { ...snapshot, bootCount: origin.bootCount - 1 } });
      return;
    }
    // The clock may have stepped while no process was running.
    const offsetMs = getSnapshotOffsetMs(snapshot);
    if (Math.abs(offsetMs - remainingOffsetMs) > clock.wallClockResolutionMs) {
      updateRecord({ remainingOffsetMs: offsetMs });
    }
  }

  function getReading(): ClockReading {
    followClockStep();
    const { snapshot, remainingOffsetMs: offsetMs } = store.getState();
    const deviceEpochMs = clock.getWallClockMs();
    if (snapshot === null) {
      return { status: 'neverSynced', deviceEpochMs, referenceEpochMs: deviceEpochMs };
    }
    const commonFields = { deviceEpochMs, offsetMs, rttMs: snapshot.rttMs };
    if (snapshot.bootCount !== origin.bootCount) {
      const estimate = isOffsetUsableAfterReboot(snapshot, deviceEpochMs, offsetMs)
        ? { referenceEpochMs: deviceEpochMs + offsetMs }
        : { referenceEpochMs: deviceEpochMs, offsetMs: null };
      return { ...commonFields, ...estimate, status: 'notCheckedSinceRestart' };
    }
    const ageMs = clock.getMonotonicMs() - snapshot.monotonicMs;
    return {
      ...commonFields,
      status: 'synced',
      referenceEpochMs: snapshot.referenceEpochMs + ageMs,
      ageMs,
      errorBoundMs: snapshot.errorBoundMs + (ageMs * OSCILLATOR_TOLERANCE_PPM) / 1e6,
    };
  }

  function takeSnapshot({ offsetMs, rttMs, errorBoundMs }: OffsetMeasurement): Promise<void> {
    origin = readClockOrigin(clock, origin);
    const monotonicMs = clock.getMonotonicMs();
    const snapshot: ReferenceTimeSnapshot = {
      referenceEpochMs: origin.wallClockAtBootMs + monotonicMs + offsetMs,
      monotonicMs,
      bootCount: origin.bootCount,
      rttMs,
      errorBoundMs: errorBoundMs + clock.wallClockResolutionMs,
    };
    return store.setValues({ snapshot, remainingOffsetMs: offsetMs });
  }

  function saveRemainingOffset(): Promise<void> {
    followClockStep();
    return store.setValues({ remainingOffsetMs: store.getState().remainingOffsetMs });
  }

  function subscribeToSnapshots(listener: () => void): Unsubscribe {
    return store.subscribe((record, previousRecord) => {
      if (record.snapshot !== previousRecord.snapshot) {
        listener();
      }
    });
  }

  // The subscription lasts as long as the process, with or without the UI.
  systemSettings.subscribeToTimeChanges(followClockStep);

  return { loadState, getReading, takeSnapshot, saveRemainingOffset, subscribeToSnapshots };
}
