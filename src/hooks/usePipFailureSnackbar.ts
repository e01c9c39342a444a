import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';

export function usePipFailureSnackbar(): void {
  const hasPlaybackFailed = useStore(useServices().pipSignal, (state) => state.hasPlaybackFailed);
  const showSnackbar = useSnackbar();

  useEffect(() => {
    if (hasPlaybackFailed) {
      showSnackbar('Could not play the pips. Follow the seconds on screen.');
    }
  }, [hasPlaybackFailed, showSnackbar]);
}
