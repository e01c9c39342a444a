import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export function useIsForeground(): boolean {
  const { appLifecycle } = useServices().platform;
  const subscribeToForeground = useCallback(
    (listener: () => void) => appLifecycle.subscribeToForeground(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribeToForeground, () => appLifecycle.isForeground());
}
