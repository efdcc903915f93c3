import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectCoveredM } from '../../../domain/race/live/selectors';
import { SPLIT_INTERVALS_M } from '../../../domain/race/types';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useRaceState } from '../../../hooks/useRaceState';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { LargeNumber } from '../../ui/LargeNumber';
import { ProgressSegments } from '../../ui/ProgressSegments';
import { Row } from '../../ui/Row';

export function DistanceCard(): ReactNode {
  const { isShort } = useCompactLayout();
  const distanceM = useRaceState((race) => race.config.distanceM);
  const coveredM = useRaceState((race) => Math.round(selectCoveredM(race)));
  const splitIntervalM = SPLIT_INTERVALS_M[distanceM];
  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      <Row accessible aria-label={`Distance: ${coveredM} m`} gap={4} align="baseline">
        <LargeNumber size={isShort ? 34 : 48}>{coveredM}</LargeNumber>
        <AppText
          variant="row"
          tone="secondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.unit}
        >
          m
        </AppText>
        <AppText
          variant="row"
          tone="secondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          isTabular
        >
          {distanceM - coveredM} m to go
        </AppText>
      </Row>
      <ProgressSegments
        label="Race progress"
        segmentCount={distanceM / splitIntervalM}
        filledCount={coveredM / splitIntervalM}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, gap: 4 },
  shortCard: { paddingTop: 4, paddingBottom: 10, gap: 2 },
  unit: { flex: 1 },
});
