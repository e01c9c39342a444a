import type { CountdownOverlay } from '@/platform/CountdownOverlay';

import { CountdownOverlayModule } from '../../../modules/countdown-overlay';

export function createCountdownOverlay(): CountdownOverlay {
  return {
    hasOverlayPermission: () => CountdownOverlayModule.hasOverlayPermission(),
    openOverlayPermissionPage: () => CountdownOverlayModule.openOverlayPermissionPage(),
    startCountdown: async (targets) => CountdownOverlayModule.startCountdown(targets),
    stopCountdown: () => CountdownOverlayModule.stopCountdown(),
    subscribeToDismissals: (listener) => {
      const subscription = CountdownOverlayModule.addListener('onDismiss', listener);
      return () => subscription.remove();
    },
  };
}
