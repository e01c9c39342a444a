import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface FieldSetProps {
  legend: string;
  children: ReactNode;
}

/** A bordered group whose legend cuts the top border. */
export function FieldSet({ legend, children }: FieldSetProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View>
      <Text
        role="heading"
        variant="titleSmall"
        style={[styles.legend, { color: colors.primary, backgroundColor: colors.background }]}
      >
        {legend}
      </Text>
      <View style={[styles.body, { borderColor: colors.outlineVariant }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'flex-start',
    zIndex: 1,
    marginLeft: 10,
    marginBottom: -10,
    paddingHorizontal: 7,
  },
  body: { borderWidth: 1, borderRadius: RADIUS, paddingTop: 8, overflow: 'hidden' },
});
