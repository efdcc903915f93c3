import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GpsStatus } from '../../domain/tracking/types';
import { useAccessProblem } from '../../hooks/useAccessProblem';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useGpsState } from '../../hooks/useGps';
import { useTheme } from '../../hooks/useTheme';
import type { Accent } from '../../theme/colors';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

const STATUS_STYLES: Record<GpsStatus | 'off', { label: string; accent: Accent }> = {
  good: { label: 'GPS good', accent: 'green' },
  weak: { label: 'GPS weak', accent: 'amber' },
  noFix: { label: 'No fix', accent: 'slate' },
  off: { label: 'GPS off', accent: 'slate' },
};

export function GpsStatusPill(): ReactNode {
  const { colors } = useTheme();
  const { maxLineScale } = useCompactLayout();
  const status = useGpsState((gps) => gps.status);
  const accessProblem = useAccessProblem();
  const { label, accent } = STATUS_STYLES[accessProblem ? 'off' : status];
  const { fill } = colors.accents[accent];
  return (
    <Row gap={6} style={[styles.pill, { borderColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: fill }]} />
      <AppText
        variant="label"
        tone={accent}
        maxFontSizeMultiplier={maxLineScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderWidth: 1, borderRadius: 16, paddingHorizontal: 10, paddingVertical: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { letterSpacing: 0.5 },
});
