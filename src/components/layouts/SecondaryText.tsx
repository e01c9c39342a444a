import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';

export function SecondaryText({ style, ...textProps }: ComponentProps<typeof Text>): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Text variant="bodyMedium" {...textProps} style={[{ color: colors.onSurfaceVariant }, style]} />
  );
}
