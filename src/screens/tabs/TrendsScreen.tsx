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
import type { RaceCategory } from '../../domain/race/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSelectedTrend } from '../../hooks/useRaceQueries';
import { MIN_TARGET_SIZE } from '../../theme/layout';

export function TrendsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [selection, setSelection] = useState<Partial<RaceCategory>>({});
  const trendQuery = useSelectedTrend(selection);
  const { data } = trendQuery;

  const exportButton = data?.summary && canDrawTrend(data.summary.trend) && (
    <Button
      label="Export PDF"
      icon="document-text-outline"
      variant="secondary"
      size="small"
      onPress={() =>
        navigation.navigate('ReportPreview', {
          subject: { type: 'trend', category: data.category },
        })
      }
      style={styles.exportButton}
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
    </>
  );
  return (
    <Screen hasTabBar header={header}>
      <QueryContent query={trendQuery} subject="your trends">
        {({ category, boatClasses, summary }) => (
          <>
            {summary && (
              <ChipGroup
                label="Trend boat class"
                options={createOptions(boatClasses, String)}
                value={category.boatClass}
                onChange={(boatClass) => setSelection({ ...category, boatClass })}
              />
            )}
            <CategoryTrend distanceM={category.distanceM} summary={summary} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

// The button has the height of the title row, so that the header does not move when it appears.
const styles = StyleSheet.create({ exportButton: { minHeight: MIN_TARGET_SIZE } });
