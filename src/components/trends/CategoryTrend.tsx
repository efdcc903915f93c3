import type { ReactNode } from 'react';

import { explainTimeLoss } from '../../domain/race/analysis/insights';
import { canDrawTrend, RECENT_RACE_COUNT, type Trend } from '../../domain/race/analysis/trend';
import { formatResult } from '../../domain/race/labels';
import type { RaceDistanceM } from '../../domain/race/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProfile } from '../../hooks/useProfile';
import type { TrendSummary } from '../../stores/queries/trendSummary';
import { formatMetres } from '../../utils/distance';
import { formatRaceTime } from '../../utils/time';
import { InsightCard } from '../race/InsightCard';
import { EmptyState } from '../ui/EmptyState';
import { MetricTiles, type Metric } from '../ui/MetricTiles';
import { TrendChartCard } from './TrendChartCard';

type CategoryTrendProps = { distanceM: RaceDistanceM; summary: TrendSummary | null };

function listMetrics({ best, recentAverageMs, results }: Trend): Metric[] {
  return [
    {
      icon: 'trophy-outline',
      accent: 'amber',
      value: formatResult(best.race),
      label: best.race.officialMs === null ? 'Best' : 'Best (official)',
    },
    {
      icon: 'stats-chart-outline',
      accent: 'blue',
      value: formatRaceTime(recentAverageMs),
      label: results.length < RECENT_RACE_COUNT ? 'Average' : `Last ${RECENT_RACE_COUNT} avg`,
    },
    {
      icon: 'flag-outline',
      accent: 'violet',
      value: String(results.length),
      label: results.length === 1 ? 'Race' : 'Races',
    },
  ];
}

function NoTrendState({ distanceM }: { distanceM: RaceDistanceM }): ReactNode {
  const navigation = useAppNavigation();
  const { updateProfile } = useProfile();

  function openRaceSetup(): void {
    updateProfile({ raceDistanceM: distanceM });
    navigation.navigate('RaceSetup');
  }

  return (
    <EmptyState
      icon="trending-up-outline"
      title="Race this distance twice to see a trend"
      message="Finished races in the same boat class are compared here."
      action={{ label: `Race ${formatMetres(distanceM)}`, onPress: openRaceSetup }}
    />
  );
}

export function CategoryTrend({ distanceM, summary }: CategoryTrendProps): ReactNode {
  if (!summary) return <NoTrendState distanceM={distanceM} />;
  const { trend, recentRaces } = summary;
  const timeLoss = explainTimeLoss(recentRaces);
  return (
    <>
      <MetricTiles metrics={listMetrics(trend)} />
      {canDrawTrend(trend) ? (
        <TrendChartCard trend={trend} />
      ) : (
        <NoTrendState distanceM={distanceM} />
      )}
      {timeLoss && <InsightCard icon="bulb-outline" insight={timeLoss} />}
    </>
  );
}
