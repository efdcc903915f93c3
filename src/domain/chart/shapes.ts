import type { ChartStyles } from './chartStyles';
import { downsamplePoints } from './downsample';
import { LABEL_FONT_SIZE, LABEL_GAP, type ChartLayout } from './layout';
import type { Chart, ChartPoint, ChartShape } from './types';

/** A series with more points has no markers and a thinner line, because they would overlap. */
const MAX_SPARSE_POINT_COUNT = 40;
const DENSE_STROKE_WIDTH = 2;

type Style = ChartShape['attributes'];

export function createPath(pathData: string, style: Style): ChartShape {
  return { tag: 'path', attributes: { d: pathData, ...style } };
}

function createCircle({ x, y }: ChartPoint, layout: ChartLayout, style: Style): ChartShape {
  return { tag: 'circle', attributes: { cx: layout.scaleX(x), cy: layout.scaleY(y), ...style } };
}

function createHorizontalLine(y: number, layout: ChartLayout, style: Style): ChartShape {
  return createPath(`M${layout.left},${layout.scaleY(y)}H${layout.right}`, style);
}

function buildPathData(points: ChartPoint[], { scaleX, scaleY }: ChartLayout): string {
  return downsamplePoints(points)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${scaleX(x)},${scaleY(y)}`)
    .join('');
}

function createAxisShapes(chart: Chart, layout: ChartLayout, styles: ChartStyles): ChartShape[] {
  function createLabel(text: string, x: number, centerY: number, textAnchor: string): ChartShape {
    const y = Math.round(centerY + LABEL_FONT_SIZE / 3);
    return { tag: 'text', text, attributes: { x, y, textAnchor, ...styles.label } };
  }

  const xLabelCenterY = layout.bottom + LABEL_GAP + LABEL_FONT_SIZE / 2;
  return [
    ...chart.yAxis.ticks.flatMap(({ value, label }) => [
      createHorizontalLine(value, layout, styles.grid),
      createLabel(label, layout.left - LABEL_GAP, layout.scaleY(value), 'end'),
    ]),
    ...chart.xAxis.ticks.map(({ value, label }) =>
      createLabel(label, layout.scaleX(value), xLabelCenterY, 'middle'),
    ),
  ];
}

function createFillShapes(chart: Chart, layout: ChartLayout, styles: ChartStyles): ChartShape[] {
  const { top, bottom, scaleX } = layout;
  if (chart.bands) {
    return chart.bands.ranges.map(({ fromX, toX }) =>
      createPath(`M${scaleX(fromX)},${bottom}V${top}H${scaleX(toX)}V${bottom}Z`, styles.band),
    );
  }
  const { points } = chart.series;
  const [firstPoint] = points;
  if (!firstPoint) return [];
  const baselineData = `V${bottom}H${scaleX(firstPoint.x)}Z`;
  return [createPath(buildPathData(points, layout) + baselineData, styles.area)];
}

function createSeriesShapes(chart: Chart, layout: ChartLayout, styles: ChartStyles): ChartShape[] {
  const { points } = chart.series;
  const pathData = buildPathData(points, layout);
  if (points.length > MAX_SPARSE_POINT_COUNT) {
    return [createPath(pathData, { ...styles.series, strokeWidth: DENSE_STROKE_WIDTH })];
  }
  const markerPoints = chart.hasMarkers ? points : [];
  return [
    createPath(pathData, styles.series),
    ...markerPoints.map((point) => createCircle(point, layout, styles.marker)),
  ];
}

/** Returns the SVG elements of `chart` in drawing order. */
export function createChartShapes(
  chart: Chart,
  layout: ChartLayout,
  styles: ChartStyles,
): ChartShape[] {
  const { comparisonSeries, referenceLine, highlight } = chart;
  return [
    ...createAxisShapes(chart, layout, styles),
    ...createFillShapes(chart, layout, styles),
    ...(referenceLine ? [createHorizontalLine(referenceLine.y, layout, styles.reference)] : []),
    ...(comparisonSeries
      ? [createPath(buildPathData(comparisonSeries.points, layout), styles.comparison)]
      : []),
    ...createSeriesShapes(chart, layout, styles),
    ...(highlight ? [createCircle(highlight.point, layout, styles.highlight)] : []),
  ];
}

export function createSelectionShapes(
  point: ChartPoint,
  layout: ChartLayout,
  styles: ChartStyles,
): ChartShape[] {
  return [
    createPath(`M${layout.scaleX(point.x)},${layout.top}V${layout.bottom}`, styles.cursor),
    createCircle(point, layout, styles.selection),
  ];
}
