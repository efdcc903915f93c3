import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { RaceHistory } from '../../components/history/RaceHistory';
import { SessionHistory } from '../../components/history/SessionHistory';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TitleHeader } from '../../components/ui/TitleHeader';
import type { TabParams } from '../../navigation/routes';

const SEGMENT_OPTIONS = [
  { value: 'races', label: 'Races' },
  { value: 'workouts', label: 'Workouts' },
] as const;

export function HistoryScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'History'>): ReactNode {
  const segment = route.params?.segment ?? 'races';
  const header = (
    <>
      <TitleHeader title="History" />
      <SegmentedControl
        label="Type of result"
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={(selected) => navigation.setParams({ segment: selected })}
      />
    </>
  );
  return (
    <Screen hasTabBar layout="list" header={header}>
      {segment === 'races' ? <RaceHistory /> : <SessionHistory />}
    </Screen>
  );
}
