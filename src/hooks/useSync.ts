import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { SyncState } from '@/services/sync/SyncService';

interface SyncControls extends SyncState {
  isSyncing: boolean;
  runSync(type: 'syncNow' | 'checkOnly'): Promise<void>;
}

/** Screens show `lastOutcome.failure` inline; only a failed history write raises a snackbar. */
export function useSync(): SyncControls {
  const { sync } = useServices();
  const state = useStore(sync);
  const showSnackbar = useSnackbar();

  async function runSync(type: 'syncNow' | 'checkOnly'): Promise<void> {
    const { isStored } = await sync.runSync({ type });
    if (!isStored) {
      showSnackbar('This sync could not be added to the history. Free some storage.');
    }
  }

  return { ...state, isSyncing: state.activeTrigger !== null, runSync };
}
