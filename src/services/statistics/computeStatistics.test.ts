import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import type { NewSyncEvent } from '@/models/SyncEvent';
import { createSampleEvent, createSampleHistory, toTimeoutEvent } from '@dev/sampleHistory';

import { computeStatistics } from './computeStatistics';

/** A check on a phone whose monotonic clock loses 36 ms an hour, which is 10 ppm. */
function createCheck(hour: number, overrides: Partial<NewSyncEvent> = {}) {
  return createSampleEvent({
    at: hour * HOUR_MS,
    monotonicMs: hour * (HOUR_MS - 36),
    ...overrides,
  });
}

function createCorrection(hour: number, offsetMs: number) {
  return createCheck(hour, { kind: 'auto', applied: true, offsetMs, correctedMs: offsetMs });
}

function computeInOrder(...events: NewSyncEvent[]) {
  return computeStatistics(events.reverse());
}

test('an empty history has no drift', () => {
  expect(computeInOrder()).toEqual({
    syncCount: 0,
    totalCorrectedMs: 0,
    driftPerDayMs: null,
    missingCorrectionCount: 3,
    medianDriftPpm: null,
  });
});

test('the sync count leaves out failures', () => {
  const events = [
    createCheck(0),
    toTimeoutEvent(createCheck(1)),
    createCheck(2, { result: 'denied' }),
  ];

  expect(computeInOrder(...events).syncCount).toBe(1);
});

test('total corrected adds the magnitudes of automatic and manual steps', () => {
  const events = [
    createCorrection(0, 100),
    createCorrection(1, -40),
    createCheck(2, { correctedMs: -2000 }),
  ];

  expect(computeInOrder(...events).totalCorrectedMs).toBe(2140);
});

describe('drift per day', () => {
  test('is the mean of each pair, not weighted by its length', () => {
    // 50 ms in 1 h is 1200 ms a day, and 100 ms in 12 h is 200 ms a day.
    const events = [createCorrection(0, 9999), createCorrection(1, 50), createCorrection(13, 100)];

    expect(computeInOrder(...events).driftPerDayMs).toBe(700);
  });

  test('is negative for a phone that gains time', () => {
    const events = [0, 1, 2].map((hour) => createCorrection(hour, -40));

    expect(computeInOrder(...events).driftPerDayMs).toBe(-960);
  });

  test('pairs corrections across the checks between them', () => {
    const events = [
      createCorrection(0, 0),
      createCheck(1.5),
      createCorrection(2, 10),
      createCorrection(4, 10),
    ];

    expect(computeInOrder(...events).driftPerDayMs).toBe(120);
  });

  test('leaves out a pair less than 1 h apart', () => {
    const events = [0, 1, 2].map((hour) => createCorrection(hour, 40));

    expect(computeInOrder(...events, createCorrection(2.99, 5000)).driftPerDayMs).toBe(960);
  });

  test.each([
    [[0], 2],
    [[0, 0.5], 2],
    [[0, 1], 1],
  ])('with corrections at hours %j needs %i more', (hours, missingCorrectionCount) => {
    const events = hours.map((hour) => createCorrection(hour, 40));

    expect(computeInOrder(...events)).toMatchObject({
      driftPerDayMs: null,
      missingCorrectionCount,
    });
  });
});

describe('typical drift', () => {
  test('comes from checks at a 15-minute interval', () => {
    const events = [0, 0.25, 0.5, 0.75, 1].map((hour) => createCheck(hour));

    expect(computeInOrder(...events).medianDriftPpm).toBeCloseTo(10);
  });

  test('is unknown within the first hour', () => {
    expect(computeInOrder(createCheck(0), createCheck(0.99)).medianDriftPpm).toBeNull();
  });

  test('never pairs events of different boots', () => {
    expect(
      computeInOrder(createCheck(0), createCheck(2, { bootCount: 7 })).medianDriftPpm,
    ).toBeNull();
  });

  test('never pairs a failed event', () => {
    expect(
      computeInOrder(createCheck(0), toTimeoutEvent(createCheck(2))).medianDriftPpm,
    ).toBeNull();
  });

  test('is not distorted by a manual clock change', () => {
    const events = [createCheck(0), createCheck(1, { offsetMs: -600_000 })];

    expect(computeInOrder(...events).medianDriftPpm).toBeCloseTo(10);
  });

  test('is not distorted by one answer that is a day wrong', () => {
    const events = [0, 1, 2, 3, 4].map((hour) =>
      createCheck(hour, hour === 2 ? { at: -DAY_MS } : {}),
    );

    expect(computeInOrder(...events).medianDriftPpm).toBeCloseTo(10);
  });

  test('recovers the rate of a noisy history within 0.5 ppm, in any mode and interval', () => {
    const historyOptions = fc.record({
      mode: fc.constantFrom('root', 'rootless'),
      intervalMin: fc.integer({ min: 15, max: 1440 }),
      driftPpm: fc.integer({ min: -200, max: 200 }),
    });
    fc.assert(
      fc.property(historyOptions, (options) => {
        const events = createSampleHistory({ ...options, eventCount: 500, endEpochMs: 0 });
        expect(computeInOrder(...events).medianDriftPpm).toBeCloseTo(options.driftPpm, 0);
      }),
      { seed: 1 },
    );
  });
});
