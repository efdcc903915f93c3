import { useState, type ReactNode } from 'react';

import { RaceHistory } from '../../components/history/RaceHistory';
import { SessionHistory } from '../../components/history/SessionHistory';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { Option } from '../../components/ui/selection';
import { TitleHeader } from '../../components/ui/TitleHeader';

type Segment = 'races' | 'workouts';

const SEGMENT_OPTIONS: Option<Segment>[] = [
  { value: 'races', label: 'Races' },
  { value: 'workouts', label: 'Workouts' },
];

export function HistoryScreen(): ReactNode {
  const [segment, setSegment] = useState<Segment>('races');
  const header = (
    <>
      <TitleHeader title="History" />
      <SegmentedControl
        label="Type of result"
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={setSegment}
      />
    </>
  );
  return (
    <Screen hasTabBar layout="list" header={header}>
      {segment === 'races' ? <RaceHistory /> : <SessionHistory />}
    </Screen>
  );
}
