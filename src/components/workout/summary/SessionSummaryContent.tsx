import type { ReactNode } from 'react';

import type { SessionSummary } from '../../../domain/workout/results/sessionSummary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { ExportGpxButton } from '../../data/ExportGpxButton';
import { Disclaimer } from '../../Disclaimer';
import { DeleteRecordingButton } from '../../summary/DeleteRecordingButton';
import { UnsavedBanner } from '../../summary/UnsavedBanner';
import { ComparisonCard } from './ComparisonCard';
import { EffortTable } from './EffortTable';
import { SessionSpeedChart } from './SessionSpeedChart';
import { SessionTotals } from './SessionTotals';

export function SessionSummaryContent({ summary }: { summary: SessionSummary }): ReactNode {
  const navigation = useAppNavigation();
  const { writes } = useStores().workout;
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
