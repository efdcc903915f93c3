export type ChartPoint = { x: number; y: number };

export type AxisTick = { value: number; label: string };

/** A linear axis. `max` is greater than `min`, and every tick lies between them. */
export type Axis = { min: number; max: number; ticks: AxisTick[] };

/** `points` are ordered by `x`. */
export type ChartSeries = { label: string; points: ChartPoint[] };

type ChartBand = { fromX: number; toX: number };

/** What a chart shows, in data units. The screen and the PDF draw the same value. */
export type Chart = {
  xAxis: Axis;
  yAxis: Axis;
  /** Drawn as a heavy line over a tinted area. Touching the chart selects one of its points. */
  series: ChartSeries;
  /** Drawn as a thin line behind `series`. */
  comparisonSeries?: ChartSeries;
  /** A dashed horizontal line. */
  referenceLine?: { label: string; y: number };
  /** Shaded ranges of the x axis, which replace the tinted area. */
  bands?: { label: string; ranges: ChartBand[] };
  /** Draws a marker on each point of `series`. */
  hasMarkers?: boolean;
  highlight?: { label: string; point: ChartPoint };
};

export type TitledChart = {
  /** Includes the unit of the y axis: "Speed by distance · km/h". */
  title: string;
  chart: Chart;
  /** Returns one line of text for a touched point of `chart.series`. */
  describePoint: (point: ChartPoint, pointIndex: number) => string;
};

export type ChartSize = { width: number; height: number };

/** An SVG element. Attribute names are in camel case, as in react-native-svg. */
export type ChartShape = {
  tag: 'path' | 'circle' | 'text';
  attributes: Record<string, string | number>;
  text?: string;
};
