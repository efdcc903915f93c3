import { useWindowDimensions } from 'react-native';

import { COMPACT_WINDOW, MIN_WINDOW_WIDTH } from '../theme/layout';
import { MAX_FONT_SCALE } from '../theme/typography';
import { clampValue } from '../utils/math';

type CompactLayout = {
  /** A large system font scale reduces the effective width. */
  isNarrow: boolean;
  isShort: boolean;
  /** The largest font scale at which a line that fills the narrowest window still fits. */
  maxLineScale: number;
};

export function useCompactLayout(): CompactLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / Math.max(1, fontScale) < COMPACT_WINDOW.width,
    isShort: height < COMPACT_WINDOW.height,
    maxLineScale: clampValue(width / MIN_WINDOW_WIDTH, 1, MAX_FONT_SCALE),
  };
}
