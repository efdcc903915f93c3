import { range } from 'd3-array';

import { createChartStyles } from '../../../src/domain/chart/chartStyles';
import { downsamplePoints } from '../../../src/domain/chart/downsample';
import { calculateChartLayout, findNearestPointIndex } from '../../../src/domain/chart/layout';
import { createChartShapes } from '../../../src/domain/chart/shapes';
import type { Chart, ChartPoint } from '../../../src/domain/chart/types';
import { LIGHT_COLORS } from '../../../src/theme/colors';

const AXIS = { min: 0, max: 10, ticks: [] };

function createChart(...points: ChartPoint[]): Chart {
  return { xAxis: AXIS, yAxis: AXIS, series: { label: 'Speed', points } };
}

/** The plot area extends from 10 to 110 px on both axes. */
const LAYOUT = calculateChartLayout(createChart(), { width: 131, height: 134 });

function listShapes(chart: Chart) {
  return createChartShapes(chart, LAYOUT, createChartStyles(LIGHT_COLORS));
}

function listPathData(chart: Chart) {
  return listShapes(chart).map((shape) => shape.attributes.d);
}

it('draws a larger y value higher', () => {
  expect(listPathData(createChart({ x: 0, y: 0 }, { x: 5, y: 10 }))).toContain('M10,110L60,10');
});

it('draws the reference line across the plot area', () => {
  const chart = { ...createChart(), referenceLine: { label: 'Target', y: 5 } };

  expect(listPathData(chart)).toContain('M10,60H110');
});

it('draws a band over the height of the plot area', () => {
  const chart = { ...createChart(), bands: { label: 'Work', ranges: [{ fromX: 2, toX: 4 }] } };

  expect(listPathData(chart)).toContain('M30,110V10H50V110Z');
});

it('draws at most 240 points and no markers for a long series', () => {
  const points = range(10_000).map((index) => ({ x: index / 1000, y: index % 7 }));

  const shapes = listShapes({ ...createChart(...points), hasMarkers: true });

  expect(shapes.map((shape) => shape.tag)).toEqual(['path', 'path']);
  expect(String(shapes[1]!.attributes.d).split('L').length).toBeLessThanOrEqual(240);
});

it('keeps the end points and an isolated peak when downsampling', () => {
  const points = range(10_000).map((x) => ({ x, y: x === 4321 ? 9 : 1 }));

  const xValues = downsamplePoints(points).map((point) => point.x);

  expect(xValues).toEqual(expect.arrayContaining([0, 4321, 9999]));
});

it('selects the point of a line by horizontal distance', () => {
  const chart = createChart({ x: 4, y: 0 }, { x: 6, y: 10 });

  expect(findNearestPointIndex(chart, LAYOUT, { x: 55, y: 10 })).toBe(0);
});

it('selects between markers at one x position by vertical distance', () => {
  const chart = { ...createChart({ x: 5, y: 0 }, { x: 5, y: 10 }), hasMarkers: true };

  expect(findNearestPointIndex(chart, LAYOUT, { x: 55, y: 10 })).toBe(1);
});
