import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { GUTTER } from '@/constants/theme';

export function RowDivider(): ReactElement {
  return <Divider bold style={styles.divider} />;
}

/** Draws a divider between rows. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <RowDivider />}
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: GUTTER },
});
