import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { NotificationPermissionBanner } from '@/components/settings/NotificationPermissionBanner';
import { useHasRoot } from '@/hooks/useHasRoot';
import { useOpenSystemPage } from '@/hooks/useOpenSystemPage';
import { useSetting } from '@/hooks/useSetting';
import { useSystemFlag } from '@/hooks/useSystemFlag';

/** Names each system setting that hinders background runs, while any such run is enabled. */
export function BackgroundRunBanners(): ReactElement | null {
  const autoSync = useSetting('autoSync');
  const syncOnBoot = useSetting('syncOnBoot');
  const hasRoot = useHasRoot();
  const isBatteryOptimizationEnabled = useSystemFlag('isBatteryOptimizationEnabled');
  const isHibernationEnabled = useSystemFlag('isHibernationEnabled');
  const openSystemPage = useOpenSystemPage();

  if (!autoSync && !syncOnBoot) {
    return null;
  }
  return (
    <>
      <NotificationPermissionBanner
        body={`Sixpip cannot tell you ${hasRoot ? 'if it loses root access' : 'when your clock is off'}.`}
      />
      {isBatteryOptimizationEnabled && (
        <NoticeBanner
          tone="primary"
          icon="battery-clock-outline"
          title="Background runs may be late"
          body="Battery optimisation can delay them. Turn it off for Sixpip, under All apps."
          actions={[
            {
              label: 'Open battery settings',
              onPress: () => openSystemPage('batteryOptimization'),
            },
          ]}
        />
      )}
      {/* Both settings are on by default, so their banners are shown one at a time. */}
      {isHibernationEnabled && !isBatteryOptimizationEnabled && (
        <NoticeBanner
          tone="primary"
          icon="sleep"
          title="Background runs may stop"
          body="Android pauses apps that you have not opened for a few months. Turn off “Pause app activity if unused”."
          actions={[{ label: 'Open app settings', onPress: () => openSystemPage('appDetails') }]}
        />
      )}
    </>
  );
}
