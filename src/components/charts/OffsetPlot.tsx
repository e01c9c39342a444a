import { Canvas, Circle, Group, Line, LinearGradient, Path, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

import type { ChartLayout, ChartPoint } from './chartLayout';

/** Up to this count each point has a dot. */
const MAX_DOT_COUNT = 12;
/** Above this count the line is thinner, so that its peaks stay apart. */
const MAX_THICK_LINE_POINT_COUNT = 60;

interface OffsetPlotProps {
  layout: ChartLayout;
  inspectedPoint: ChartPoint | undefined;
}

export function OffsetPlot({ layout, inspectedPoint }: OffsetPlotProps): ReactElement {
  const { colors } = useAppTheme();
  const { plot, points, zeroY, gridYs } = layout;
  const markedPoint = inspectedPoint ?? points.at(-1);
  const linePath = `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`;
  const areaPath = `${linePath}V${zeroY}H${points[0]?.x}Z`;
  const gradientHeight = Math.max(zeroY - plot.top, plot.bottom - zeroY);

  function renderGridLine(y: number, color: string): ReactElement {
    return (
      <Line key={y} p1={vec(plot.left, y)} p2={vec(plot.right, y)} color={color} strokeWidth={1} />
    );
  }

  return (
    <Canvas style={styles.canvas}>
      <Group>{gridYs.map((y) => renderGridLine(y, colors.outlineVariant))}</Group>
      <Path path={areaPath}>
        <LinearGradient
          mode="mirror"
          start={vec(0, zeroY)}
          end={vec(0, zeroY - gradientHeight)}
          colors={[`${colors.chartLine}05`, `${colors.chartLine}59`]}
        />
      </Path>
      {renderGridLine(zeroY, colors.outline)}
      <Path
        path={linePath}
        color={colors.chartLine}
        style="stroke"
        strokeWidth={points.length > MAX_THICK_LINE_POINT_COUNT ? 1.25 : 2.25}
        strokeJoin="round"
        strokeCap="round"
      />
      {points.length <= MAX_DOT_COUNT &&
        points.map(({ x, y, event }) => (
          <Circle key={event.id} cx={x} cy={y} r={3} color={colors.chartLine} />
        ))}
      {inspectedPoint && (
        <Line
          p1={vec(inspectedPoint.x, plot.top)}
          p2={vec(inspectedPoint.x, plot.bottom)}
          color={colors.onSurfaceVariant}
          strokeWidth={1}
        />
      )}
      {markedPoint && (
        <Group>
          <Circle cx={markedPoint.x} cy={markedPoint.y} r={6.5} color={colors.surface} />
          <Circle cx={markedPoint.x} cy={markedPoint.y} r={4.5} color={colors.chartLine} />
        </Group>
      )}
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
