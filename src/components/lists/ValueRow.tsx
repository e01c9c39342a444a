import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TouchTarget } from '@/components/forms/TouchTarget';

import { RowContent, type RowProps } from './RowContent';

interface ValueRowProps extends RowProps {
  value?: string;
  /** Omit it for a read-only row. */
  onPress?(): void;
}

export function ValueRow({ onPress, ...contentProps }: ValueRowProps): ReactElement {
  const { title, description, value } = contentProps;
  const label = [title, description, value].filter(Boolean).join(', ');
  const content = <RowContent {...contentProps} />;

  return onPress ? (
    <TouchTarget aria-label={label} onPress={onPress}>
      {content}
    </TouchTarget>
  ) : (
    <View accessible aria-label={label}>
      {content}
    </View>
  );
}
