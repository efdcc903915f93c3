import { useMemo, type ReactNode } from 'react';

import type { SessionSummary } from '../../../domain/workout/results/sessionSummary';
import { createSessionChart } from '../../../domain/workout/results/speedChart';
import { useProfile } from '../../../hooks/useProfile';
import { ChartCard } from '../../charts/ChartCard';

export function SessionSpeedChart({ summary }: { summary: SessionSummary }): ReactNode {
  const { units } = useProfile();
  const speedChart = useMemo(
    () => createSessionChart(summary.session, summary.speedPoints, units),
    [summary, units],
  );
  return speedChart && <ChartCard {...speedChart} />;
}
