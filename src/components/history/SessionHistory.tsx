import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSessionHistory } from '../../hooks/useHistoryQueries';
import { EmptyState } from '../ui/EmptyState';
import { HistoryList } from './HistoryList';
import { SessionCard } from './SessionCard';

export function SessionHistory(): ReactNode {
  const navigation = useAppNavigation();
  const query = useSessionHistory();
  return (
    <HistoryList
      query={query}
      subject="your workouts"
      renderCard={(session) => <SessionCard session={session} />}
      emptyState={
        <EmptyState
          icon="stopwatch-outline"
          title="No workouts yet"
          message="Every workout you paddle will be here, effort by effort."
          action={{
            label: 'Browse workouts',
            onPress: () => navigation.navigate('Tabs', { screen: 'Workouts' }),
          }}
        />
      }
    />
  );
}
