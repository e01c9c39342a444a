import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { TouchTarget } from '@/components/forms/TouchTarget';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface SegmentProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function Segment({ label, isSelected, onPress }: SegmentProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <TouchTarget
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      contentColor={colors.onBrand}
      onPress={onPress}
      style={styles.segment}
    >
      <View style={[styles.fill, isSelected && { backgroundColor: colors.onBrand }]}>
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={1.4}
          style={{ color: isSelected ? colors.brand : colors.onBrand }}
        >
          {label}
        </Text>
      </View>
    </TouchTarget>
  );
}

interface ZoneSwitchProps {
  isUtc: boolean;
  onChange(isUtc: boolean): void;
}

/** Paper's `SegmentedButtons` is shorter than the minimum touch target. */
export function ZoneSwitch({ isUtc, onChange }: ZoneSwitchProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View role="radiogroup" style={[styles.group, { borderColor: colors.brandOutline }]}>
      <Segment label="Local" isSelected={!isUtc} onPress={() => onChange(false)} />
      <Segment label="UTC" isSelected={isUtc} onPress={() => onChange(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: MIN_TOUCH_TARGET },
  segment: { height: MIN_TOUCH_TARGET, minWidth: 78, padding: 5, borderRadius: MIN_TOUCH_TARGET },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: MIN_TOUCH_TARGET },
});
