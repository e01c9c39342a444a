import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { type AppTheme, RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { TouchTarget } from './TouchTarget';

type ButtonVariant = 'filled' | 'outlined' | 'destructive';

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner in place of `icon`, and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

function getButtonColors(
  { colors }: AppTheme,
  variant: ButtonVariant,
  isDisabled: boolean,
): { fill: string; text: string; border: string } {
  if (variant === 'outlined') {
    return isDisabled
      ? { fill: 'transparent', text: colors.onSurfaceDisabled, border: colors.surfaceDisabled }
      : { fill: 'transparent', text: colors.primary, border: colors.outline };
  }
  if (isDisabled) {
    return { fill: colors.surfaceDisabled, text: colors.onSurfaceDisabled, border: 'transparent' };
  }
  return variant === 'destructive'
    ? { fill: colors.error, text: colors.onError, border: 'transparent' }
    : { fill: colors.primary, text: colors.onPrimary, border: 'transparent' };
}

/** Paper's `Button` truncates its label at large font scales; this one wraps it. */
export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
}: ActionButtonProps): ReactElement {
  const { fill, text, border } = getButtonColors(useAppTheme(), variant, isDisabled);

  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      contentColor={text}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: border }]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator size={18} color={text} />}
        {!isBusy && icon && <Icon source={icon} size={20} color={text} />}
        <Text variant="titleMedium" style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 52, justifyContent: 'center', borderRadius: RADIUS, borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
