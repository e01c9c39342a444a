import { startAndroidPlatform } from '@tests/support/native/startAndroidPlatform';

describe('createTimer', () => {
  it('runs each callback once, in the order of the delays', () => {
    const { timer } = startAndroidPlatform().platform;
    const firedNames: string[] = [];
    timer.startTimeout(200, () => firedNames.push('late'));
    timer.startTimeout(100, () => firedNames.push('early'));

    jest.advanceTimersByTime(1000);

    expect(firedNames).toEqual(['early', 'late']);
  });

  it('rounds the delay up and adds 1 ms, so that a timeout is never early', () => {
    const { clock, timer } = startAndroidPlatform().platform;
    const startMs = clock.getMonotonicMs();
    timer.startTimeout(99.2, jest.fn());

    jest.runOnlyPendingTimers();

    expect(clock.getMonotonicMs() - startMs).toBe(101);
  });

  it('removes a cancelled timeout from the native timer', () => {
    const { phone, platform } = startAndroidPlatform();
    const cancelTimeout = platform.timer.startTimeout(100, jest.fn());

    cancelTimeout();

    expect(phone.timer.pendingCount).toBe(0);
  });

  it('ignores an event that was already queued when its timeout was cancelled', () => {
    const { native, platform } = startAndroidPlatform();
    const callback = jest.fn();
    const cancelTimeout = platform.timer.startTimeout(100, callback);

    cancelTimeout();
    native.deviceClock.emitEvent('onTimeout', { timeoutId: 1 });

    expect(callback).not.toHaveBeenCalled();
  });
});
