import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { useAppNavigation } from './useAppNavigation';

/** Opens Manual assist for a tapped offset alert, and the Sync tab for any other notification. */
export function useNotificationNavigation(): void {
  const { notifier } = useServices().platform;
  const navigation = useAppNavigation();

  useEffect(
    () =>
      notifier.subscribeToTaps((kind) => {
        if (kind === 'offsetAlert') {
          navigation.navigate('ManualAssist', undefined, { pop: true });
        } else {
          navigation.navigate('Tabs', { screen: 'Sync' }, { pop: true });
        }
      }),
    [navigation, notifier],
  );
}
