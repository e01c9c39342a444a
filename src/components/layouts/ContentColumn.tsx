import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER, MAX_CONTENT_WIDTH } from '@/constants/theme';

interface ContentColumnProps extends ViewProps {
  /** The side on which another pane, and not the column, meets the inset. */
  innerSide?: 'left' | 'right';
}

/** A centred column with gutters, clear of the side insets and no wider than is easy to read. */
export function ContentColumn({
  innerSide,
  style,
  ...viewProps
}: ContentColumnProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const paddingLeft = innerSide === 'left' ? 0 : left;
  const paddingRight = innerSide === 'right' ? 0 : right;

  return (
    <View style={{ paddingLeft, paddingRight }}>
      <View {...viewProps} style={[styles.column, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    gap: GAP,
  },
});
