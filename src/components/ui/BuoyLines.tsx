import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

const LINE_OFFSETS = [0, 36, 72, 108];

/** The dotted lane lines of a regatta course, drawn at the right edge of a solid parent. */
export function BuoyLines(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={220} height={300}>
        {LINE_OFFSETS.map((offset) => (
          <Line
            key={offset}
            x1={130 + offset}
            y1={6}
            x2={10 + offset * 1.3}
            y2={300}
            stroke={colors.onSolid}
            strokeOpacity={0.25}
            strokeWidth={5}
            strokeLinecap="round"
            strokeDasharray="0.1 15"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
