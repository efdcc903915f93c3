import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { compareSplits, listDeltaColumns } from '../../../domain/race/analysis/splitComparison';
import { SPLIT_DELTA_EXPLANATION } from '../../../domain/race/labels';
import type { RaceRecord } from '../../../domain/race/types';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SplitBarLegend } from '../splits/SplitBar';
import { SplitHeaderRow, SplitRow } from '../splits/SplitRow';

type SplitTableProps = { race: RaceRecord; comparisonRace: RaceRecord | null };

export function SplitTable({ race, comparisonRace }: SplitTableProps): ReactNode {
  const { isNarrow } = useCompactLayout();
  const splits = compareSplits(race, comparisonRace);
  const fastestMps = Math.max(...splits.map((split) => split.speedMps));
  const deltaColumns = listDeltaColumns(race, comparisonRace);
  const hasBars = !isNarrow || deltaColumns.length < 2;

  return (
    <Card>
      <SplitHeaderRow deltaColumns={deltaColumns} hasBar={hasBars} />
      {splits.map((split) => (
        <SplitRow
          key={split.index}
          split={split}
          fastestMps={fastestMps}
          deltaColumns={deltaColumns}
          hasBar={hasBars}
        />
      ))}
      <View style={styles.footer}>
        {hasBars && <SplitBarLegend hasRanks={splits.some((split) => split.rank !== null)} />}
        {deltaColumns.length > 0 && (
          <AppText variant="caption" tone="secondary">
            {SPLIT_DELTA_EXPLANATION}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ footer: { gap: 4 } });
