import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinkButton } from '@/components/forms/LinkButton';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { RowContent } from '@/components/lists/RowContent';
import { RowGroup } from '@/components/lists/RowGroup';
import { ResetsSecondsRow } from '@/components/screens/settings/ResetsSecondsRow';
import { useOverlayPermission } from '@/hooks/useOverlayPermission';

export function AssistOptions(): ReactElement {
  const overlayPermission = useOverlayPermission();

  return (
    <SurfaceCard isFlush>
      <RowGroup>
        {!overlayPermission.isGranted && (
          <RowContent
            icon="picture-in-picture-top-right-outline"
            title="Countdown overlay"
            description="Show it over other apps"
            control={
              <View>
                <LinkButton label="Allow" onPress={overlayPermission.openPermissionPage} />
              </View>
            }
          />
        )}
        <ResetsSecondsRow />
      </RowGroup>
    </SurfaceCard>
  );
}
