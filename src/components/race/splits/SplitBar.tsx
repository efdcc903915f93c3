import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ComparedSplit, SplitRank } from '../../../domain/race/analysis/splitComparison';
import { useTheme } from '../../../hooks/useTheme';
import type { Accent } from '../../../theme/colors';
import { clampValue } from '../../../utils/math';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';

const RANK_ACCENTS: Record<SplitRank, Accent> = { fastest: 'green', slowest: 'amber' };
/** Splits differ by a few percent, so a bar shows only this range below the fastest speed. */
const BAR_RANGE_MPS = 1.5;
const MIN_BAR_FRACTION = 0.2;

type SplitBarProps = { split: ComparedSplit; fastestMps: number };

/** A bar that is longer for a faster split. */
export function SplitBar({ split, fastestMps }: SplitBarProps): ReactNode {
  const { colors } = useTheme();
  const fraction = clampValue(
    1 - (fastestMps - split.speedMps) / BAR_RANGE_MPS,
    MIN_BAR_FRACTION,
    1,
  );
  const backgroundColor = colors.accents[split.rank ? RANK_ACCENTS[split.rank] : 'blue'].fill;
  return <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor }]} />;
}

function LegendEntry({ label, accent }: { label: string; accent: Accent }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={5}>
      <View style={[styles.bar, styles.swatch, { backgroundColor: colors.accents[accent].fill }]} />
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </Row>
  );
}

export function SplitBarLegend({ hasRanks }: { hasRanks: boolean }): ReactNode {
  return (
    <Row aria-hidden isWrapping>
      <LegendEntry label="Speed" accent="blue" />
      {hasRanks && <LegendEntry label="Fastest" accent={RANK_ACCENTS.fastest} />}
      {hasRanks && <LegendEntry label="Slowest" accent={RANK_ACCENTS.slowest} />}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: 5 }, swatch: { width: 14 } });
