import type { Colors } from '../../theme/colors';
import { LABEL_FONT_SIZE } from './layout';
import type { ChartShape } from './types';

type ChartElement =
  | 'grid'
  | 'label'
  | 'band'
  | 'area'
  | 'series'
  | 'comparison'
  | 'reference'
  | 'marker'
  | 'highlight'
  | 'cursor'
  | 'selection';

export type ChartStyles = Record<ChartElement, ChartShape['attributes']>;

const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

export function createChartStyles(colors: Colors): ChartStyles {
  const { blue, amber } = colors.accents;
  return {
    grid: { stroke: colors.border, strokeWidth: 1 },
    label: { fill: colors.textSecondary, fontSize: LABEL_FONT_SIZE },
    band: { fill: blue.fill, fillOpacity: 0.16 },
    area: { fill: blue.fill, fillOpacity: 0.08 },
    series: { ...ROUND_STROKE, stroke: blue.fill, strokeWidth: 3 },
    comparison: { ...ROUND_STROKE, stroke: colors.textSecondary, strokeWidth: 1.5 },
    reference: { stroke: amber.text, strokeWidth: 1.5, strokeDasharray: '4 4' },
    marker: { r: 4, fill: colors.card, stroke: blue.fill, strokeWidth: 2 },
    highlight: { r: 6, fill: amber.fill, stroke: colors.card, strokeWidth: 1.5 },
    cursor: { stroke: colors.textSecondary, strokeWidth: 1, strokeDasharray: '2 3' },
    selection: { r: 8, fill: blue.fill, fillOpacity: 0.2, stroke: blue.fill, strokeWidth: 2 },
  };
}
