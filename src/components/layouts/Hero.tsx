import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

const OVERLAP = 32;

/** The brand-coloured top of a screen. The next sibling overlaps its bottom edge. */
export function Hero({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useAppTheme();

  return <View {...viewProps} style={[styles.hero, { backgroundColor: colors.brand }, style]} />;
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    borderBottomLeftRadius: 40,
    borderBottomRightRadius: 40,
    paddingBottom: OVERLAP + GUTTER,
    marginBottom: -OVERLAP,
  },
});
