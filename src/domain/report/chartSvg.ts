import { LIGHT_COLORS } from '../../theme/colors';
import { createChartStyles } from '../chart/chartStyles';
import { calculateChartLayout } from '../chart/layout';
import { listLegendEntries, SWATCH_SIZE } from '../chart/legend';
import { createChartShapes } from '../chart/shapes';
import type { Chart, ChartShape, ChartSize } from '../chart/types';
import { buildHtml, type Html } from './html';

/** The width is that of an A4 page inside its margins, in CSS pixels. */
const CHART_SIZE: ChartSize = { width: 698, height: 170 };
const CHART_STYLES = createChartStyles(LIGHT_COLORS);

function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, '-$&').toLowerCase();
}

function renderShape({ tag, attributes, text = '' }: ChartShape): Html {
  const attributeList = Object.entries(attributes).map(
    ([name, value]) => buildHtml` ${convertToKebabCase(name)}="${value}"`,
  );
  return buildHtml`<${tag}${attributeList}>${text}</${tag}>`;
}

function renderSvg(shapes: ChartShape[], { width, height }: ChartSize): Html {
  return buildHtml`<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    ${shapes.map(renderShape)}
  </svg>`;
}

/** Renders `chart` as inline SVG, with its legend. */
export function renderChart(chart: Chart): Html {
  const shapes = createChartShapes(chart, calculateChartLayout(chart, CHART_SIZE), CHART_STYLES);
  const legend = listLegendEntries(chart, CHART_STYLES).map(
    ({ label, swatch }) => buildHtml`<span>${renderSvg([swatch], SWATCH_SIZE)}${label}</span>`,
  );
  return buildHtml`<figure>${renderSvg(shapes, CHART_SIZE)}<figcaption>${legend}</figcaption></figure>`;
}
