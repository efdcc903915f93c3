import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';

export type Metric = { icon: IconName; accent: Accent; value: string; label: string };

/** A row of two or three equally wide tiles. */
export function MetricTiles({ metrics }: { metrics: Metric[] }): ReactNode {
  const { isNarrow, maxLineScale } = useCompactLayout();
  const isDense = isNarrow && metrics.length > 2;
  return (
    <Row align="stretch" gap={isDense ? 8 : 12}>
      {metrics.map(({ icon, accent, value, label }) => (
        <Card key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          <Icon name={icon} size={22} tone={accent} />
          <AppText
            variant={isDense ? 'toolbar' : 'heading'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxLineScale}
          >
            {value}
          </AppText>
          <AppText
            variant="label"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={maxLineScale}
            style={styles.label}
          >
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingVertical: 13 },
  label: { letterSpacing: 0.5 },
});
