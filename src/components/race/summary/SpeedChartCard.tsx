import type { ReactNode } from 'react';

import { createSpeedChart } from '../../../domain/race/analysis/speedChart';
import type { RaceRecord } from '../../../domain/race/types';
import { useProfile } from '../../../hooks/useProfile';
import { ChartCard } from '../../charts/ChartCard';

type SpeedChartCardProps = { race: RaceRecord; comparisonRace: RaceRecord | null };

export function SpeedChartCard({ race, comparisonRace }: SpeedChartCardProps): ReactNode {
  const { units } = useProfile();
  const speedChart = createSpeedChart(race, comparisonRace, units);
  return speedChart && <ChartCard {...speedChart} />;
}
