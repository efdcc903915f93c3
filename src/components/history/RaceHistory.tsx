import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RaceDistanceM } from '../../domain/race/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRaceHistory } from '../../hooks/useHistoryQueries';
import { useBestRaces } from '../../hooks/useRaceQueries';
import { SPACING } from '../../theme/layout';
import { formatMetres } from '../../utils/distance';
import { DISTANCE_OPTIONS } from '../race/options';
import { RaceCard } from '../race/RaceCard';
import { ChipGroup } from '../ui/ChipGroup';
import { EmptyState } from '../ui/EmptyState';
import type { Option } from '../ui/selection';
import { HistoryList } from './HistoryList';

const FILTER_OPTIONS: Option<RaceDistanceM | undefined>[] = [
  { value: undefined, label: 'All' },
  ...DISTANCE_OPTIONS,
];

export function RaceHistory(): ReactNode {
  const navigation = useAppNavigation();
  const [distanceM, setDistanceM] = useState<RaceDistanceM>();
  const query = useRaceHistory(distanceM);
  const bestRaceIds = new Set(useBestRaces().data?.map((race) => race.id));
  const hasNoRaces = distanceM === undefined && query.data?.length === 0;

  const emptyState =
    distanceM === undefined ? (
      <EmptyState
        icon="flag-outline"
        title="No races yet — start your first race."
        message="Your time, splits and pacing will be here when you cross the line."
        action={{ label: 'Set up a race', onPress: () => navigation.navigate('RaceSetup') }}
      />
    ) : (
      <EmptyState
        icon="funnel-outline"
        title={`No ${formatMetres(distanceM)} races`}
        message="You haven't raced this distance yet."
        action={{ label: 'Show all races', onPress: () => setDistanceM(undefined) }}
      />
    );

  return (
    <>
      {!hasNoRaces && (
        <View style={styles.filter}>
          <ChipGroup
            label="Filter by distance"
            options={FILTER_OPTIONS}
            value={distanceM}
            onChange={setDistanceM}
          />
        </View>
      )}
      <HistoryList
        key={distanceM}
        query={query}
        subject="your races"
        emptyState={emptyState}
        renderCard={(race) => <RaceCard race={race} isBest={bestRaceIds.has(race.id)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
