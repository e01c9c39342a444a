import type { DeviceClock } from '@/platform/DeviceClock';

import { DeviceClockModule } from '../../../modules/device-clock';

export function createDeviceClock(): DeviceClock {
  // No process outlives a boot, so one read is enough.
  const bootCount = DeviceClockModule.getBootCount();

  return {
    wallClockResolutionMs: 1,
    getWallClockMs: () => Date.now(),
    getMonotonicMs: () => DeviceClockModule.getMonotonicMs(),
    getBootCount: () => bootCount,
  };
}
