import type { ReactNode } from 'react';

import { selectSpeedMps } from '../../../domain/recording/signal';
import {
  selectLastEffort,
  selectTargetComparison,
  type TargetComparison,
} from '../../../domain/workout/live/selectors';
import { formatEffortResult } from '../../../domain/workout/results/labels';
import { useProfile } from '../../../hooks/useProfile';
import { useWorkoutState } from '../../../hooks/useWorkoutState';
import { formatSpeed, SPEED_UNIT_SYMBOLS } from '../../../utils/speed';
import { MISSING_VALUE } from '../../../utils/text';
import { LiveMetric } from '../../live/LiveMetric';
import type { TextTone } from '../../ui/AppText';
import { Row } from '../../ui/Row';

const COMPARISON_STYLES: Record<TargetComparison, { label: string; tone: TextTone }> = {
  above: { label: 'Above target', tone: 'blue' },
  onTarget: { label: 'On target', tone: 'green' },
  below: { label: 'Below target', tone: 'red' },
};

export function WorkoutMetrics(): ReactNode {
  return (
    <Row>
      <SpeedMetric />
      <LastEffortMetric />
    </Row>
  );
}

function SpeedMetric(): ReactNode {
  const { units } = useProfile();
  const value = useWorkoutState((workout) => formatSpeed(selectSpeedMps(workout), units));
  const comparison = useWorkoutState(selectTargetComparison);
  if (comparison) return <LiveMetric {...COMPARISON_STYLES[comparison]} value={value} />;
  return <LiveMetric label={`Speed · ${SPEED_UNIT_SYMBOLS[units]}`} value={value} />;
}

function LastEffortMetric(): ReactNode {
  const value = useWorkoutState((workout) => {
    const effort = selectLastEffort(workout);
    return effort ? formatEffortResult(effort) : MISSING_VALUE;
  });
  return <LiveMetric label="Last effort" value={value} />;
}
