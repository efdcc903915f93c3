import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { AppText, type TextTone } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FittedNumber } from './FittedNumber';

type LiveMetricProps = { label: string; value: string; tone?: TextTone };

/** One of two cards in a row. */
export function LiveMetric({ label, value, tone }: LiveMetricProps): ReactNode {
  const { isShort } = useCompactLayout();
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.card, isShort && styles.shortCard]}
    >
      <AppText
        variant="label"
        tone="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </AppText>
      <FittedNumber text={value} tone={tone} align="left" maxSize={54} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, height: 100, paddingHorizontal: 14, paddingVertical: 12, gap: 0 },
  shortCard: { height: 72, paddingVertical: 8 },
  label: { letterSpacing: 0.8 },
});
