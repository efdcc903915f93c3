import type { ReactNode } from 'react';
import { Circle, Path, Text } from 'react-native-svg';

import type { ChartShape } from '../../domain/chart/types';
import { FONTS } from '../../theme/typography';

/** Draws `shapes` inside an `Svg`. */
export function ChartShapes({ shapes }: { shapes: ChartShape[] }): ReactNode {
  return shapes.map(({ tag, attributes, text }, index) => {
    if (tag === 'path') return <Path key={index} {...attributes} />;
    if (tag === 'circle') return <Circle key={index} {...attributes} />;
    return (
      <Text key={index} fontFamily={FONTS.regular} {...attributes}>
        {text}
      </Text>
    );
  });
}
