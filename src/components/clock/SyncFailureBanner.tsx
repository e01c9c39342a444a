import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { getEventStatus } from '@/constants/syncResults';
import { useHasRoot } from '@/hooks/useHasRoot';
import { useSetting } from '@/hooks/useSetting';
import { useSync } from '@/hooks/useSync';

/** Shows the last failure until the next sync, or until the user removes its cause. */
export function SyncFailureBanner(): ReactElement | null {
  const { isSyncing, lastOutcome, runSync } = useSync();
  const mode = useSetting('mode');
  const server = useSetting('server');
  const hasRoot = useHasRoot();

  if (isSyncing || !lastOutcome?.failure) {
    return null;
  }
  const { event, failure } = lastOutcome;
  const isDenial = event.result === 'denied';
  const isCausePresent = isDenial ? mode === 'root' && !hasRoot : event.server === server;
  if (!isCausePresent) {
    return null;
  }
  return (
    <NoticeBanner
      tone="error"
      icon={getEventStatus(event).icon}
      title={failure.message}
      body={failure.advice}
      actions={isDenial ? [] : [{ label: 'Try again', onPress: () => runSync('syncNow') }]}
    />
  );
}
