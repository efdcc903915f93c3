import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCategory, formatResult } from '../../domain/race/labels';
import type { Race } from '../../domain/race/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../hooks/useTheme';
import { useTodayEpochMs } from '../../hooks/useTodayEpochMs';
import { formatRelativeDate } from '../../utils/date';
import { formatMetres } from '../../utils/distance';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { TargetBadge } from './TargetBadge';

type RaceCardProps = { race: Race; isBest: boolean };

/** A race in a list. Pressing it opens the summary. */
export function RaceCard({ race, isBest }: RaceCardProps): ReactNode {
  const navigation = useAppNavigation();
  const date = formatRelativeDate(race.startedAt, useTodayEpochMs());
  return (
    <Card
      onPress={() => navigation.navigate('RaceSummary', { raceId: race.id })}
      style={styles.card}
    >
      {isBest ? <PersonalBestTile /> : <DistanceTile race={race} />}
      <View style={styles.details}>
        <Row gap={4} justify="space-between" isWrapping>
          <AppText variant="heading">
            {race.status === 'finished' ? formatResult(race) : formatMetres(race.coveredM)}
          </AppText>
          <TargetBadge race={race} />
        </Row>
        <AppText variant="caption" tone="secondary">
          {date} · {formatCategory(race)}
          {race.officialMs !== null && ' · Official'}
        </AppText>
      </View>
    </Card>
  );
}

function DistanceTile({ race }: { race: Race }): ReactNode {
  const { colors } = useTheme();
  const accent = race.status === 'finished' ? 'blue' : 'slate';
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.accents[accent].tint }]}>
      <AppText variant="badge" tone={accent} allowFontScaling={false}>
        {race.distanceM}
      </AppText>
    </View>
  );
}

function PersonalBestTile(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.accents.amber.tint }]}>
      <Icon name="trophy" size={16} tone="amber" />
      <AppText aria-label="Personal best" variant="badge" tone="amber" allowFontScaling={false}>
        PB
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 14 },
  tile: { width: 46, height: 46, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  details: { flex: 1, gap: 2 },
});
