import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useHasRoot } from '@/hooks/useHasRoot';
import { useOpenSystemPage } from '@/hooks/useOpenSystemPage';
import { useSetting } from '@/hooks/useSetting';
import { useTimeZoneState } from '@/hooks/useTimeZoneState';

/** Warns that Android can undo a zone that root sets. */
export function AutoTimeZoneBanner(): ReactElement | null {
  const { timeZone } = useServices();
  const showSnackbar = useSnackbar();
  const openSystemPage = useOpenSystemPage();
  const hasRoot = useHasRoot();
  const tzMode = useSetting('tzMode');
  const comparison = useTimeZoneState('comparison');
  const applyStatus = useTimeZoneState('applyStatus');
  const setsPhoneZone = tzMode === 'location' || tzMode === 'zone' || applyStatus !== 'idle';

  async function disableAutoTimeZone(): Promise<void> {
    if ((await timeZone.disableAutoTimeZone()) !== 'applied') {
      showSnackbar('Could not turn it off.', {
        label: 'Open date settings',
        onPress: () => openSystemPage('dateAndTime'),
      });
    }
  }

  if (!hasRoot || !setsPhoneZone || !comparison?.isAutoTimeZoneEnabled) {
    return null;
  }
  return (
    <NoticeBanner
      tone="warning"
      title="Automatic time zone is on"
      body="Your carrier can undo the zone that Sixpip sets."
      actions={[{ label: 'Turn it off', onPress: disableAutoTimeZone }]}
    />
  );
}
