import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DISTANCE_OPTIONS } from '../../components/race/options';
import { CategoryTrend } from '../../components/trends/CategoryTrend';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { createOptions } from '../../components/ui/selection';
import { TitleHeader } from '../../components/ui/TitleHeader';
import { canDrawTrend } from '../../domain/race/analysis/trend';
import { resolveTrendCategory } from '../../domain/race/analysis/trendCategory';
import type { RaceCategory } from '../../domain/race/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProfile } from '../../hooks/useProfile';
import { useRacedCategories, useTrendSummary } from '../../hooks/useRaceQueries';
import { MIN_TARGET_SIZE } from '../../theme/layout';

export function TrendsScreen(): ReactNode {
  const categoriesQuery = useRacedCategories();
  if (categoriesQuery.data) return <LoadedTrendsScreen racedCategories={categoriesQuery.data} />;
  return (
    <Screen hasTabBar header={<TitleHeader title="Trends" />}>
      <QueryContent query={categoriesQuery} subject="your trends">
        {() => null}
      </QueryContent>
    </Screen>
  );
}

function LoadedTrendsScreen({ racedCategories }: { racedCategories: RaceCategory[] }): ReactNode {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const [selection, setSelection] = useState<Partial<RaceCategory>>({});
  const { category, boatClasses } = resolveTrendCategory(selection, racedCategories, {
    distanceM: profile.raceDistanceM,
    boatClass: profile.boatClass,
  });
  const summaryQuery = useTrendSummary(category);

  const exportButton = summaryQuery.data && canDrawTrend(summaryQuery.data.trend) && (
    <Button
      label="Export PDF"
      icon="document-text-outline"
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('ReportPreview', { subject: { type: 'trend', category } })}
      style={styles.exportButton}
    />
  );
  const header = (
    <>
      <TitleHeader title="Trends" accessory={exportButton} />
      <SegmentedControl
        label="Trend distance"
        options={DISTANCE_OPTIONS}
        value={category.distanceM}
        onChange={(distanceM) => setSelection({ ...selection, distanceM })}
      />
    </>
  );
  return (
    <Screen hasTabBar header={header}>
      {boatClasses.length > 0 && (
        <ChipGroup
          label="Trend boat class"
          options={createOptions(boatClasses, String)}
          value={category.boatClass}
          onChange={(boatClass) => setSelection({ ...category, boatClass })}
        />
      )}
      <QueryContent query={summaryQuery} subject="your trends">
        {(summary) => <CategoryTrend distanceM={category.distanceM} summary={summary} />}
      </QueryContent>
    </Screen>
  );
}

// The button has the height of the title row, so that the header does not move when it appears.
const styles = StyleSheet.create({ exportButton: { minHeight: MIN_TARGET_SIZE } });
