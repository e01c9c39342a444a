import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Calls `getValue` at each render, and each time the app enters or leaves the foreground. */
export function useForegroundValue(getValue: () => boolean): boolean {
  const { appLifecycle } = useServices().platform;
  const subscribeToForeground = useCallback(
    (listener: () => void) => appLifecycle.subscribeToForeground(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribeToForeground, getValue);
}
