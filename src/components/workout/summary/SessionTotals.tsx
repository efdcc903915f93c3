import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FOCUS_LABELS } from '../../../domain/workout/labels';
import { formatEffortCount, getOutcomeLabel } from '../../../domain/workout/results/labels';
import type { SessionSummary } from '../../../domain/workout/results/sessionSummary';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useProfile } from '../../../hooks/useProfile';
import { FOCUS_STYLES } from '../../../theme/workoutAccents';
import { formatDateTime } from '../../../utils/date';
import { formatDistance } from '../../../utils/distance';
import { formatSpeed, SPEED_UNIT_SYMBOLS } from '../../../utils/speed';
import { formatClockTime } from '../../../utils/time';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { HeroCard } from '../../ui/HeroCard';
import { LargeNumber } from '../../ui/LargeNumber';
import { MetricTiles } from '../../ui/MetricTiles';
import { Row } from '../../ui/Row';

export function SessionTotals({ summary }: { summary: SessionSummary }): ReactNode {
  const { isNarrow } = useCompactLayout();
  const { units } = useProfile();
  const { session, meanSpeedMps } = summary;
  const isCompleted = session.status === 'completed';
  return (
    <>
      <HeroCard accent={isCompleted ? 'blue' : 'slate'}>
        <AppText variant="label" tone="onSolid">
          Total time
        </AppText>
        <LargeNumber size={isNarrow ? 58 : 72} tone="onSolid">
          {formatClockTime(session.totalMs)}
        </LargeNumber>
        <Row gap={6} isWrapping>
          <Badge label={getOutcomeLabel(session)} accent={isCompleted ? 'green' : 'slate'} />
          <Badge label={FOCUS_LABELS[session.focus]} accent={FOCUS_STYLES[session.focus].accent} />
        </Row>
        <AppText role="heading" variant="subheading" tone="onSolid" style={styles.name}>
          {session.name}
        </AppText>
        <AppText variant="caption" tone="onSolid">
          {formatDateTime(session.startedAt)} · {session.boatClass}
        </AppText>
      </HeroCard>
      <MetricTiles
        metrics={[
          {
            icon: 'water-outline',
            accent: 'sky',
            value: formatDistance(session.totalDistM),
            label: 'Distance',
          },
          {
            icon: 'speedometer-outline',
            accent: 'blue',
            value: formatSpeed(meanSpeedMps, units),
            label: `Avg ${SPEED_UNIT_SYMBOLS[units]}`,
          },
          { icon: 'repeat', accent: 'violet', value: formatEffortCount(summary), label: 'Efforts' },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ name: { marginTop: 6 } });
