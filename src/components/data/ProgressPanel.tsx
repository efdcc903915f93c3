import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../ui/AppText';
import { ProgressSegments } from '../ui/ProgressSegments';
import { Row } from '../ui/Row';

export function ProgressPanel({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <>
      <Row>
        <AppText variant="row" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="row" tone="blue" isTabular>
          {Math.round(fraction * 100)}%
        </AppText>
      </Row>
      <ProgressSegments label={label} segmentCount={1} filledCount={fraction} />
      <AppText variant="caption" tone="secondary">
        Keep Splitwater open until this finishes.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
