import type { ReactNode } from 'react';

import { selectElapsedMs } from '../../../domain/race/live/selectors';
import { selectSpeedMps } from '../../../domain/recording/signal';
import { useProfile } from '../../../hooks/useProfile';
import { useRaceState } from '../../../hooks/useRaceState';
import { formatSpeed, SPEED_UNIT_SYMBOLS } from '../../../utils/speed';
import { formatRaceTime } from '../../../utils/time';
import { LiveMetric } from '../../live/LiveMetric';
import { Row } from '../../ui/Row';

export function RaceMetrics(): ReactNode {
  return (
    <Row>
      <ElapsedMetric />
      <SpeedMetric />
    </Row>
  );
}

function ElapsedMetric(): ReactNode {
  const value = useRaceState((race, nowMs) => formatRaceTime(selectElapsedMs(race, nowMs)));
  return <LiveMetric label="Elapsed" value={value} />;
}

function SpeedMetric(): ReactNode {
  const { units } = useProfile();
  const value = useRaceState((race) => formatSpeed(selectSpeedMps(race), units));
  return <LiveMetric label={`Speed · ${SPEED_UNIT_SYMBOLS[units]}`} value={value} />;
}
