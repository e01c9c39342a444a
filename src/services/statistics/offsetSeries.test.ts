import { createSampleEvent } from '@dev/sampleHistory';

import { getOffsetSeries } from './offsetSeries';

/** Event `n` is at `n` seconds. Returns the newest first, as the history does. */
function createEvents(offsetsMs: (number | null)[]) {
  return offsetsMs
    .map((offsetMs, id) => ({ ...createSampleEvent({ at: id * 1000, offsetMs }), id }))
    .reverse();
}

function getPlottedOffsets(offsetsMs: (number | null)[], startEpochMs = -Infinity) {
  return getOffsetSeries(createEvents(offsetsMs), startEpochMs).map((event) => event.offsetMs);
}

function createNoise(count: number) {
  return Array.from({ length: count }, (_, index) => (index % 7) - 3);
}

test('plots a measured zero, and no event without a measurement', () => {
  expect(getPlottedOffsets([5, null, 0, -7])).toEqual([5, 0, -7]);
});

test('leaves out events before the range', () => {
  expect(getPlottedOffsets([1, 2, 3], 1000)).toEqual([2, 3]);
});

test('orders by time when a later event has an earlier time', () => {
  const events = [
    { ...createSampleEvent({ at: 1000 }), id: 2 },
    { ...createSampleEvent({ at: 9000 }), id: 1 },
  ];

  expect(getOffsetSeries(events, 0)).toMatchObject([{ id: 2 }, { id: 1 }]);
});

describe('downsampling', () => {
  test('reduces 90,000 events to at most 242 points', () => {
    expect(getPlottedOffsets(createNoise(90_000)).length).toBeLessThanOrEqual(242);
  });

  test('keeps a peak and a trough that are next to each other', () => {
    const offsetsMs = [...createNoise(4321), 900, -800, ...createNoise(5000)];

    expect(getPlottedOffsets(offsetsMs).filter((offsetMs) => Math.abs(offsetMs) > 3)).toEqual([
      900, -800,
    ]);
  });

  test('keeps the first and the last event', () => {
    const offsetsMs = getPlottedOffsets([0.25, ...createNoise(9000), 0.5]);

    expect([offsetsMs[0], offsetsMs.at(-1)]).toEqual([0.25, 0.5]);
  });

  test('accepts events that all have the same time', () => {
    const events = createEvents(createNoise(301)).map((event) => ({ ...event, at: 0 }));

    expect(getOffsetSeries(events, 0).map((event) => event.offsetMs)).toEqual([-3, 3]);
  });
});
