import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { getEventStatus } from '@/constants/syncResults';
import { useSync } from '@/hooks/useSync';

export function SyncFailureBanner(): ReactElement | null {
  const { isSyncing, lastOutcome, runSync } = useSync();

  if (isSyncing || !lastOutcome?.failure) {
    return null;
  }
  return (
    <NoticeBanner
      tone="error"
      icon={getEventStatus(lastOutcome.event).icon}
      title={lastOutcome.failure.message}
      body={lastOutcome.failure.advice}
      actions={
        lastOutcome.event.result === 'denied'
          ? []
          : [{ label: 'Try again', onPress: () => runSync('syncNow') }]
      }
    />
  );
}
