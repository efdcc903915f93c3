import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Line, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import type { Accent } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

const BUOY_LINE_OFFSETS = [-84, -28, 28, 84];
const KAYAKS = [
  { x: -42, y: -56, opacity: 0.45 },
  { x: 36, y: 0, opacity: 1 },
  { x: -14, y: 56, opacity: 0.45 },
];

/** Three kayaks in their lanes, seen from above. It fills the free height of a `HeroCard`. */
export function CourseIllustration({ accent }: { accent: Accent }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="-160 -125 320 250" style={StyleSheet.absoluteFill}>
        <G transform="rotate(-12)">
          {BUOY_LINE_OFFSETS.map((y) => (
            <Line
              key={y}
              x1={-500}
              x2={500}
              y1={y}
              y2={y}
              stroke={colors.onSolid}
              strokeOpacity={0.35}
              strokeWidth={4.5}
              strokeLinecap="round"
              strokeDasharray="0.1 16"
            />
          ))}
          {KAYAKS.map(({ x, y, opacity }) => (
            <G key={y} transform={`translate(${x} ${y})`} opacity={opacity}>
              <Kayak color={colors.onSolid} waterColor={colors.accents[accent].solid} />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}

/** Draws the wake, the hull, the cockpit, the paddler and the paddle, in that order. */
function Kayak({ color, waterColor }: { color: string; waterColor: string }): ReactNode {
  return (
    <G fill={color}>
      <Path d="M-92 -1 L-160 -11 V-8 Z M-92 1 L-160 11 V8 Z" opacity={0.5} />
      <Path d="M-86 0 Q-14 -19 92 0 Q-14 19 -86 0 Z" />
      <Ellipse cx={-5} rx={17} ry={6} fill={waterColor} />
      <Circle cx={-12} r={4.2} />
      <G transform="translate(3 0) rotate(28)">
        <Line y1={-18} y2={18} stroke={color} strokeWidth={2} />
        <Ellipse cy={-20} rx={3} ry={6.5} />
        <Ellipse cy={20} rx={3} ry={6.5} />
      </G>
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 110, margin: -SPACING.heroPadding, marginBottom: 10 },
});
