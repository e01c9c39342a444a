import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER } from '@/constants/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { ContentColumn } from './ContentColumn';

interface ScrollScreenProps {
  header: ReactNode;
  /** Stays below the scrolling content, or beside it in landscape. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View style={[styles.screen, { paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
      {header}
      <View style={styles.body}>
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.screen}>
          <ContentColumn
            innerSide={footer && isLandscape ? 'right' : undefined}
            style={styles.content}
          >
            {children}
          </ContentColumn>
        </ScrollView>
        {footer && isLandscape ? (
          <View style={[styles.sideFooter, { marginRight: insets.right }]}>{footer}</View>
        ) : null}
      </View>
      {footer && !isLandscape ? (
        <ContentColumn style={styles.footer}>{footer}</ContentColumn>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  content: { paddingVertical: GUTTER },
  footer: { paddingVertical: GAP },
  sideFooter: { width: 232, justifyContent: 'flex-end', gap: GAP, padding: GUTTER, paddingLeft: 0 },
});
