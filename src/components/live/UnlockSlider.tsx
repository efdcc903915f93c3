import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { LARGE_CONTROL_SIZE, RADII } from '../../theme/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { clampValue } from '../../utils/math';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const REQUIRED_TRAVEL_FRACTION = 0.85;
const MAX_VERTICAL_TRAVEL_PX = 70;

/**
 * Requires a drag that starts on the handle, stays level and is released at the far end. Water
 * produces taps, holds and downward streaks, none of which qualifies.
 */
export function UnlockSlider({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutSize({ width: 288, height: LARGE_CONTROL_SIZE });
  const maxOffset = width - LARGE_CONTROL_SIZE;
  const offset = useSharedValue(0);
  const handleStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = Gesture.Pan()
    .withTestId('unlock-slider')
    .runOnJS(true)
    .onUpdate(({ translationX }) => offset.set(clampValue(translationX, 0, maxOffset)))
    .onEnd(({ translationX, translationY }, isReleased) => {
      const isAtEnd = translationX >= maxOffset * REQUIRED_TRAVEL_FRACTION;
      if (isReleased && isAtEnd && Math.abs(translationY) <= MAX_VERTICAL_TRAVEL_PX) onUnlock();
    })
    .onFinalize(() => offset.set(withTiming(0)));

  return (
    <View
      accessible
      role="button"
      aria-label="Slide to unlock"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onUnlock}
      onAccessibilityTap={onUnlock}
      onLayout={onLayout}
      style={[styles.track, { backgroundColor: colors.accents.slate.tint }]}
    >
      <AppText variant="toolbar" tone="slate" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        Slide to unlock
      </AppText>
      <Icon name="arrow-forward" tone="slate" />
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.handle, { backgroundColor: colors.primary }, handleStyle]}>
          <Icon name="lock-closed" size={24} tone="onSolid" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    height: LARGE_CONTROL_SIZE,
    paddingLeft: LARGE_CONTROL_SIZE,
    borderRadius: RADII.button,
  },
  handle: {
    position: 'absolute',
    left: 0,
    width: LARGE_CONTROL_SIZE,
    height: LARGE_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
});
