import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Reads a system setting at each render, and when the user returns from the system settings. */
export function useSystemFlag(
  getter: 'isAutoTimeEnabled' | 'isBatteryOptimizationEnabled',
): boolean {
  const { appLifecycle, systemSettings } = useServices().platform;
  const subscribeToForeground = useCallback(
    (listener: () => void) => appLifecycle.subscribeToForeground(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribeToForeground, () => systemSettings[getter]());
}
