import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { TouchTarget } from '@/components/forms/TouchTarget';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { RowContent, type RowProps } from '@/components/lists/RowContent';
import { RowGroup } from '@/components/lists/RowGroup';
import { ResetsSecondsRow } from '@/components/settings/ResetsSecondsRow';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOpenSystemPage } from '@/hooks/useOpenSystemPage';
import { useOverlayPermission } from '@/hooks/useOverlayPermission';

function PermissionRow({ onPress, ...rowProps }: RowProps & { onPress(): void }): ReactElement {
  const { colors } = useAppTheme();

  return (
    <TouchTarget onPress={onPress}>
      <RowContent
        {...rowProps}
        control={
          <Text variant="labelLarge" maxFontSizeMultiplier={1.3} style={{ color: colors.primary }}>
            Allow
          </Text>
        }
      />
    </TouchTarget>
  );
}

export function AssistOptions(): ReactElement {
  const overlayPermission = useOverlayPermission();
  const { permission: notificationPermission } = useNotificationPermission();
  const openSystemPage = useOpenSystemPage();

  return (
    <SurfaceCard isFlush>
      <RowGroup>
        {!overlayPermission.isGranted && (
          <PermissionRow
            icon="picture-in-picture-top-right-outline"
            title="Countdown overlay"
            description="Shows it over other apps"
            onPress={overlayPermission.openPermissionPage}
          />
        )}
        {(notificationPermission === 'denied' || notificationPermission === 'blocked') && (
          <PermissionRow
            icon="bell-outline"
            title="Countdown notification"
            description="Announces each new minute"
            onPress={() => openSystemPage('notifications')}
          />
        )}
        <ResetsSecondsRow />
      </RowGroup>
    </SurfaceCard>
  );
}
