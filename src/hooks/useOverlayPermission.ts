import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';

import { useForegroundValue } from './useForegroundValue';

interface OverlayPermission {
  isGranted: boolean;
  openPermissionPage(): void;
}

/** Reads the permission again on each return to the app, as only the system settings grant it. */
export function useOverlayPermission(): OverlayPermission {
  const { countdownOverlay } = useServices().platform;
  const showSnackbar = useSnackbar();
  const isGranted = useForegroundValue(() => countdownOverlay.hasOverlayPermission());

  function openPermissionPage(): void {
    countdownOverlay.openOverlayPermissionPage().catch(() => {
      showSnackbar('Could not open that page. Look for “Display over other apps” in Settings.');
    });
  }

  return { isGranted, openPermissionPage };
}
