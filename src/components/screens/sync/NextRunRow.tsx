import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ValueRow } from '@/components/lists/ValueRow';
import { MINUTE_MS } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { useClockReading } from '@/hooks/useClockReading';
import { useTimeFormat } from '@/hooks/useTimeFormat';

export function NextRunRow({ title }: { title: string }): ReactElement {
  const nextRunEpochMs = useStore(useServices().scheduler, (state) => state.nextRunEpochMs);
  const { referenceEpochMs } = useClockReading(MINUTE_MS);
  const { formatInZone, formatTime } = useTimeFormat();

  function describeNextRun(): string {
    if (nextRunEpochMs === null) {
      return 'Not scheduled';
    }
    if (nextRunEpochMs <= referenceEpochMs) {
      return 'As soon as possible';
    }
    const isToday = formatInZone(nextRunEpochMs, 'd') === formatInZone(referenceEpochMs, 'd');
    return `About ${formatTime(nextRunEpochMs)}${isToday ? '' : ' tomorrow'}`;
  }

  return <ValueRow icon="calendar-clock" title={title} value={describeNextRun()} />;
}
