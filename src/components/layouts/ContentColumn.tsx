import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER, MAX_CONTENT_WIDTH } from '@/constants/theme';

/** A centred column with gutters, clear of the side insets and no wider than is easy to read. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactElement {
  const { left, right } = useSafeAreaInsets();

  return (
    <View style={{ paddingLeft: left, paddingRight: right }}>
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
