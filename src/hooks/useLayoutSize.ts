import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type Size = { width: number; height: number };

/** Measures the view that receives `onLayout`. `initialSize` applies until the first layout. */
export function useLayoutSize(
  initialSize: Size,
): Size & { onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState(initialSize);
  return {
    ...size,
    onLayout({ nativeEvent: { layout } }) {
      // A view on a hidden screen reports a width of 0.
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  };
}
