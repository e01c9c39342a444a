import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { PowerManager, ReleaseLock } from '@/platform/PowerManager';

import { DeviceClockModule } from '../../../modules/device-clock';

/** expo-keep-awake rejects once the activity is destroyed, when no screen is left to keep on. */
function ignoreMissingActivity(): void {}

export function createPowerManager(): PowerManager {
  let lastLockId = 0;

  function acquireWakeLock(timeoutMs: number): ReleaseLock {
    const lockId = ++lastLockId;
    DeviceClockModule.acquireWakeLock(lockId, timeoutMs);
    return () => DeviceClockModule.releaseWakeLock(lockId);
  }

  function acquireScreenLock(): ReleaseLock {
    const tag = `screen-lock-${++lastLockId}`;
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  }

  return { acquireWakeLock, acquireScreenLock };
}
