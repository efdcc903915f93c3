import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Effort } from '../../../domain/workout/results/efforts';
import {
  describeMissingEfforts,
  INCOMPLETE_EFFORT_LABEL,
} from '../../../domain/workout/results/labels';
import type { SessionSummary } from '../../../domain/workout/results/sessionSummary';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useProfile } from '../../../hooks/useProfile';
import { useTheme } from '../../../hooks/useTheme';
import { RADII } from '../../../theme/layout';
import type { TextVariant } from '../../../theme/typography';
import { formatMetres } from '../../../utils/distance';
import { formatSpeed, formatSpeedWithUnit, SPEED_UNIT_SYMBOLS } from '../../../utils/speed';
import { formatRaceTime } from '../../../utils/time';
import { AppText, type TextTone } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';

type CellsProps = { texts: string[]; variant: TextVariant; tone: TextTone };
type RowStatus = { marker: string; description: string; tone: TextTone };

export function EffortTable({ summary }: { summary: SessionSummary }): ReactNode {
  const { units } = useProfile();
  const { session, efforts, comparison } = summary;
  if (efforts.length === 0) {
    return (
      <Card>
        <AppText tone="secondary">{describeMissingEfforts(session)}</AppText>
      </Card>
    );
  }
  const headings = ['Effort', 'Time', 'Dist.', SPEED_UNIT_SYMBOLS[units]];
  return (
    <Card style={styles.table}>
      <Row aria-hidden gap={0} style={styles.row}>
        <Cells texts={headings} variant="label" tone="secondary" />
      </Row>
      {efforts.map((effort) => (
        <EffortRow key={effort.number} effort={effort} isBest={effort === comparison?.bestEffort} />
      ))}
      {efforts.some((effort) => !effort.isComplete) && (
        <AppText variant="caption" tone="secondary" style={styles.row}>
          * {INCOMPLETE_EFFORT_LABEL}
        </AppText>
      )}
    </Card>
  );
}

function getRowStatus({ isComplete }: Effort, isBest: boolean): RowStatus {
  if (isBest) return { marker: ' Best', description: ', Best', tone: 'green' };
  if (isComplete) return { marker: '', description: '', tone: 'default' };
  return { marker: ' *', description: `, ${INCOMPLETE_EFFORT_LABEL}`, tone: 'secondary' };
}

function EffortRow({ effort, isBest }: { effort: Effort; isBest: boolean }): ReactNode {
  const { colors } = useTheme();
  const { units } = useProfile();
  const { marker, description, tone } = getRowStatus(effort, isBest);
  const { number, meanSpeedMps } = effort;
  const time = formatRaceTime(effort.durationMs);
  const distance = formatMetres(effort.distanceM);
  const speed = formatSpeedWithUnit(meanSpeedMps, units);
  return (
    <Row
      accessible
      aria-label={`Effort ${number}: ${time}, ${distance}, ${speed}${description}`}
      gap={0}
      style={[styles.row, isBest && { backgroundColor: colors.accents.green.tint }]}
    >
      <Cells
        texts={[`${number}${marker}`, time, distance, formatSpeed(meanSpeedMps, units)]}
        variant="bodyStrong"
        tone={tone}
      />
    </Row>
  );
}

function Cells({ texts, variant, tone }: CellsProps): ReactNode {
  const { maxLineScale } = useCompactLayout();
  return texts.map((text, columnIndex) => (
    <AppText
      key={columnIndex}
      variant={variant}
      tone={tone}
      align={columnIndex === 0 ? 'left' : 'right'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxLineScale}
      isTabular
      style={styles.cell}
    >
      {text}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  table: { padding: 8, gap: 0 },
  row: { padding: 8, borderRadius: RADII.control },
  cell: { flex: 1 },
});
