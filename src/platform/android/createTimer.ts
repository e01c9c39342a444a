import type { CancelTimeout, Timer } from '@/platform/Timer';

import { DeviceClockModule } from '../../../modules/device-clock';

/** Android's Handler truncates the start time to whole ms, which could fire a timeout early. */
const HANDLER_RESOLUTION_MS = 1;

export function createTimer(): Timer {
  const callbacksById = new Map<number, () => void>();
  let lastTimeoutId = 0;

  DeviceClockModule.addListener('onTimeout', ({ timeoutId }) => {
    const callback = callbacksById.get(timeoutId);
    callbacksById.delete(timeoutId);
    callback?.();
  });

  function startTimeout(delayMs: number, callback: () => void): CancelTimeout {
    const timeoutId = ++lastTimeoutId;
    callbacksById.set(timeoutId, callback);
    DeviceClockModule.startTimeout(timeoutId, Math.ceil(delayMs) + HANDLER_RESOLUTION_MS);
    return () => {
      callbacksById.delete(timeoutId);
      DeviceClockModule.cancelTimeout(timeoutId);
    };
  }

  return { startTimeout };
}
