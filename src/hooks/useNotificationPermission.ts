import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { PermissionStatus } from '@/platform/PermissionStatus';

import { useIsScreenVisible } from './useIsScreenVisible';

interface NotificationPermission {
  /** Null until it has been read. */
  permission: PermissionStatus | null;
  requestPermission(): Promise<void>;
}

/** Reads the permission each time the screen becomes visible, as it can change outside the app. */
export function useNotificationPermission(): NotificationPermission {
  const { notifier } = useServices().platform;
  const isVisible = useIsScreenVisible();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isVisible) {
      void notifier.getPermission().then(setPermission);
    }
  }, [isVisible, notifier]);

  return { permission, requestPermission: () => notifier.requestPermission().then(setPermission) };
}
