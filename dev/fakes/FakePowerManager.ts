import type { PowerManager, ReleaseLock } from '@/platform/PowerManager';

function addLock(locks: Set<symbol>): ReleaseLock {
  const lock = Symbol('lock');
  locks.add(lock);
  return () => void locks.delete(lock);
}

/** Locks never time out here, so that a test sees each one that is not released. */
export class FakePowerManager implements PowerManager {
  readonly wakeLocks = new Set<symbol>();
  readonly screenLocks = new Set<symbol>();

  acquireWakeLock(): ReleaseLock {
    return addLock(this.wakeLocks);
  }

  acquireScreenLock(): ReleaseLock {
    return addLock(this.screenLocks);
  }
}
