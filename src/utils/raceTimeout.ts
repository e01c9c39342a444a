import type { Timer } from '@/platform/Timer';

/** Settles as `promise` does, or resolves to null if it is still pending after `timeoutMs`. */
export function raceTimeout<Result>(
  timer: Timer,
  timeoutMs: number,
  promise: Promise<Result>,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = timer.startTimeout(Math.max(0, timeoutMs), () => resolve(null));
    promise.finally(cancelTimeout).then(resolve, reject);
  });
}
