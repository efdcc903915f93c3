import { cross, range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

const LINE_COUNT = 4;
const BUOYS_PER_LINE = 7;

const BUOYS = cross(range(LINE_COUNT), range(BUOYS_PER_LINE), (lineIndex, buoyIndex) => ({
  cx: 36 + 24 * lineIndex - 5 * buoyIndex,
  cy: 6 + 14 * buoyIndex,
  fillOpacity: 0.42 * (1 - buoyIndex / BUOYS_PER_LINE),
}));

/** The lane lines of a regatta course. They fade out from the top right corner of a solid parent. */
export function BuoyLines(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={96} height={96}>
        {BUOYS.map((buoy, index) => (
          <Circle key={index} {...buoy} r={2.5} fill={colors.onSolid} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
