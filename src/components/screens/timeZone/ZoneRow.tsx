import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { TouchTarget } from '@/components/forms/TouchTarget';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { GAP, GUTTER } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useSetting } from '@/hooks/useSetting';
import type { ZoneEntry } from '@/services/timeZone/TimeZoneService';
import { formatAtOffset, getTimePattern } from '@/utils/formatTime';
import { formatZoneOffset } from '@/utils/formatZone';

/** With less room than this beside the time, the names take a line of their own. */
const MIN_NAMES_WIDTH = 110;

interface ZoneRowProps {
  entry: ZoneEntry;
  epochMs: number;
  isSelected?: boolean;
  onSelect(zoneId: string): void;
}

export function ZoneRow({ entry, epochMs, isSelected, onSelect }: ZoneRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const clock24 = useSetting('clock24');
  const { city, country, matchedCity } = entry;
  const subtitle = matchedCity === undefined ? country : `${country} · ${matchedCity}`;
  const zone = entry.getZone();
  const timeText = formatAtOffset(epochMs, zone.getOffsetMin(epochMs), getTimePattern(clock24));
  const offsetText = formatZoneOffset(zone, epochMs);

  return (
    <TouchTarget
      aria-label={`${city}, ${subtitle}, ${timeText}, ${offsetText}`}
      aria-selected={isSelected}
      onPress={() => onSelect(entry.zoneId)}
      style={isSelected && { backgroundColor: colors.surfaceVariant }}
    >
      <View style={styles.row}>
        <View style={[styles.names, { flexBasis: MIN_NAMES_WIDTH * fontScale }]}>
          <View style={styles.title}>
            <Text variant="titleMedium" style={styles.city}>
              {city}
            </Text>
            {isSelected && <Icon source="check-circle" size={18} color={colors.primary} />}
          </View>
          <SecondaryText variant="bodySmall">{subtitle}</SecondaryText>
        </View>
        <View style={styles.time}>
          <Text variant="titleMedium">{timeText}</Text>
          <SecondaryText variant="bodySmall">{offsetText}</SecondaryText>
        </View>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 11,
  },
  // No `flexShrink`: Yoga ignores the `flexBasis` of the only child that can grow and shrink.
  names: { flexGrow: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  city: { flexShrink: 1 },
  time: { alignItems: 'flex-end' },
});
