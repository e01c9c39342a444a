import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { LARGE_RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

/** A card filled with the brand colour. Its text uses `onBrand` and `onBrandVariant`. */
export function SummaryCard({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useAppTheme();

  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.brand }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: LARGE_RADIUS, paddingHorizontal: 20, paddingVertical: 18 },
});
