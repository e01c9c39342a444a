import { startAndroidPlatform } from '@tests/support/native/startAndroidPlatform';

describe('createPowerManager', () => {
  it('releases only its own wake lock, however often it is released', () => {
    const { phone, platform } = startAndroidPlatform();
    const releaseFirstLock = platform.powerManager.acquireWakeLock(1000);
    platform.powerManager.acquireWakeLock(1000);

    releaseFirstLock();
    releaseFirstLock();

    expect(phone.powerManager.wakeLocks.size).toBe(1);
  });

  it('gives each screen lock its own tag', () => {
    const { native, platform } = startAndroidPlatform();
    const releaseFirstLock = platform.powerManager.acquireScreenLock();
    platform.powerManager.acquireScreenLock();

    releaseFirstLock();

    expect(native.keepAwake.activate.mock.calls).toEqual([['screen-lock-1'], ['screen-lock-2']]);
    expect(native.keepAwake.deactivate.mock.calls).toEqual([['screen-lock-1']]);
  });

  it('repeats a failed screen lock release before it acquires the next lock', async () => {
    const { native, platform } = startAndroidPlatform();
    const { activate, deactivate } = native.keepAwake;
    deactivate.mockRejectedValueOnce(new Error('The current activity is no longer available'));
    const releaseFirstLock = platform.powerManager.acquireScreenLock();
    releaseFirstLock();
    await jest.advanceTimersByTimeAsync(0);

    platform.powerManager.acquireScreenLock();

    expect(deactivate.mock.calls).toEqual([['screen-lock-1'], ['screen-lock-1']]);
    expect(deactivate.mock.invocationCallOrder[1]).toBeLessThan(
      activate.mock.invocationCallOrder[1]!,
    );
  });
});
