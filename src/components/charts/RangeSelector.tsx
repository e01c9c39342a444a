import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { TouchTarget } from '@/components/forms/TouchTarget';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { DAY_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface ChartRange {
  label: string;
  name: string;
  durationMs: number;
}

export const DAY_RANGE: ChartRange = { label: '24 h', name: '24 hours', durationMs: DAY_MS };
export const FULL_RANGE: ChartRange = { label: 'All', name: 'All time', durationMs: Infinity };

const RANGES: ChartRange[] = [
  DAY_RANGE,
  { label: '7 d', name: '7 days', durationMs: 7 * DAY_MS },
  { label: '30 d', name: '30 days', durationMs: 30 * DAY_MS },
  FULL_RANGE,
];

interface RangeSelectorProps {
  selectedRange: ChartRange;
  onSelect(range: ChartRange): void;
}

export function RangeSelector({ selectedRange, onSelect }: RangeSelectorProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View role="radiogroup" aria-label="Chart range" style={styles.group}>
      {RANGES.map((range) => {
        const isSelected = range === selectedRange;
        return (
          <TouchTarget
            key={range.label}
            role="radio"
            aria-label={range.name}
            aria-checked={isSelected}
            onPress={() => onSelect(range)}
            style={styles.option}
          >
            <View style={[styles.chip, isSelected && { backgroundColor: colors.primaryContainer }]}>
              <Text
                variant="labelLarge"
                style={[
                  styles.label,
                  { color: isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant },
                ]}
              >
                {range.label}
              </Text>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  option: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  chip: { borderRadius: 8, paddingHorizontal: 8, paddingVertical: 4, overflow: 'hidden' },
  label: { fontSize: 13, textAlign: 'center' },
});
