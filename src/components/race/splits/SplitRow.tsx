import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ComparedSplit, DeltaColumn } from '../../../domain/race/analysis/splitComparison';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { formatMetres } from '../../../utils/distance';
import { MISSING_VALUE } from '../../../utils/text';
import { formatRaceTime, formatSignedSeconds, formatSplitTime } from '../../../utils/time';
import { AppText, type TextTone } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { SplitBar } from './SplitBar';

type ColumnProps = { deltaColumns: DeltaColumn[]; hasBar: boolean };
type SplitRowProps = ColumnProps & { split: ComparedSplit; fastestMps: number };

/** Flex weight of the bar column, indexed by the number of delta columns. */
const BAR_FLEX_WEIGHTS = [20, 10, 8];

function formatDelta(deltaMs: number | null): string {
  return deltaMs === null ? MISSING_VALUE : formatSignedSeconds(deltaMs);
}

function getDeltaTone(deltaMs: number | null): TextTone {
  if (!deltaMs) return 'secondary';
  return deltaMs < 0 ? 'green' : 'red';
}

/** "Split at 200 m: 23.7, total 0:49.0, fastest, −0.4 against best" */
function describeSplit(split: ComparedSplit, deltaColumns: DeltaColumn[]): string {
  return [
    `Split at ${formatMetres(split.atM)}: ${formatSplitTime(split.splitMs)}`,
    `total ${formatRaceTime(split.cumMs)}`,
    ...(split.rank ? [split.rank] : []),
    ...deltaColumns.map(
      ({ heading, key }) => `${formatDelta(split[key])} against ${heading.toLowerCase()}`,
    ),
  ].join(', ');
}

function Cell({
  variant = 'control',
  style,
  ...textProps
}: ComponentProps<typeof AppText>): ReactNode {
  const { isNarrow, maxLineScale } = useCompactLayout();
  const valueStyle = isNarrow ? styles.narrowValue : styles.value;
  return (
    <AppText
      variant={variant}
      align="right"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxLineScale}
      style={[variant === 'label' ? styles.heading : valueStyle, style]}
      {...textProps}
    />
  );
}

export function SplitHeaderRow({ deltaColumns, hasBar }: ColumnProps): ReactNode {
  return (
    <Row gap={0}>
      <Cell role="heading" variant="label" tone="secondary" align="left" style={styles.distance}>
        Splits
      </Cell>
      {hasBar && <View style={{ flex: BAR_FLEX_WEIGHTS[deltaColumns.length] }} />}
      {['Time', 'Total'].map((heading) => (
        <Cell key={heading} aria-hidden variant="label" tone="secondary" style={styles.time}>
          {heading}
        </Cell>
      ))}
      {deltaColumns.map(({ heading }) => (
        <Cell key={heading} aria-hidden variant="label" tone="secondary" style={styles.delta}>
          ±{heading}
        </Cell>
      ))}
    </Row>
  );
}

export function SplitRow({ split, fastestMps, deltaColumns, hasBar }: SplitRowProps): ReactNode {
  return (
    <Row accessible aria-label={describeSplit(split, deltaColumns)} gap={0}>
      <Cell align="left" style={styles.distance}>
        {formatMetres(split.atM)}
      </Cell>
      {hasBar && (
        <View style={{ flex: BAR_FLEX_WEIGHTS[deltaColumns.length] }}>
          <SplitBar split={split} fastestMps={fastestMps} />
        </View>
      )}
      <Cell style={styles.time}>{formatSplitTime(split.splitMs)}</Cell>
      <Cell variant="caption" tone="secondary" style={styles.time}>
        {formatRaceTime(split.cumMs)}
      </Cell>
      {deltaColumns.map(({ key }) => (
        <Cell key={key} tone={getDeltaTone(split[key])} style={styles.delta}>
          {formatDelta(split[key])}
        </Cell>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { letterSpacing: 0 },
  value: { fontSize: 13 },
  narrowValue: { fontSize: 12 },
  distance: { flex: 12 },
  time: { flex: 12 },
  delta: { flex: 10 },
});
