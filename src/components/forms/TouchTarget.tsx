import type { ComponentProps, ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';
import { useTapFeedback } from '@/hooks/useTapFeedback';

const RIPPLE_ALPHA_HEX = '29';

interface TouchTargetProps extends Omit<ComponentProps<typeof TouchableRipple>, 'style'> {
  onPress(): void;
  /** The hex colour of the content. The ripple is a translucent form of it. */
  contentColor?: string;
  style?: StyleProp<ViewStyle>;
}

/**
 * A button, or a control of another `role`, with a ripple and the tap haptic. The ripple is in the
 * foreground, where `overflow` clips it. Paper's `borderless` does that only from Android 9.
 */
export function TouchTarget({
  onPress,
  contentColor,
  style,
  ...rippleProps
}: TouchTargetProps): ReactElement {
  const { colors } = useAppTheme();
  const handlePress = useTapFeedback(onPress);
  const rippleColor =
    (contentColor ?? colors.onSurface).slice(0, '#RRGGBB'.length) + RIPPLE_ALPHA_HEX;

  return (
    <TouchableRipple
      role="button"
      {...rippleProps}
      rippleColor={rippleColor}
      background={{ color: rippleColor, foreground: true }}
      onPress={handlePress}
      style={[styles.target, style]}
    />
  );
}

const styles = StyleSheet.create({
  target: { overflow: 'hidden' },
});
