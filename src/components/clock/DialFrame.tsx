import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SecondsDial, type SecondsDialProps } from './SecondsDial';

interface DialFrameProps extends SecondsDialProps {
  children: ReactNode;
}

/** Centres `children` in the seconds dial. */
export function DialFrame({ children, ...dialProps }: DialFrameProps): ReactElement {
  return (
    <View>
      <SecondsDial {...dialProps} />
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
