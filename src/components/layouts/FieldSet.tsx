import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface FieldSetProps {
  legend: string;
  children: ReactNode;
}

/** A bordered group whose legend cuts the top border. */
export function FieldSet({ legend, children }: FieldSetProps): ReactElement {
  const { colors, fonts } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const marginBottom = (-fonts.titleSmall.lineHeight * fontScale) / 2;

  return (
    <View>
      <Text
        role="heading"
        variant="titleSmall"
        style={[
          styles.legend,
          { marginBottom, color: colors.primary, backgroundColor: colors.background },
        ]}
      >
        {legend}
      </Text>
      <View
        style={[styles.body, { borderColor: colors.outlineVariant, paddingTop: 8 * fontScale }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'flex-start',
    zIndex: 1,
    marginLeft: 10,
    paddingHorizontal: 7,
  },
  body: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
});
