import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GAP } from '@/constants/theme';

interface ButtonRowProps extends PropsWithChildren {
  /** At a font scale of 1. The default suits a label of two words. */
  minButtonWidth?: number;
}

/** Gives its buttons equal widths, and stacks them when large text leaves no room for a row. */
export function ButtonRow({ minButtonWidth = 112, children }: ButtonRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minButtonWidth * fontScale }];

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
