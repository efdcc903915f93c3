import { max, minIndex } from 'd3-array';

import { clampValue, interpolateLinear, roundToDecimals } from '../../utils/math';
import type { Axis, Chart, ChartPoint, ChartSize } from './types';

export const LABEL_FONT_SIZE = 11;
export const LABEL_GAP = 10;

const LABEL_CHARACTER_WIDTH = 7;
/** `right` holds half of the last x label, and `bottom` the row of x labels. */
const PLOT_MARGIN = { top: 10, right: 21, bottom: 24 };

/** The edges of the plot area in pixels, and the conversions from data units to pixels. */
export type ChartLayout = {
  left: number;
  top: number;
  right: number;
  bottom: number;
  scaleX: (x: number) => number;
  scaleY: (y: number) => number;
};

function scaleValue(value: number, axis: Axis, fromPx: number, toPx: number): number {
  const fraction = clampValue((value - axis.min) / (axis.max - axis.min), 0, 1);
  return roundToDecimals(interpolateLinear(fromPx, toPx, fraction), 1);
}

export function calculateChartLayout({ xAxis, yAxis }: Chart, size: ChartSize): ChartLayout {
  const labelLength = max(yAxis.ticks, (tick) => tick.label.length) ?? 0;
  const left = labelLength * LABEL_CHARACTER_WIDTH + LABEL_GAP;
  const right = size.width - PLOT_MARGIN.right;
  const { top } = PLOT_MARGIN;
  const bottom = size.height - PLOT_MARGIN.bottom;
  return {
    left,
    top,
    right,
    bottom,
    scaleX: (x) => scaleValue(x, xAxis, left, right),
    scaleY: (y) => scaleValue(y, yAxis, bottom, top),
  };
}

/**
 * Returns the index of the point of `chart.series` nearest to `positionPx`. Markers can share an
 * x position, so their vertical distance counts too.
 */
export function findNearestPointIndex(
  chart: Chart,
  { scaleX, scaleY }: ChartLayout,
  positionPx: ChartPoint,
): number {
  return minIndex(chart.series.points, ({ x, y }) =>
    Math.hypot(scaleX(x) - positionPx.x, chart.hasMarkers ? scaleY(y) - positionPx.y : 0),
  );
}
