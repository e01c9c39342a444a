import { FakeDeviceClock } from '@dev/fakes/FakeDeviceClock';

import { createWallClockTracker } from './createWallClockTracker';

/** The wall clock minus the monotonic clock is 990,000.75 ms. */
function createTracker() {
  const time = { nowMs: 1_000_000 };
  const clock = new FakeDeviceClock(() => time.nowMs);
  clock.stepWallClock(0.75);
  return { time, clock, tracker: createWallClockTracker(clock) };
}

describe('createWallClockTracker', () => {
  it('resolves a fraction of a millisecond from whole-millisecond readings', () => {
    const { time, tracker } = createTracker();
    time.nowMs += 10.25;
    tracker.readState();
    time.nowMs += 10.5;

    expect(tracker.readState()).toEqual({ wallClockAtBootMs: 990_000.75, stepCount: 0 });
  });

  it.each([
    [2, 990_002],
    [-2, 989_998],
  ])('detects a step of %d ms', (stepMs, wallClockAtBootMs) => {
    const { clock, tracker } = createTracker();
    clock.stepWallClock(stepMs);

    expect(tracker.readState()).toEqual({ wallClockAtBootMs, stepCount: 1 });
  });

  it('does not mistake a pause between two clock readings for a step', () => {
    const { time, clock, tracker } = createTracker();
    const wallClockMs = clock.getWallClockMs();
    jest.spyOn(clock, 'getWallClockMs').mockImplementationOnce(() => {
      time.nowMs += 40;
      return wallClockMs;
    });

    expect(tracker.readState().stepCount).toBe(0);
  });
});
