import { useWindowDimensions } from 'react-native';

import { COMPACT_WINDOW } from '../theme/layout';

/** A large system font scale reduces the effective width. */
export function useCompactLayout(): { isNarrow: boolean; isShort: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / Math.max(1, fontScale) < COMPACT_WINDOW.width,
    isShort: height < COMPACT_WINDOW.height,
  };
}
