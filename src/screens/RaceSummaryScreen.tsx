import type { ReactNode } from 'react';

import { NotFoundState } from '../components/NotFoundState';
import { RaceSummaryContent } from '../components/race/summary/RaceSummaryContent';
import { ExportPdfButton } from '../components/report/ExportPdfButton';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { Toolbar } from '../components/ui/Toolbar';
import { formatCategory } from '../domain/race/labels';
import { useRaceSummary } from '../hooks/useRaceQueries';
import type { RootScreenProps } from '../navigation/routes';

export function RaceSummaryScreen({ route }: RootScreenProps<'RaceSummary'>): ReactNode {
  const { raceId } = route.params;
  const summaryQuery = useRaceSummary(raceId);
  const race = summaryQuery.data?.race;

  return (
    <Screen
      header={<Toolbar title={race ? formatCategory(race) : 'Race'} />}
      footer={race && <ExportPdfButton subject={{ type: 'race', raceId }} />}
    >
      <QueryContent query={summaryQuery} subject="this race">
        {(summary) =>
          summary ? <RaceSummaryContent {...summary} /> : <NotFoundState title="Race not found" />
        }
      </QueryContent>
    </Screen>
  );
}
