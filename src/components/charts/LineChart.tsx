import { useMemo, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { createChartStyles } from '../../domain/chart/chartStyles';
import { calculateChartLayout, findNearestPointIndex } from '../../domain/chart/layout';
import { createChartShapes, createSelectionShapes } from '../../domain/chart/shapes';
import type { Chart, ChartPoint } from '../../domain/chart/types';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { clampValue } from '../../utils/math';
import { ChartShapes } from './ChartShapes';

const CHART_HEIGHT_PX = 184;
const INITIAL_WIDTH_PX = 246;
/** A drag scrubs the chart if it first passes this distance horizontally, and scrolls otherwise. */
const DRAG_THRESHOLD_PX = 8;
/** A screen reader crosses the chart in at most this many steps. */
const MAX_ACCESSIBILITY_STEP_COUNT = 50;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type LineChartProps = {
  chart: Chart;
  accessibilityLabel: string;
  /** Index in `chart.series.points`. */
  selectedIndex: number | null;
  /** Describes the selected point to screen readers. */
  selectionText: string | undefined;
  onSelect: (pointIndex: number) => void;
};

export function LineChart({
  chart,
  accessibilityLabel,
  selectedIndex,
  selectionText,
  onSelect,
}: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutSize({ width: INITIAL_WIDTH_PX, height: CHART_HEIGHT_PX });
  const chartStyles = useMemo(() => createChartStyles(colors), [colors]);
  const layout = useMemo(
    () => calculateChartLayout(chart, { width, height: CHART_HEIGHT_PX }),
    [chart, width],
  );
  // Memoized so that scrubbing renders only the selection.
  const plot = useMemo(
    () => <ChartShapes shapes={createChartShapes(chart, layout, chartStyles)} />,
    [chart, layout, chartStyles],
  );
  const { points } = chart.series;
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];

  function selectNearestPoint(positionPx: ChartPoint): void {
    onSelect(findNearestPointIndex(chart, layout, positionPx));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stride = Math.ceil(points.length / MAX_ACCESSIBILITY_STEP_COUNT);
    const offset = nativeEvent.actionName === 'increment' ? stride : -stride;
    onSelect(selectedIndex === null ? 0 : clampValue(selectedIndex + offset, 0, points.length - 1));
  }

  const panGesture = Gesture.Pan()
    .withTestId('chart-pan')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
    .failOffsetY([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
    .onUpdate(selectNearestPoint);
  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD_PX)
    .onStart(selectNearestPoint);

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={selectionText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
      >
        <Svg width={width} height={CHART_HEIGHT_PX}>
          {plot}
          {selectedPoint && (
            <ChartShapes shapes={createSelectionShapes(selectedPoint, layout, chartStyles)} />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}
