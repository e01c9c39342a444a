import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { SectionLabel } from '@/components/layouts/SectionLabel';
import { SummaryCard } from '@/components/layouts/SummaryCard';
import type { IconName } from '@/constants/icons';
import { ON_TIME_LIMIT_MS } from '@/constants/status';
import { GAP } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockReading } from '@/hooks/useClockReading';
import { useSetting } from '@/hooks/useSetting';
import type { ClockReading } from '@/models/ClockReading';
import type { SyncMode } from '@/models/Settings';
import { describeOffset, formatDuration } from '@/utils/formatDuration';

interface ClockSummary {
  headline: string;
  icon: IconName;
  needsAttention: boolean;
}

function summarizeClock(reading: ClockReading, mode: SyncMode): ClockSummary {
  if (reading.status === 'neverSynced') {
    return { headline: 'Not synced yet', icon: 'clock-outline', needsAttention: false };
  }
  if (reading.status === 'notCheckedSinceRestart') {
    return { headline: 'Not checked since restart', icon: 'restart', needsAttention: true };
  }
  if (Math.abs(reading.offsetMs) >= ON_TIME_LIMIT_MS) {
    return {
      headline: describeOffset(reading.offsetMs, 0),
      icon: 'clock-alert-outline',
      needsAttention: true,
    };
  }
  return mode === 'root'
    ? { headline: 'Your clock is set', icon: 'shield-check', needsAttention: false }
    : { headline: 'Your clock is right', icon: 'clock-check-outline', needsAttention: false };
}

function describeRootPrecision(reading: ClockReading): string {
  return reading.status === 'neverSynced'
    ? 'Sync to set your clock'
    : `Precision ±${formatDuration(Math.max(1, reading.rttMs / 2))}`;
}

export function ModeSummary(): ReactElement {
  const { colors } = useAppTheme();
  const mode = useSetting('mode');
  const resetsSeconds = useSetting('resetsSeconds');
  const reading = useClockReading(MINUTE_MS);
  const { headline, icon, needsAttention } = summarizeClock(reading, mode);

  return (
    <SummaryCard accessible style={styles.card}>
      <View style={styles.text}>
        <SectionLabel isOnBrand>{mode === 'root' ? 'Root mode' : 'Rootless mode'}</SectionLabel>
        <Text variant="headlineMedium" style={{ color: colors.onBrand }}>
          {headline}
        </Text>
        <Text variant="bodyMedium" style={{ color: colors.onBrandVariant }}>
          {mode === 'root'
            ? describeRootPrecision(reading)
            : `Precision when set by hand: ${resetsSeconds ? '±1 s' : 'up to 30 s'}`}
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
