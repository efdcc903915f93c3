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
import { Row } from '../ui/Row';
import { GoalBadge, OfficialBadge, PersonalBestBadge } from './RaceBadges';

/** A race in a list. Pressing it opens the summary. */
export function RaceCard({ race, isBest }: { race: Race; isBest: boolean }): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const todayEpochMs = useTodayEpochMs();
  const isFinished = race.status === 'finished';
  const isOfficial = race.officialMs !== null;
  const accent = isFinished ? 'blue' : 'slate';
  return (
    <Card
      onPress={() => navigation.navigate('RaceSummary', { raceId: race.id })}
      style={styles.card}
    >
      <View aria-hidden style={[styles.tile, { backgroundColor: colors.accents[accent].tint }]}>
        <AppText variant="badge" tone={accent} allowFontScaling={false}>
          {race.distanceM}
        </AppText>
      </View>
      <View style={styles.details}>
        <Row gap={4} justify="space-between" isWrapping>
          <AppText variant="heading">
            {isFinished ? formatResult(race) : formatMetres(race.coveredM)}
          </AppText>
          <GoalBadge race={race} />
        </Row>
        <AppText variant="caption" tone="secondary">
          {formatRelativeDate(race.startedAt, todayEpochMs)} · {formatCategory(race)}
        </AppText>
        {(isBest || isOfficial) && (
          <Row gap={6} isWrapping style={styles.marks}>
            {isBest && <PersonalBestBadge />}
            {isOfficial && <OfficialBadge />}
          </Row>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 14 },
  tile: { width: 46, height: 46, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  details: { flex: 1, gap: 2 },
  marks: { marginTop: 4 },
});
