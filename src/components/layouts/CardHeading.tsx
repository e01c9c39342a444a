import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from './SectionLabel';

interface CardHeadingProps {
  label: string;
  /** A status chip. */
  children?: ReactNode;
}

export function CardHeading({ label, children }: CardHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as a chip, so that the card keeps its height without one.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    minHeight: 26,
  },
});
