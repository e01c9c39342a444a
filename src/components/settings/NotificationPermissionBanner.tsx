import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOpenSystemPage } from '@/hooks/useOpenSystemPage';

export function NotificationPermissionBanner({ body }: { body: string }): ReactElement | null {
  const { permission, requestPermission } = useNotificationPermission();
  const openSystemPage = useOpenSystemPage();

  if (permission === null || permission === 'granted') {
    return null;
  }
  const action =
    permission === 'blocked'
      ? { label: 'Open notification settings', onPress: () => openSystemPage('notifications') }
      : { label: 'Allow notifications', onPress: requestPermission };

  return (
    <NoticeBanner
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      body={body}
      actions={[action]}
    />
  );
}
