import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Workout } from '../../../domain/workout/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { EmptyState } from '../../ui/EmptyState';
import { QueryContent } from '../../ui/QueryContent';

/** The states of a query that has no workout: loading, failed and not found. */
export function WorkoutQueryFallback({
  query,
}: {
  query: UseQueryResult<Workout | null>;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <QueryContent query={query} subject="this workout">
      {() => (
        <EmptyState
          icon="search-outline"
          title="Workout not found"
          message="It is no longer in your library."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </QueryContent>
  );
}
