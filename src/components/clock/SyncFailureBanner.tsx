import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { getEventStatus } from '@/constants/syncResults';
import { useSetting } from '@/hooks/useSetting';
import { useSync } from '@/hooks/useSync';

/** Shows the last failure until the next sync, or until the user changes the server. */
export function SyncFailureBanner(): ReactElement | null {
  const { isSyncing, lastOutcome, runSync } = useSync();
  const server = useSetting('server');

  if (isSyncing || !lastOutcome?.failure) {
    return null;
  }
  const { event, failure } = lastOutcome;
  // `RootUnavailableBanner` shows a denial, with the actions that it needs.
  if (event.result === 'denied' || event.server !== server) {
    return null;
  }
  return (
    <NoticeBanner
      tone="error"
      icon={getEventStatus(event).icon}
      title={failure.message}
      body={failure.advice}
      actions={[{ label: 'Try again', onPress: () => runSync('syncNow') }]}
    />
  );
}
