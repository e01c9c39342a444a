import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { HistoryState } from '@/services/statistics/createSyncHistory';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Reads the history only while the caller's screen is visible. */
export function useSyncHistory(): HistoryState {
  const { history } = useServices();
  const isVisible = useIsScreenVisible();

  useEffect(() => (isVisible ? history.observeEvents() : undefined), [history, isVisible]);

  return useStore(history);
}
