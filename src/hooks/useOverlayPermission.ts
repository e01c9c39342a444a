import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';

interface OverlayPermission {
  isGranted: boolean;
  openPermissionPage(): void;
}

/** Reads the permission again on each return to the app, as only the system settings grant it. */
export function useOverlayPermission(): OverlayPermission {
  const { appLifecycle, countdownOverlay } = useServices().platform;
  const showSnackbar = useSnackbar();
  const [isGranted, setIsGranted] = useState(() => countdownOverlay.hasOverlayPermission());

  const readPermission = useCallback(
    () => setIsGranted(countdownOverlay.hasOverlayPermission()),
    [countdownOverlay],
  );

  useEffect(
    () => appLifecycle.subscribeToForeground(readPermission),
    [appLifecycle, readPermission],
  );

  function openPermissionPage(): void {
    countdownOverlay
      .openOverlayPermissionPage()
      .then(readPermission, () =>
        showSnackbar('Could not open that page. Look for “Display over other apps” in Settings.'),
      );
  }

  return { isGranted, openPermissionPage };
}
