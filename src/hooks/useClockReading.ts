import { useLayoutEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ClockReading } from '@/models/ClockReading';

import { useIsScreenVisible } from './useIsScreenVisible';

/** A render reaches the screen one frame later, so it shows the time of that frame. */
const RENDER_LATENCY_MS = 16;

function addRenderLatency(reading: ClockReading): ClockReading {
  return {
    ...reading,
    referenceEpochMs: reading.referenceEpochMs + RENDER_LATENCY_MS,
    deviceEpochMs: reading.deviceEpochMs + RENDER_LATENCY_MS,
  };
}

/**
 * Re-renders the caller each time `alignedClock` passes a multiple of `periodMs`, and after each
 * sync or clock change. It stops while the screen is hidden. Call it in the smallest component that
 * shows the value.
 */
export function useClockReading(
  periodMs: number,
  alignedClock: 'referenceEpochMs' | 'deviceEpochMs' = 'referenceEpochMs',
): ClockReading {
  const { referenceClock, platform } = useServices();
  const isVisible = useIsScreenVisible();
  const [reading, setReading] = useState(() => addRenderLatency(referenceClock.getReading()));

  useLayoutEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    let timeoutHandle: ReturnType<typeof setTimeout> | undefined;

    function updateReading(): void {
      const nextReading = addRenderLatency(referenceClock.getReading());
      const delayMs = Math.ceil(periodMs - (nextReading[alignedClock] % periodMs));
      clearTimeout(timeoutHandle);
      timeoutHandle = setTimeout(updateReading, delayMs);
      setReading(nextReading);
    }

    updateReading();
    const unsubscribeFromSnapshots = referenceClock.subscribeToSnapshots(updateReading);
    const unsubscribeFromTimeChanges =
      platform.systemSettings.subscribeToTimeChanges(updateReading);
    return () => {
      clearTimeout(timeoutHandle);
      unsubscribeFromSnapshots();
      unsubscribeFromTimeChanges();
    };
  }, [alignedClock, isVisible, periodMs, platform, referenceClock]);

  return reading;
}
