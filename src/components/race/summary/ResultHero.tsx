import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatResult, getResultLabel, PACING_PATTERN_LABELS } from '../../../domain/race/labels';
import { calculateAverageSpeedMps } from '../../../domain/race/result';
import type { Race } from '../../../domain/race/types';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useProfile } from '../../../hooks/useProfile';
import { formatDateTime } from '../../../utils/date';
import { formatMetres } from '../../../utils/distance';
import { formatSpeedWithUnit, type SpeedUnits } from '../../../utils/speed';
import { formatRaceTime } from '../../../utils/time';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { HeroCard } from '../../ui/HeroCard';
import { LargeNumber } from '../../ui/LargeNumber';
import { Row } from '../../ui/Row';
import { TargetBadge } from '../TargetBadge';

function listDetails(race: Race, units: SpeedUnits): string[] {
  const { finishedMs, officialMs, targetMs, coveredM } = race;
  const details: string[] = [];
  if (finishedMs === null) details.push(`Covered ${formatMetres(coveredM)}`);
  else if (officialMs !== null) details.push(`GPS time ${formatRaceTime(finishedMs)}`);
  if (targetMs !== null) details.push(`Target ${formatRaceTime(targetMs)}`);
  if (coveredM > 0) {
    details.push(`Average ${formatSpeedWithUnit(calculateAverageSpeedMps(race), units)}`);
  }
  return details;
}

export function ResultHero({ race, isBest }: { race: Race; isBest: boolean }): ReactNode {
  const { isNarrow } = useCompactLayout();
  const { units } = useProfile();
  const isFinished = race.status === 'finished';
  return (
    <HeroCard accent={isFinished ? 'blue' : 'slate'}>
      <AppText variant="label" tone="onSolid">
        {getResultLabel(race)}
      </AppText>
      <LargeNumber size={isNarrow ? 58 : 72} tone="onSolid">
        {formatResult(race)}
      </LargeNumber>
      <Row gap={6} isWrapping>
        <TargetBadge race={race} />
        {isBest && <Badge accent="amber" icon="trophy" label="Personal best" />}
        {race.pacingPattern && <Badge label={PACING_PATTERN_LABELS[race.pacingPattern]} />}
      </Row>
      <View style={styles.details}>
        {listDetails(race, units).map((detail) => (
          <AppText key={detail} variant="bodyStrong" tone="onSolid">
            {detail}
          </AppText>
        ))}
      </View>
      <AppText variant="caption" tone="onSolid">
        {formatDateTime(race.startedAt)}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, marginTop: 6 },
});
