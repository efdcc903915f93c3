import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TitledChart } from '../../domain/chart/types';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChartLegend } from './ChartLegend';
import { LineChart } from './LineChart';

/** A chart with its title, its legend and the value of the touched point. */
export function ChartCard({ title, chart, describePoint }: TitledChart): ReactNode {
  const { maxLineScale } = useCompactLayout();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function describeSelection(): string | undefined {
    if (selectedIndex === null) return undefined;
    const point = chart.series.points[selectedIndex];
    return point && describePoint(point, selectedIndex);
  }

  const selectionText = describeSelection();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label" tone="secondary">
        {title}
      </AppText>
      <AppText
        variant={selectionText ? 'control' : 'caption'}
        tone={selectionText ? 'default' : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxLineScale}
      >
        {selectionText ?? 'Touch the chart to read a value'}
      </AppText>
      <LineChart
        chart={chart}
        accessibilityLabel={`Chart: ${title}`}
        selectedIndex={selectedIndex}
        selectionText={selectionText}
        onSelect={setSelectedIndex}
      />
      <ChartLegend chart={chart} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 } });
