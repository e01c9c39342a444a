import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';

import { type ChartLayout, type ChartPoint, MAX_LABEL_FONT_SCALE } from './chartLayout';

interface PointTooltipProps {
  plot: ChartLayout['plot'];
  point: ChartPoint;
  title: string;
  subtitle: string;
}

/** Follows `point` sideways without leaving the plot, in the half that the point is not in. */
export function PointTooltip({ plot, point, title, subtitle }: PointTooltipProps): ReactElement {
  const { colors } = useAppTheme();
  const isPointHigh = point.y < (plot.top + plot.bottom) / 2;
  const textStyle = { color: colors.inverseOnSurface };

  return (
    <View
      style={[
        styles.track,
        { left: plot.left, width: plot.right - plot.left, height: plot.bottom - 4 },
        isPointHigh ? styles.bottomAligned : styles.topAligned,
      ]}
    >
      <View style={{ flexGrow: point.x - plot.left }} />
      <View style={[styles.tooltip, { backgroundColor: colors.inverseSurface }]}>
        <Text variant="titleSmall" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={textStyle}>
          {title}
        </Text>
        <Text variant="labelSmall" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={textStyle}>
          {subtitle}
        </Text>
      </View>
      <View style={{ flexGrow: plot.right - point.x }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, flexDirection: 'row', pointerEvents: 'none' },
  topAligned: { alignItems: 'flex-start' },
  bottomAligned: { alignItems: 'flex-end' },
  tooltip: { flexShrink: 1, borderRadius: 8, paddingHorizontal: 10, paddingVertical: 4 },
});
