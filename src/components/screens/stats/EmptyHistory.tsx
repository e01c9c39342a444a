import type { ReactElement } from 'react';

import { SyncNowButton } from '@/components/clock/SyncNowButton';
import { EmptyState } from '@/components/layouts/EmptyState';

export function EmptyHistory(): ReactElement {
  return (
    <EmptyState
      icon="chart-timeline-variant"
      title="No syncs yet — tap Sync now."
      body="Each sync adds a point here, so you can see how your clock drifts."
    >
      <SyncNowButton />
    </EmptyState>
  );
}
