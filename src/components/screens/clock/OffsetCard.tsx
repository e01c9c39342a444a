import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { OffsetStatusChip } from '@/components/clock/OffsetStatusChip';
import { SyncProgressBar } from '@/components/clock/SyncProgressBar';
import { TouchTarget } from '@/components/forms/TouchTarget';
import { CardHeading } from '@/components/layouts/CardHeading';
import { FadeInView } from '@/components/layouts/FadeInView';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { MAX_HEADLINE_FONT_SCALE } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockReading } from '@/hooks/useClockReading';
import { useSync } from '@/hooks/useSync';
import { type ClockReading, getKnownOffsetMs } from '@/models/ClockReading';
import { describeOffset, formatErrorBound, formatOffset, NO_VALUE } from '@/utils/formatDuration';

function explainReading(reading: ClockReading): string {
  switch (reading.status) {
    case 'neverSynced':
      return 'Sync to see how far off your phone is.';
    case 'notCheckedSinceRestart':
      return reading.offsetMs === null
        ? 'The clock may have changed at the restart. Sync to see how far off it is.'
        : `Your phone is probably ${describeOffset(reading.offsetMs)}. Sync to check.`;
    case 'synced':
      return `Your phone is ${describeOffset(reading.offsetMs)}, give or take ${formatErrorBound(reading.errorBoundMs)}.`;
  }
}

export function OffsetCard(): ReactElement {
  const { colors } = useAppTheme();
  const reading = useClockReading(MINUTE_MS);
  const { isSyncing, progress, runSync } = useSync();
  const offsetMs = progress?.offsetMs ?? getKnownOffsetMs(reading);

  return (
    <SurfaceCard isFlush isRaised>
      <TouchTarget
        accessibilityHint="Syncs now"
        disabled={isSyncing}
        onPress={() => runSync('syncNow')}
      >
        <View style={styles.content}>
          <CardHeading label="Offset">
            {!isSyncing && <OffsetStatusChip reading={reading} />}
          </CardHeading>
          <Text
            variant="headlineLarge"
            maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
            style={isSyncing && { color: colors.onSurfaceVariant }}
          >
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
      </TouchTarget>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 18, paddingTop: 14, paddingBottom: 16 },
});
