import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { PowerManager, ReleaseLock } from '@/platform/PowerManager';

import { DeviceClockModule } from '../../../modules/device-clock';

/** expo-keep-awake rejects once the activity is destroyed, when no screen is left to keep on. */
function ignoreMissingActivity(): void {}

export function createPowerManager(): PowerManager {
  /** expo-keep-awake keeps a tag whose release failed, and then ignores each later activation. */
  const unreleasedTags = new Set<string>();
  let lastLockId = 0;

  function acquireWakeLock(timeoutMs: number): ReleaseLock {
    const lockId = ++lastLockId;
    DeviceClockModule.acquireWakeLock(lockId, timeoutMs);
    return () => DeviceClockModule.releaseWakeLock(lockId);
  }

  function releaseScreenLock(tag: string): void {
    unreleasedTags.delete(tag);
    deactivateKeepAwake(tag).catch(() => unreleasedTags.add(tag));
  }

  function acquireScreenLock(): ReleaseLock {
    unreleasedTags.forEach(releaseScreenLock);
    const tag = `screen-lock-${++lastLockId}`;
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => releaseScreenLock(tag);
  }

  return { acquireWakeLock, acquireScreenLock };
}
