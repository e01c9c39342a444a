import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { SecondaryText } from '@/components/layouts/SecondaryText';
import type { IconName } from '@/constants/icons';
import { GAP, GUTTER } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface RowProps {
  icon: IconName;
  title: string;
  description?: string;
}

interface RowContentProps extends RowProps {
  /** Sits at the right, or below the title when both do not fit on one line. */
  value?: string;
  control?: ReactNode;
}

export function RowContent({
  icon,
  title,
  description,
  value,
  control,
}: RowContentProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.row}>
      <Icon source={icon} size={22} color={colors.onSurfaceVariant} />
      <View style={styles.text}>
        <View style={styles.shrinkable}>
          <Text variant="bodyLarge">{title}</Text>
          {description ? <SecondaryText variant="bodySmall">{description}</SecondaryText> : null}
        </View>
        {value ? (
          <SecondaryText style={[styles.shrinkable, styles.value]}>{value}</SecondaryText>
        ) : null}
      </View>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
  value: { fontSize: 15 },
});
