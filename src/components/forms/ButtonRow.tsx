import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GAP } from '@/constants/theme';

const MIN_BUTTON_WIDTH = 112;

/** Gives its buttons equal widths, and stacks them when large text leaves no room for a row. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  cell: { flexGrow: 1, flexShrink: 1 },
});
