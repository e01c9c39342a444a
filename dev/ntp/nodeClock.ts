import type { DeviceClock } from '@/platform/DeviceClock';

/** The computer's clock at process start plus elapsed time, which is finer than `Date.now()`. */
export const nodeClock: DeviceClock = {
  wallClockResolutionMs: 0,
  getWallClockMs: () => performance.timeOrigin + performance.now(),
  getMonotonicMs: () => performance.now(),
  getBootCount: () => 0,
};
