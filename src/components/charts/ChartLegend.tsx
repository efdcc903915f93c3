import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { createChartStyles } from '../../domain/chart/chartStyles';
import { listLegendEntries, SWATCH_SIZE } from '../../domain/chart/legend';
import type { Chart } from '../../domain/chart/types';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { ChartShapes } from './ChartShapes';

export function ChartLegend({ chart }: { chart: Chart }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {listLegendEntries(chart, createChartStyles(colors)).map(({ label, swatch }) => (
        <Row key={label} gap={5}>
          <Svg {...SWATCH_SIZE}>
            <ChartShapes shapes={[swatch]} />
          </Svg>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
});
