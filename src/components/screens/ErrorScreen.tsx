import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';

import { ActionButton } from '@/components/forms/ActionButton';
import { EmptyState } from '@/components/layouts/EmptyState';
import { MAX_HEADLINE_FONT_SCALE } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface ErrorScreenProps {
  title: string;
  body: string;
  onRetry(): void;
}

/** Replaces the whole app, so it uses no navigation context. */
export function ErrorScreen({ title, body, onRetry }: ErrorScreenProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Appbar.Header mode="small" style={{ backgroundColor: colors.brand }}>
        <Appbar.Content
          title="Sixpip"
          color={colors.onBrand}
          titleMaxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        />
      </Appbar.Header>
      <EmptyState icon="clock-alert-outline" tone="error" title={title} body={body}>
        <ActionButton icon="refresh" label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
