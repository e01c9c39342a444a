import type { ReactElement } from 'react';

import { HOUR_MS } from '@/constants/time';
import { useSetting } from '@/hooks/useSetting';
import { formatExactDuration } from '@/utils/formatDuration';

import { DurationRow } from './DurationRow';
import { PoolAdviceBanner } from './PoolAdviceBanner';

export function TimeoutRow(): ReactElement {
  return (
    <DurationRow
      settingKey="timeoutMs"
      icon="timer-sand"
      title="Timeout"
      subtitle="How long Sixpip waits for the server to answer."
      unitLabel="Milliseconds"
      presetCounts={[1000, 2000, 5000, 10_000, 30_000]}
    />
  );
}

function formatInterval(intervalMs: number): string {
  return `Every ${intervalMs === HOUR_MS ? 'hour' : formatExactDuration(intervalMs)}`;
}

export function IntervalRow(): ReactElement {
  const server = useSetting('server');

  return (
    <DurationRow
      settingKey="intervalMin"
      icon="timer-outline"
      title="Interval"
      subtitle="How often Sixpip checks the time."
      unitLabel="Minutes"
      presetCounts={[15, 30, 60, 360, 1440]}
      formatValue={formatInterval}
      renderDetails={(intervalMin) =>
        intervalMin !== undefined && <PoolAdviceBanner server={server} intervalMin={intervalMin} />
      }
    />
  );
}

export function ThresholdRow(): ReactElement {
  return (
    <DurationRow
      settingKey="thresholdMs"
      icon="bell-ring-outline"
      title="Alert threshold"
      subtitle="Sixpip notifies you when your clock is off by more than this."
      unitLabel="Seconds"
      presetCounts={[2, 5, 30, 60, 300]}
    />
  );
}
