import type { ReactElement } from 'react';

import { StatusChip } from '@/components/layouts/StatusChip';
import { useHasRoot } from '@/hooks/useHasRoot';
import { useSetting } from '@/hooks/useSetting';
import { type ClockReading, isOnTime } from '@/models/ClockReading';

/** Rates the offset against zero with root, and against the threshold without it. */
export function OffsetStatusChip({ reading }: { reading: ClockReading }): ReactElement | null {
  const hasRoot = useHasRoot();
  const thresholdMs = useSetting('thresholdMs');

  if (reading.status === 'neverSynced') {
    return null;
  }
  if (reading.status === 'notCheckedSinceRestart') {
    return (
      <StatusChip
        tone="warning"
        icon="restart"
        label={reading.offsetMs === null ? 'Unknown' : 'Estimate'}
      />
    );
  }
  if (isOnTime(reading)) {
    return <StatusChip tone="success" icon="check-circle" label="On time" />;
  }
  if (hasRoot) {
    return <StatusChip tone="warning" icon="alert" label="Needs a sync" />;
  }
  if (Math.abs(reading.offsetMs) > thresholdMs) {
    return <StatusChip tone="warning" icon="alert" label="Over threshold" />;
  }
  return <StatusChip tone="success" icon="check-circle" label="Within threshold" />;
}
