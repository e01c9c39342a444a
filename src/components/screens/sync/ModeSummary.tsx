import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { describeManualPrecision, UNSYNCED_LABELS } from '@/components/clock/readingLabels';
import { SectionLabel } from '@/components/layouts/SectionLabel';
import { SummaryCard } from '@/components/layouts/SummaryCard';
import type { IconName } from '@/constants/icons';
import { GAP, MAX_HEADLINE_FONT_SCALE } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockReading } from '@/hooks/useClockReading';
import { useHasRoot } from '@/hooks/useHasRoot';
import { useSetting } from '@/hooks/useSetting';
import { type ClockReading, isOnTime } from '@/models/ClockReading';
import { describeOffset, formatDuration } from '@/utils/formatDuration';

/** A root sync leaves a smaller offset than this, so a clock that is further off is not set. */
const MAX_SET_OFFSET_MS = 50;

interface ClockSummary {
  headline: string;
  icon: IconName;
  needsAttention: boolean;
}

function summarizeClock(reading: ClockReading, hasRoot: boolean): ClockSummary {
  if (reading.status === 'neverSynced') {
    return { headline: UNSYNCED_LABELS.neverSynced, icon: 'clock-outline', needsAttention: false };
  }
  if (reading.status === 'notCheckedSinceRestart') {
    return {
      headline: UNSYNCED_LABELS.notCheckedSinceRestart,
      icon: 'restart',
      needsAttention: true,
    };
  }
  const isRight = hasRoot ? Math.abs(reading.offsetMs) < MAX_SET_OFFSET_MS : isOnTime(reading);
  if (!isRight) {
    return {
      headline: describeOffset(reading.offsetMs, 0),
      icon: 'clock-alert-outline',
      needsAttention: true,
    };
  }
  return hasRoot
    ? { headline: 'Your clock is set', icon: 'shield-check', needsAttention: false }
    : { headline: 'Your clock is right', icon: 'clock-check-outline', needsAttention: false };
}

function describeRootPrecision(reading: ClockReading): string {
  return reading.status === 'synced'
    ? `Precision ±${formatDuration(Math.max(1, reading.rttMs / 2))}`
    : 'Sync to set your clock';
}

export function ModeSummary(): ReactElement {
  const { colors } = useAppTheme();
  const mode = useSetting('mode');
  const hasRoot = useHasRoot();
  const resetsSeconds = useSetting('resetsSeconds');
  const reading = useClockReading(MINUTE_MS);
  const { headline, icon, needsAttention } = summarizeClock(reading, hasRoot);

  return (
    <SummaryCard accessible style={styles.card}>
      <View style={styles.text}>
        <SectionLabel isOnBrand>{mode === 'root' ? 'Root mode' : 'Rootless mode'}</SectionLabel>
        <Text
          variant="headlineMedium"
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
          style={{ color: colors.onBrand }}
        >
          {headline}
        </Text>
        <Text variant="bodyMedium" style={{ color: colors.onBrandVariant }}>
          {hasRoot
            ? describeRootPrecision(reading)
            : `Precision when set by hand: ${describeManualPrecision(resetsSeconds)}`}
        </Text>
      </View>
      <Icon source={icon} size={48} color={needsAttention ? colors.pipAccent : colors.onBrand} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  text: { flex: 1, gap: 1 },
});
