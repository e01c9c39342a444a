import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/layouts/ContentColumn';
import { FadeInView } from '@/components/layouts/FadeInView';
import { Hero } from '@/components/layouts/Hero';
import { GUTTER } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { ClockFace } from './ClockFace';

const MIN_DIAL_SIZE = 240;

/** The app bar, the tab bar and a margin around the dial. */
const LANDSCAPE_RESERVED_HEIGHT = 160;
const LINEAR_FACE_ASPECT_RATIO = 1.8;

/** Puts the dial above `children` in portrait, and beside them in landscape. */
export function ClockLayout({ children }: PropsWithChildren): ReactElement {
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();

  if (isLandscape) {
    const availableHeight = height - insets.top - insets.bottom - LANDSCAPE_RESERVED_HEIGHT;
    const paneWidth = width * 0.42;
    const availableWidth = paneWidth - insets.left - 3 * GUTTER;
    return (
      <View style={styles.landscape}>
        <View
          style={[
            styles.dialPane,
            { width: paneWidth, backgroundColor: colors.brand, paddingLeft: insets.left },
          ]}
        >
          {availableHeight >= MIN_DIAL_SIZE ? (
            <ClockFace shape="round" width={Math.min(availableWidth, availableHeight)} />
          ) : (
            <ClockFace
              shape="linear"
              width={Math.min(availableWidth, availableHeight * LINEAR_FACE_ASPECT_RATIO)}
            />
          )}
        </View>
        <ScrollView style={styles.cardPane}>
          <ContentColumn innerSide="left" style={styles.landscapeCards}>
            {children}
          </ContentColumn>
        </ScrollView>
      </View>
    );
  }

  const dialSize = Math.min(width - 2 * GUTTER, Math.max(MIN_DIAL_SIZE, height * 0.36));
  return (
    <ScrollView>
      <Hero>
        <ClockFace shape="round" width={Math.round(dialSize)} />
      </Hero>
      <FadeInView>
        <ContentColumn style={styles.portraitCards}>{children}</ContentColumn>
      </FadeInView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  portraitCards: { paddingBottom: GUTTER },
  landscape: { flex: 1, flexDirection: 'row' },
  dialPane: {
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomRightRadius: 40,
  },
  cardPane: { flex: 1 },
  landscapeCards: { paddingVertical: GUTTER },
});
