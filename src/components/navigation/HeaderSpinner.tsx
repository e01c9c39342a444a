import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

/** As wide as a `HeaderAction`, which it can replace. */
export function HeaderSpinner({ label }: { label: string }): ReactElement {
  const { colors } = useAppTheme();

  return (
    <ActivityIndicator aria-label={label} size={20} color={colors.onBrand} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_TARGET },
});
