import type { ChartStyles } from './chartStyles';
import { createPath } from './shapes';
import type { Chart, ChartShape, ChartSize } from './types';

export const SWATCH_SIZE: ChartSize = { width: 16, height: 14 };

const LINE_PATH_DATA = 'M2,7H14';
const SQUARE_PATH_DATA = 'M2,1H14V13H2Z';

/** `swatch` is drawn in an SVG of `SWATCH_SIZE`. */
type LegendEntry = { label: string; swatch: ChartShape };

export function listLegendEntries(chart: Chart, styles: ChartStyles): LegendEntry[] {
  const { series, comparisonSeries, referenceLine, bands, highlight } = chart;
  const entries = [{ label: series.label, swatch: createPath(LINE_PATH_DATA, styles.series) }];
  if (comparisonSeries) {
    const swatch = createPath(LINE_PATH_DATA, styles.comparison);
    entries.push({ label: comparisonSeries.label, swatch });
  }
  if (referenceLine) {
    const swatch = createPath(LINE_PATH_DATA, styles.reference);
    entries.push({ label: referenceLine.label, swatch });
  }
  if (bands && bands.ranges.length > 0) {
    entries.push({ label: bands.label, swatch: createPath(SQUARE_PATH_DATA, styles.band) });
  }
  if (highlight) {
    const attributes = { cx: 8, cy: 7, ...styles.highlight };
    entries.push({ label: highlight.label, swatch: { tag: 'circle', attributes } });
  }
  return entries;
}
