import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Workout } from '../../../domain/workout/types';
import { NotFoundState } from '../../NotFoundState';
import { QueryContent } from '../../ui/QueryContent';

/** The states of a query that has no workout: loading, failed and not found. */
export function WorkoutQueryFallback({
  query,
}: {
  query: UseQueryResult<Workout | null>;
}): ReactNode {
  return (
    <QueryContent query={query} subject="this workout">
      {() => <NotFoundState title="Workout not found" />}
    </QueryContent>
  );
}
