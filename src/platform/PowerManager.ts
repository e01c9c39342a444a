export type ReleaseLock = () => void;

/** Each call takes an independent lock. */
export interface PowerManager {
  /** Keeps the CPU running until the lock is released or `timeoutMs` elapses. */
  acquireWakeLock(timeoutMs: number): ReleaseLock;
  /** Keeps the screen on while the app is visible. */
  acquireScreenLock(): ReleaseLock;
}
