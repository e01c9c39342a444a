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
});
