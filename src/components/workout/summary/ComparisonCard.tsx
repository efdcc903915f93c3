import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EffortComparison } from '../../../domain/workout/results/efforts';
import {
  describeComparison,
  formatDropOff,
  formatEffortResult,
} from '../../../domain/workout/results/labels';
import { AppText, type TextTone } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { LargeNumber } from '../../ui/LargeNumber';
import { Row } from '../../ui/Row';

type FigureProps = { label: string; value: string; tone?: TextTone };

export function ComparisonCard({ comparison }: { comparison: EffortComparison }): ReactNode {
  return (
    <Card style={styles.card}>
      <Row>
        <Figure
          label="Best effort"
          value={formatEffortResult(comparison.bestEffort)}
          tone="green"
        />
        <Figure label="Drop-off" value={formatDropOff(comparison)} />
      </Row>
      <AppText variant="caption" tone="secondary">
        {describeComparison(comparison)}
      </AppText>
    </Card>
  );
}

function Figure({ label, value, tone }: FigureProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <LargeNumber size={38} tone={tone}>
        {value}
      </LargeNumber>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 }, figure: { flex: 1 } });
