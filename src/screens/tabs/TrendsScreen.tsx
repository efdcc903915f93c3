import { useState, type ReactNode } from 'react';

import { DISTANCE_OPTIONS } from '../../components/race/options';
import { ExportPdfButton } from '../../components/report/ExportPdfButton';
import { CategoryTrend } from '../../components/trends/CategoryTrend';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { createOptions } from '../../components/ui/selection';
import { TitleHeader } from '../../components/ui/TitleHeader';
import { canDrawTrend } from '../../domain/race/analysis/trend';
import type { RaceCategory } from '../../domain/race/types';
import { useSelectedTrend } from '../../hooks/useRaceQueries';

export function TrendsScreen(): ReactNode {
  const [selection, setSelection] = useState<Partial<RaceCategory>>({});
  const trendQuery = useSelectedTrend(selection);
  const { data } = trendQuery;

  const exportButton = data?.summary && canDrawTrend(data.summary.trend) && (
    <ExportPdfButton
      subject={{ type: 'trend', category: data.category }}
      variant="secondary"
      size="small"
    />
  );
  const header = (
    <>
      <TitleHeader title="Trends" accessory={exportButton} />
      <SegmentedControl
        label="Trend distance"
        options={DISTANCE_OPTIONS}
        value={selection.distanceM ?? data?.category.distanceM}
        onChange={(distanceM) => setSelection({ ...selection, distanceM })}
      />
      {data?.summary && (
        <ChipGroup
          label="Trend boat class"
          options={createOptions(data.boatClasses, String)}
          value={data.category.boatClass}
          onChange={(boatClass) => setSelection({ ...data.category, boatClass })}
        />
      )}
    </>
  );
  return (
    <Screen hasTabBar layout="list" header={header}>
      <ScrollContent key={data?.category.distanceM}>
        <QueryContent query={trendQuery} subject="your trends">
          {({ category, summary }) => (
            <CategoryTrend distanceM={category.distanceM} summary={summary} />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
