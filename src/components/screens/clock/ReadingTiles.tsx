import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { TickingText } from '@/components/clock/TickingText';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { SectionLabel } from '@/components/layouts/SectionLabel';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { GAP } from '@/constants/theme';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { useClockReading } from '@/hooks/useClockReading';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDuration, NO_VALUE } from '@/utils/formatDuration';
import { getDigitsPattern } from '@/utils/formatTime';

const MIN_TILE_WIDTH = 136;

function Tile({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <SurfaceCard accessible style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </SurfaceCard>
  );
}

function DeviceTimeDigits(): ReactElement {
  const { deviceEpochMs } = useClockReading(SECOND_MS, 'deviceEpochMs');
  const { clock24, formatInZone, formatTime } = useTimeFormat();

  return (
    <View importantForAccessibility="yes" aria-label={formatTime(deviceEpochMs)}>
      <TickingText testID="device-time" variant="headlineSmall">
        {formatInZone(deviceEpochMs, getDigitsPattern(clock24, 'seconds'))}
        {!clock24 && <Text variant="labelMedium">{formatInZone(deviceEpochMs, ' a')}</Text>}
      </TickingText>
    </View>
  );
}

export function ReadingTiles(): ReactElement {
  const reading = useClockReading(MINUTE_MS);
  const { formatInZone } = useTimeFormat();
  // From half a day on, the time alone suggests the wrong offset.
  const isDateNeeded = Math.abs(reading.referenceEpochMs - reading.deviceEpochMs) >= DAY_MS / 2;

  return (
    <View style={styles.row}>
      <Tile label="Device time">
        <DeviceTimeDigits />
        {isDateNeeded && (
          <SecondaryText>{formatInZone(reading.deviceEpochMs, 'd MMM yyyy')}</SecondaryText>
        )}
      </Tile>
      <Tile label="Round trip">
        <Text variant="headlineSmall">
          {reading.status === 'neverSynced' ? NO_VALUE : formatDuration(reading.rttMs)}
        </Text>
      </Tile>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { flexGrow: 1, paddingVertical: 10, paddingRight: 4 },
});
