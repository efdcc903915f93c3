import type { ReactNode } from 'react';

import { explainPacing } from '../../../domain/race/analysis/insights';
import { selectComparisonRace } from '../../../domain/race/analysis/splitComparison';
import { describeMissingSplits } from '../../../domain/race/labels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { RaceSummary } from '../../../stores/queries/raceSummary';
import { ExportGpxButton } from '../../data/ExportGpxButton';
import { Disclaimer } from '../../Disclaimer';
import { DeleteRecordingButton } from '../../summary/DeleteRecordingButton';
import { UnsavedBanner } from '../../summary/UnsavedBanner';
import { InsightCard } from '../InsightCard';
import { NotesCard } from './NotesCard';
import { OfficialTimeButton } from './OfficialTimeButton';
import { ResultHero } from './ResultHero';
import { SpeedChartCard } from './SpeedChartCard';
import { SplitTable } from './SplitTable';

export function RaceSummaryContent({ race, bestRace }: RaceSummary): ReactNode {
  const navigation = useAppNavigation();
  const { writes } = useStores().race;
  const comparisonRace = selectComparisonRace(race, bestRace);
  const pacing = explainPacing(race);
  return (
    <>
      <UnsavedBanner recordingId={race.id} writes={writes} />
      <ResultHero race={race} isBest={bestRace?.id === race.id} />
      {race.status === 'finished' && <OfficialTimeButton race={race} />}
      <SpeedChartCard race={race} comparisonRace={comparisonRace} />
      {race.splits.length > 0 ? (
        <SplitTable race={race} comparisonRace={comparisonRace} />
      ) : (
        <InsightCard
          icon="flag-outline"
          insight={{ title: 'No splits', text: describeMissingSplits(race) }}
        />
      )}
      {pacing && <InsightCard icon="pulse-outline" insight={pacing} />}
      <NotesCard race={race} />
      <ExportGpxButton recording={race} />
      <DeleteRecordingButton
        recordingId={race.id}
        noun="race"
        writes={writes}
        deleteRecording={(storage) => storage.races.deleteRace(race.id)}
        onDeleted={() => navigation.goBack()}
      />
      <Disclaimer />
    </>
  );
}
