import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';

interface SectionLabelProps extends TextProps {
  isOnBrand?: boolean;
  children: ReactNode;
}

/** The small upper-case label above a value or a group. */
export function SectionLabel({ isOnBrand, style, ...textProps }: SectionLabelProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isOnBrand ? colors.onBrandVariant : colors.onSurfaceVariant;

  return <Text {...textProps} variant="labelMedium" style={[styles.label, { color }, style]} />;
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
