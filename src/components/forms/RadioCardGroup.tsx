import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { SecondaryText } from '@/components/layouts/SecondaryText';
import { GAP, RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { TouchTarget } from './TouchTarget';

export interface RadioOption<Value extends string> {
  value: Value;
  title: string;
  description: string;
}

interface RadioCardProps {
  option: RadioOption<string>;
  isSelected: boolean;
  onSelect(): void;
}

function RadioCard({ option, isSelected, onSelect }: RadioCardProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <TouchTarget
      role="radio"
      aria-label={`${option.title}, ${option.description}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.card,
        isSelected && styles.selectedCard,
        { borderColor: isSelected ? colors.primary : colors.outlineVariant },
        { backgroundColor: colors.surface },
      ]}
    >
      <View style={styles.content}>
        <Icon
          source={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={isSelected ? colors.primary : colors.onSurfaceVariant}
        />
        <View style={styles.text}>
          <Text variant="titleMedium">{option.title}</Text>
          <SecondaryText variant="bodySmall">{option.description}</SecondaryText>
        </View>
      </View>
    </TouchTarget>
  );
}

interface RadioCardGroupProps<Value extends string> {
  options: readonly RadioOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function RadioCardGroup<Value extends string>({
  options,
  value,
  onChange,
}: RadioCardGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => (
        <RadioCard
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onSelect={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  // Border and padding add up to 2 in both states, so that selection moves nothing.
  card: { borderRadius: RADIUS, borderWidth: 1, padding: 1 },
  selectedCard: { borderWidth: 2, padding: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GAP,
    paddingVertical: 7,
  },
  text: { flex: 1 },
});
