import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ScrollScreen } from '@/components/layouts/ScrollScreen';
import { AppHeader } from '@/components/navigation/AppHeader';
import { GUTTER } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface AssistLayoutProps {
  /** Shows a spinner in the app bar, where it moves no content. */
  isRefreshing?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function AssistLayout({ isRefreshing, footer, children }: AssistLayoutProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <ScrollScreen
      header={
        <AppHeader title="Set manually" hasBackAction>
          {isRefreshing && (
            <ActivityIndicator
              aria-label="Refreshing the exact time"
              size={20}
              color={colors.onBrand}
              style={styles.spinner}
            />
          )}
        </AppHeader>
      }
      footer={footer}
    >
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  spinner: { marginHorizontal: GUTTER },
});
