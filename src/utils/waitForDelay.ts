import type { Timer } from '@/platform/Timer';

export function waitForDelay(timer: Timer, delayMs: number): Promise<void> {
  return new Promise((resolve) => timer.startTimeout(delayMs, resolve));
}
