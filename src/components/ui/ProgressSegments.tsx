import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Accent } from '../../theme/colors';
import { clampValue } from '../../utils/math';
import { Row } from './Row';

type ProgressSegmentsProps = {
  label: string;
  segmentCount: number;
  /** From 0 to `segmentCount`. A fraction fills part of a segment. */
  filledCount: number;
  height?: number;
  accent?: Accent;
};

export function ProgressSegments({
  label,
  segmentCount,
  filledCount,
  height = 10,
  accent = 'blue',
}: ProgressSegmentsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * filledCount) / segmentCount)}
      gap={segmentCount > 20 ? 2 : 4}
    >
      {range(segmentCount).map((index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors.border }]}>
          <View
            style={{
              height,
              width: `${100 * clampValue(filledCount - index, 0, 1)}%`,
              backgroundColor: colors.accents[accent].fill,
            }}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, borderRadius: 5, overflow: 'hidden' } });
