import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { MINUTE_MS } from '@/constants/time';
import { useClockReading } from '@/hooks/useClockReading';
import type { SyncFailure } from '@/services/sync/SyncService';
import { formatAge, formatErrorBound } from '@/utils/formatDuration';

interface LastSyncBannerProps {
  failure: SyncFailure;
  onRetry(): void;
}

/** Says that the screen relies on an earlier sync because of `failure`, and how old that sync is. */
export function LastSyncBanner({ failure, onRetry }: LastSyncBannerProps): ReactElement | null {
  const reading = useClockReading(MINUTE_MS);

  if (reading.status !== 'synced') {
    return null;
  }
  const ageText = formatAge(reading.ageMs);
  const boundText = formatErrorBound(reading.errorBoundMs);
  return (
    <NoticeBanner
      tone="warning"
      icon="cloud-off-outline"
      title={failure.message}
      body={`Using your sync from ${ageText}. It is still right to within ${boundText}.`}
      actions={[{ label: 'Check again', onPress: onRetry }]}
    />
  );
}
