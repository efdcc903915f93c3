import type { ReactNode } from 'react';

import { ExportGpxButton } from '../components/data/ExportGpxButton';
import { Disclaimer } from '../components/Disclaimer';
import { NotFoundState } from '../components/NotFoundState';
import { ExportPdfButton } from '../components/report/ExportPdfButton';
import { DeleteRecordingButton } from '../components/summary/DeleteRecordingButton';
import { UnsavedBanner } from '../components/summary/UnsavedBanner';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { Toolbar } from '../components/ui/Toolbar';
import { ComparisonCard } from '../components/workout/summary/ComparisonCard';
import { EffortTable } from '../components/workout/summary/EffortTable';
import { SessionSpeedChart } from '../components/workout/summary/SessionSpeedChart';
import { SessionTotals } from '../components/workout/summary/SessionTotals';
import type { SessionSummary } from '../domain/workout/results/sessionSummary';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useSessionSummary } from '../hooks/useSessionSummary';
import { useStores } from '../hooks/useStores';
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
        {(summary) => <SummaryContent summary={summary} />}
      </QueryContent>
    </Screen>
  );
}

function SummaryContent({ summary }: { summary: SessionSummary | null }): ReactNode {
  const navigation = useAppNavigation();
  const { writes } = useStores().workout;
  if (!summary) return <NotFoundState title="Workout not found" />;
  const { session, comparison } = summary;
  return (
    <>
      <UnsavedBanner recordingId={session.id} writes={writes} />
      <SessionTotals summary={summary} />
      {comparison && <ComparisonCard comparison={comparison} />}
      <SessionSpeedChart summary={summary} />
      <EffortTable summary={summary} />
      <ExportGpxButton recording={session} />
      <DeleteRecordingButton
        recordingId={session.id}
        noun="session"
        writes={writes}
        deleteRecording={(storage) => storage.sessions.deleteSession(session.id)}
        onDeleted={navigation.goBack}
      />
      <Disclaimer />
    </>
  );
}
