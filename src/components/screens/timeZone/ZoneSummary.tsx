import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SectionLabel } from '@/components/layouts/SectionLabel';
import { SummaryCard } from '@/components/layouts/SummaryCard';
import { GAP, MAX_HEADLINE_FONT_SCALE } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useClockReading } from '@/hooks/useClockReading';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatZoneName, formatZoneOffset } from '@/utils/formatZone';

export function ZoneSummary(): ReactElement {
  const { colors } = useAppTheme();
  const { zone, formatInZone, formatTime } = useTimeFormat();
  const { referenceEpochMs } = useClockReading(MINUTE_MS);
  const name = formatZoneName(zone.name);
  const offsetText = formatZoneOffset(zone, referenceEpochMs);
  const headlineStyle = [styles.text, { color: colors.onBrand }];
  const detailStyle = [styles.text, { color: colors.onBrandVariant }];

  return (
    <SummaryCard accessible>
      <SectionLabel isOnBrand>Time in Sixpip</SectionLabel>
      <View style={styles.row}>
        <Text
          variant="headlineMedium"
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
          style={headlineStyle}
        >
          {name}
        </Text>
        <Text
          variant="headlineMedium"
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
          style={headlineStyle}
        >
          {formatTime(referenceEpochMs)}
        </Text>
      </View>
      <View style={[styles.row, styles.details, { borderColor: colors.brandOutline }]}>
        <Text variant="bodyMedium" style={detailStyle}>
          {offsetText === name ? 'Fixed offset' : offsetText}
        </Text>
        <Text variant="bodyMedium" style={detailStyle}>
          {formatInZone(referenceEpochMs, 'EEE, d MMM')}
        </Text>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: GAP },
  details: { borderTopWidth: 1, marginTop: 10, paddingTop: 10 },
  text: { flexShrink: 1 },
});
