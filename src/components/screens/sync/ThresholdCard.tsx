import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { OffsetStatusChip } from '@/components/clock/OffsetStatusChip';
import { SyncProgressBar } from '@/components/clock/SyncProgressBar';
import { CardHeading } from '@/components/layouts/CardHeading';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { MINUTE_MS } from '@/constants/time';
import { useClockReading } from '@/hooks/useClockReading';
import { useSetting } from '@/hooks/useSetting';
import { useSync } from '@/hooks/useSync';
import { getKnownOffsetMs } from '@/models/ClockReading';
import { formatAge, formatOffset, NO_VALUE } from '@/utils/formatDuration';

import { ThresholdGauge } from './ThresholdGauge';

export function ThresholdCard(): ReactElement {
  const thresholdMs = useSetting('thresholdMs');
  const reading = useClockReading(MINUTE_MS);
  const { isSyncing, progress } = useSync();
  const offsetMs = getKnownOffsetMs(reading);

  return (
    <SurfaceCard accessible style={styles.card}>
      <CardHeading label="Offset">
        <OffsetStatusChip reading={reading} />
      </CardHeading>
      <Text variant="headlineSmall">{offsetMs === null ? NO_VALUE : formatOffset(offsetMs)}</Text>
      {isSyncing ? (
        <SyncProgressBar progress={progress} />
      ) : (
        <SecondaryText>
          {reading.status === 'synced'
            ? `Checked ${formatAge(reading.ageMs)}`
            : 'Tap Sync now to measure it.'}
        </SecondaryText>
      )}
      <ThresholdGauge offsetMs={offsetMs} thresholdMs={thresholdMs} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
});
