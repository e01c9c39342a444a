import type { ReactElement } from 'react';

import { NoticeBanner, type NoticeBannerProps } from '@/components/layouts/NoticeBanner';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenSystemPage } from '@/hooks/useOpenSystemPage';

export type ZoneActionLabel =
  | 'Allow location'
  | 'Choose a zone'
  | 'Choose your side'
  | 'Dismiss'
  | 'Open app settings'
  | 'Open date settings'
  | 'Set phone’s zone'
  | 'Try again'
  | 'Turn on location';

export interface ZoneNoticeContent extends Omit<NoticeBannerProps, 'actions'> {
  actionLabels: ZoneActionLabel[];
}

export function ZoneNotice({ actionLabels, ...bannerProps }: ZoneNoticeContent): ReactElement {
  const { timeZone } = useServices();
  const navigation = useAppNavigation();
  const openSystemPage = useOpenSystemPage();
  const handlers: Record<ZoneActionLabel, () => void> = {
    'Allow location': timeZone.followLocation,
    'Choose a zone': () => navigation.navigate('ZonePicker'),
    'Choose your side': () => navigation.navigate('TimeZone'),
    Dismiss: timeZone.dismissAlert,
    'Open app settings': () => openSystemPage('appDetails'),
    'Open date settings': () => openSystemPage('dateAndTime'),
    'Set phone’s zone': timeZone.applyZone,
    'Try again': timeZone.followLocation,
    'Turn on location': () => openSystemPage('location'),
  };

  return (
    <NoticeBanner
      {...bannerProps}
      actions={actionLabels.map((label) => ({ label, onPress: handlers[label] }))}
    />
  );
}
