import type { ReactNode } from 'react';

import { AccessProblemBanner } from '../../components/gps/AccessProblemBanner';
import { GpsStatusPill } from '../../components/gps/GpsStatusPill';
import { RaceHero } from '../../components/home/RaceHero';
import { RecentActivity } from '../../components/home/RecentActivity';
import { WorkoutsCard } from '../../components/home/WorkoutsCard';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { TitleHeader } from '../../components/ui/TitleHeader';
import { useGpsWatch } from '../../hooks/useGps';
import { useHomeSummary } from '../../hooks/useHomeSummary';
import { useTodayEpochMs } from '../../hooks/useTodayEpochMs';
import { formatWeekdayDate } from '../../utils/date';

export function HomeScreen(): ReactNode {
  useGpsWatch();
  const summaryQuery = useHomeSummary();
  const today = formatWeekdayDate(useTodayEpochMs());
  return (
    <Screen
      hasTabBar
      header={<TitleHeader overline={today} title="Ready to race?" accessory={<GpsStatusPill />} />}
    >
      <AccessProblemBanner />
      <RaceHero />
      <WorkoutsCard customWorkoutCount={summaryQuery.data?.customWorkoutCount ?? 0} />
      <QueryContent query={summaryQuery} subject="your races">
        {(summary) => <RecentActivity summary={summary} />}
      </QueryContent>
    </Screen>
  );
}
