import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { OffsetStatusChip } from '@/components/clock/OffsetStatusChip';
import { SyncProgressBar } from '@/components/clock/SyncProgressBar';
import { CardHeading } from '@/components/layouts/CardHeading';
import { FadeInView } from '@/components/layouts/FadeInView';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { MINUTE_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockReading } from '@/hooks/useClockReading';
import { useSync } from '@/hooks/useSync';
import { useTapFeedback } from '@/hooks/useTapFeedback';
import type { ClockReading } from '@/models/ClockReading';
import { describeOffset, formatErrorBound, formatOffset, NO_VALUE } from '@/utils/formatDuration';

function explainReading(reading: ClockReading): string {
  switch (reading.status) {
    case 'neverSynced':
      return 'Sync to see how far off your phone is.';
    case 'notCheckedSinceRestart':
      return `Your phone was ${describeOffset(reading.offsetMs)} before it restarted.`;
    case 'synced':
      return `Your phone is ${describeOffset(reading.offsetMs)}, give or take ${formatErrorBound(reading.errorBoundMs)}.`;
  }
}

export function OffsetCard(): ReactElement {
  const { colors } = useAppTheme();
  const reading = useClockReading(MINUTE_MS);
  const { isSyncing, progress, runSync } = useSync();
  const handlePress = useTapFeedback(() => runSync('syncNow'));
  const offsetMs =
    progress?.offsetMs ?? (reading.status === 'neverSynced' ? null : reading.offsetMs);

  return (
    <SurfaceCard isFlush isRaised>
      <TouchableRipple
        role="button"
        accessibilityHint="Syncs now"
        disabled={isSyncing}
        onPress={handlePress}
      >
        <View style={styles.content}>
          <CardHeading label="Offset">
            {!isSyncing && <OffsetStatusChip reading={reading} />}
          </CardHeading>
          <Text variant="headlineLarge" style={isSyncing && { color: colors.onSurfaceVariant }}>
            {offsetMs === null ? NO_VALUE : formatOffset(offsetMs, 3)}
          </Text>
          {isSyncing ? (
            <SyncProgressBar progress={progress} />
          ) : (
            <FadeInView>
              <SecondaryText>{explainReading(reading)}</SecondaryText>
            </FadeInView>
          )}
        </View>
      </TouchableRipple>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 18, paddingTop: 14, paddingBottom: 16 },
});
