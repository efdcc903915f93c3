import type { ReactNode } from 'react';

import { NotFoundState } from '../components/NotFoundState';
import { ExportPdfButton } from '../components/report/ExportPdfButton';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { Toolbar } from '../components/ui/Toolbar';
import { SessionSummaryContent } from '../components/workout/summary/SessionSummaryContent';
import { useSessionSummary } from '../hooks/useSessionSummary';
import type { RootScreenProps } from '../navigation/routes';

export function WorkoutSummaryScreen({ route }: RootScreenProps<'WorkoutSummary'>): ReactNode {
  const { sessionId } = route.params;
  const query = useSessionSummary(sessionId);

  return (
    <Screen
      header={<Toolbar title="Workout summary" />}
      footer={query.data && <ExportPdfButton subject={{ type: 'session', sessionId }} />}
    >
      <QueryContent query={query} subject="this workout">
        {(summary) =>
          summary ? (
            <SessionSummaryContent summary={summary} />
          ) : (
            <NotFoundState title="Workout not found" />
          )
        }
      </QueryContent>
    </Screen>
  );
}
