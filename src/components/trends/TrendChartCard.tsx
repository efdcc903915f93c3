import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeTrendChange, type Trend } from '../../domain/race/analysis/trend';
import { createTrendChart } from '../../domain/race/analysis/trendChart';
import { formatResult } from '../../domain/race/labels';
import { useTodayEpochMs } from '../../hooks/useTodayEpochMs';
import { formatDate } from '../../utils/date';
import { ChartLegend } from '../charts/ChartLegend';
import { LineChart } from '../charts/LineChart';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { SelectedRaceRow } from './SelectedRaceRow';

/** Finishing times by date. The latest race is selected until another point is touched. */
export function TrendChartCard({ trend }: { trend: Trend }): ReactNode {
  const { results, latest, changeMs } = trend;
  const change = describeTrendChange(trend, useTodayEpochMs());
  const chart = useMemo(() => createTrendChart(trend), [trend]);
  const [selectedRaceId, setSelectedRaceId] = useState<string>();
  const selectedResult = results.find(({ race }) => race.id === selectedRaceId) ?? latest;
  const selectedRace = selectedResult.race;
  return (
    <Card style={styles.card}>
      <Row gap={6} justify="space-between" isWrapping>
        <AppText role="heading" variant="label" tone="secondary">
          Finishing time
        </AppText>
        <Badge accent={changeMs < 0 ? 'green' : 'slate'} label={change} />
      </Row>
      <SelectedRaceRow race={selectedRace} />
      <LineChart
        chart={chart}
        accessibilityLabel={`Chart: Finishing times of ${results.length} races`}
        selectedIndex={results.indexOf(selectedResult)}
        selectionText={`${formatResult(selectedRace)} on ${formatDate(selectedRace.startedAt)}`}
        onSelect={(pointIndex) => setSelectedRaceId(results[pointIndex]?.race.id)}
      />
      <ChartLegend chart={chart} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
