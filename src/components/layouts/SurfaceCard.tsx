import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER, RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface SurfaceCardProps extends ViewProps {
  /** Removes the padding, for rows and ripples that reach the edges. */
  isFlush?: boolean;
  /** For a card that overlaps the hero. */
  isRaised?: boolean;
}

export function SurfaceCard({
  isFlush,
  isRaised,
  style,
  ...viewProps
}: SurfaceCardProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface },
        isFlush && styles.flush,
        isRaised && styles.raised,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, padding: GUTTER, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  flush: { padding: 0, overflow: 'hidden' },
  raised: { borderRadius: 20, boxShadow: '0 4px 12px rgba(0, 0, 0, 0.14)' },
});
