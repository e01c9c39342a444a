import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER } from '@/constants/theme';

import { ContentColumn } from './ContentColumn';

interface ScrollScreenProps {
  header: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View style={[styles.screen, { paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
      {header}
      <ScrollView keyboardShouldPersistTaps="handled">
        <ContentColumn style={styles.content}>{children}</ContentColumn>
      </ScrollView>
      {footer ? <ContentColumn style={styles.footer}>{footer}</ContentColumn> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingVertical: GUTTER },
  footer: { paddingVertical: GAP },
});
