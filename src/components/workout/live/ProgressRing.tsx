import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../../hooks/useTheme';
import type { Accent } from '../../../theme/colors';

const STROKE_FRACTION = 0.055;

type ProgressRingProps = { size: number; accent: Accent; filledFraction: number };

/** A ring that is filled clockwise from the top. It lies behind its siblings. */
export function ProgressRing({ size, accent, filledFraction }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = size * STROKE_FRACTION;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle {...circle} stroke={colors.border} />
      <Circle
        {...circle}
        stroke={colors.accents[accent].fill}
        strokeLinecap="round"
        strokeDasharray={[circumference * filledFraction, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
