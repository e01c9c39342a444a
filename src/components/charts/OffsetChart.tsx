import { least } from 'd3-array';
import { type ReactElement, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SecondaryText } from '@/components/layouts/SecondaryText';
import { getEventStatus } from '@/constants/syncResults';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { MeasuredEvent } from '@/services/statistics/offsetSeries';
import { formatOffset } from '@/utils/formatDuration';

import {
  CHART_HEIGHT,
  type ChartLabel,
  computeChartLayout,
  MAX_LABEL_FONT_SCALE,
} from './chartLayout';
import { OffsetPlot } from './OffsetPlot';
import { PointTooltip } from './PointTooltip';

/** A drag inspects if it first moves this far sideways, and scrolls if it first moves vertically. */
const DRAG_SLOP: [number, number] = [-8, 8];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function renderLabel({ text, frame }: ChartLabel, textAlign: 'right' | 'center'): ReactElement {
  return (
    <SecondaryText
      key={`${frame.left},${frame.top},${text}`}
      variant="labelSmall"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.label, frame, { textAlign }]}
    >
      {text}
    </SecondaryText>
  );
}

/** `series` is in time order, and has at least one event. */
export function OffsetChart({ series }: { series: MeasuredEvent[] }): ReactElement {
  const timeFormat = useTimeFormat();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState<number | null>(null);
  const [inspectedId, setInspectedId] = useState<number>();
  const layout = useMemo(
    () => computeChartLayout(series, width ?? windowWidth, fontScale, timeFormat),
    [fontScale, series, timeFormat, width, windowWidth],
  );
  const inspectedIndex = series.findIndex((event) => event.id === inspectedId);
  const inspectedPoint = layout.points[inspectedIndex];

  function getNearestId(x: number): number | undefined {
    return least(layout.points, (point) => Math.abs(point.x - x))?.event.id;
  }

  /** Height counts too, so that a tap reaches a narrow peak. A second tap ends the inspection. */
  function togglePoint(x: number, y: number): void {
    const nearestPoint = least(layout.points, (point) =>
      Math.hypot(point.x - x, (point.y - y) / 4),
    );
    setInspectedId(nearestPoint === inspectedPoint ? undefined : nearestPoint?.event.id);
  }

  function inspectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextEvent = inspectedPoint ? series[inspectedIndex + step] : series.at(-1);
    setInspectedId(nextEvent?.id ?? inspectedId);
  }

  function describeEvent(event: MeasuredEvent): { title: string; subtitle: string } {
    return {
      title: `${formatOffset(event.offsetMs, 3)} · ${getEventStatus(event).label}`,
      subtitle: `${timeFormat.formatInZone(event.at, 'd MMM yyyy')}, ${timeFormat.formatTime(event.at)}`,
    };
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(DRAG_SLOP)
      .failOffsetY(DRAG_SLOP)
      .onUpdate(({ x }) => setInspectedId(getNearestId(x))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_SLOP[1])
      .onStart(({ x, y }) => togglePoint(x, y)),
  );
  const description = inspectedPoint && describeEvent(inspectedPoint.event);
  const offsetsMs = series.map((event) => event.offsetMs);
  const rangeText = `${formatOffset(Math.min(...offsetsMs))} to ${formatOffset(Math.max(...offsetsMs))}`;

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label="Offset chart"
          aria-valuetext={description ? `${description.title}, ${description.subtitle}` : rangeText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={inspectAdjacentPoint}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={[styles.chart, width === null && styles.unmeasured]}
        >
          <OffsetPlot layout={layout} inspectedPoint={inspectedPoint} />
          {layout.offsetLabels.map((label) => renderLabel(label, 'right'))}
          {layout.timeLabels.map((label) => renderLabel(label, 'center'))}
          {description && (
            <PointTooltip plot={layout.plot} point={inspectedPoint} {...description} />
          )}
        </View>
      </GestureDetector>
      {layout.isLogarithmic && (
        <SecondaryText variant="bodySmall" style={styles.scaleNote}>
          The scale is compressed to fit large offsets.
        </SecondaryText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  unmeasured: { opacity: 0 },
  label: { position: 'absolute' },
  scaleNote: { marginTop: 8, textAlign: 'center' },
});
