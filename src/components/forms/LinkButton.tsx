import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { TouchTarget } from './TouchTarget';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  color?: string;
}

/** A text button whose label lines up with the text above it. */
export function LinkButton({ label, onPress, color }: LinkButtonProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <TouchTarget onPress={onPress} style={styles.button}>
      <Text variant="labelLarge" style={{ color: color ?? colors.primary }}>
        {label}
      </Text>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
  },
});
