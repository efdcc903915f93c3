import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatResult } from '../../domain/race/labels';
import { useProfile } from '../../hooks/useProfile';
import type { HomeSummary } from '../../stores/queries/homeSummary';
import { formatDistance } from '../../utils/distance';
import { MISSING_VALUE } from '../../utils/text';
import { RaceCard } from '../race/RaceCard';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { MetricTiles } from '../ui/MetricTiles';
import { SectionLabel } from '../ui/SectionLabel';

export function RecentActivity({ summary }: { summary: HomeSummary }): ReactNode {
  const { recentRaces, bestRaces, weekDistanceM } = summary;
  const { raceDistanceM, boatClass } = useProfile();
  const bestRace = bestRaces.find(
    (race) => race.distanceM === raceDistanceM && race.boatClass === boatClass,
  );
  return (
    <>
      <MetricTiles
        metrics={[
          {
            icon: 'water-outline',
            accent: 'sky',
            value: formatDistance(weekDistanceM),
            label: 'This week',
          },
          {
            icon: 'trophy-outline',
            accent: 'amber',
            value: bestRace ? formatResult(bestRace) : MISSING_VALUE,
            label: `Best ${boatClass} ${raceDistanceM} m`,
          },
        ]}
      />
      <SectionLabel>Last races</SectionLabel>
      {recentRaces.map((race) => (
        <RaceCard key={race.id} race={race} isBest={bestRaces.some(({ id }) => id === race.id)} />
      ))}
      {recentRaces.length === 0 && (
        <Card style={styles.emptyCard}>
          <IconTile icon="flag-outline" />
          <AppText variant="subheading" align="center">
            No races yet — start your first race.
          </AppText>
          <AppText tone="secondary" align="center">
            Tap Race, pick a distance and paddle. Your results will be here.
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'center', gap: 8, paddingVertical: 28 },
});
