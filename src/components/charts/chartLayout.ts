import type { TimeFormat } from '@/hooks/useTimeFormat';
import { createOffsetAxis } from '@/services/statistics/offsetAxis';
import type { MeasuredEvent } from '@/services/statistics/offsetSeries';
import { createTimeAxis } from '@/services/statistics/timeAxis';

export const CHART_HEIGHT = 148;
/** Larger labels would cover the plot. The event list gives the values at any font scale. */
export const MAX_LABEL_FONT_SCALE = 1.3;

/** Keeps the marker of a point on the edge inside the canvas. */
const MARKER_MARGIN = 10;
const LABEL_GAP = 8;
// Sizes of the `labelSmall` font at a font scale of 1.
const LABEL_HEIGHT = 16;
const CHARACTER_WIDTH = 6.8;
const TIME_LABEL_WIDTH = 56;

export interface ChartPoint {
  x: number;
  y: number;
  event: MeasuredEvent;
}

export interface ChartLabel {
  text: string;
  frame: { left: number; top: number; width: number };
}

/** Lengths are in dp, from the chart's top left corner. */
export interface ChartLayout {
  plot: { left: number; right: number; top: number; bottom: number };
  points: ChartPoint[];
  zeroY: number;
  gridYs: number[];
  offsetLabels: ChartLabel[];
  timeLabels: ChartLabel[];
  isLogarithmic: boolean;
}

export function computeChartLayout(
  series: MeasuredEvent[],
  width: number,
  fontScale: number,
  { zone, clock24 }: Pick<TimeFormat, 'zone' | 'clock24'>,
): ChartLayout {
  const labelScale = Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const labelHeight = LABEL_HEIGHT * labelScale;
  const timeLabelWidth = TIME_LABEL_WIDTH * labelScale;

  const offsetAxis = createOffsetAxis(series.map((event) => event.offsetMs));
  const characterCount = Math.max(...offsetAxis.ticks.map((tick) => tick.label.length));
  const offsetLabelWidth = characterCount * CHARACTER_WIDTH * labelScale;
  const plot = {
    left: offsetLabelWidth + LABEL_GAP,
    right: width - MARKER_MARGIN,
    top: MARKER_MARGIN,
    bottom: CHART_HEIGHT - labelHeight - LABEL_GAP,
  };
  const timeAxis = createTimeAxis({
    startEpochMs: series[0]?.at ?? 0,
    endEpochMs: series.at(-1)?.at ?? 0,
    maxTickCount: Math.max(2, Math.floor((plot.right - plot.left) / (timeLabelWidth + LABEL_GAP))),
    zone,
    clock24,
  });

  const getX = (position: number): number => plot.left + position * (plot.right - plot.left);
  const getY = (position: number): number => plot.bottom - position * (plot.bottom - plot.top);

  return {
    plot,
    isLogarithmic: offsetAxis.isLogarithmic,
    zeroY: getY(offsetAxis.getPosition(0)),
    gridYs: offsetAxis.ticks.map((tick) => getY(tick.position)),
    points: series.map((event) => ({
      x: getX(timeAxis.getPosition(event.at)),
      y: getY(offsetAxis.getPosition(event.offsetMs)),
      event,
    })),
    offsetLabels: offsetAxis.ticks.map(({ label, position }) => ({
      text: label,
      frame: { left: 0, top: getY(position) - labelHeight / 2, width: offsetLabelWidth },
    })),
    timeLabels: timeAxis.ticks.map(({ label, position }) => ({
      text: label,
      frame: {
        left: Math.min(getX(position) - timeLabelWidth / 2, width + LABEL_GAP - timeLabelWidth),
        top: plot.bottom + LABEL_GAP,
        width: timeLabelWidth,
      },
    })),
  };
}
