import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import type { Status } from '@/constants/status';
import { useAppTheme } from '@/hooks/useAppTheme';

export function StatusChip({ tone, icon, label }: Status): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon source={icon} size={16} color={colors[tone]} />
      <Text variant="labelLarge" style={[styles.label, { color: colors[tone] }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    borderRadius: 8,
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
