import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTapFeedback } from '@/hooks/useTapFeedback';

import { RowContent, type RowProps } from './RowContent';

interface ValueRowProps extends RowProps {
  value?: string;
  /** Omit it for a read-only row. */
  onPress?(): void;
}

export function ValueRow({ onPress, ...contentProps }: ValueRowProps): ReactElement {
  const handlePress = useTapFeedback(onPress);
  const { title, description, value } = contentProps;
  const label = [title, description, value].filter(Boolean).join(', ');
  const content = <RowContent {...contentProps} />;

  return onPress ? (
    <TouchableRipple role="button" aria-label={label} onPress={handlePress}>
      {content}
    </TouchableRipple>
  ) : (
    <View accessible aria-label={label}>
      {content}
    </View>
  );
}
