import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';
import { LARGE_CONTROL_SIZE, RADII } from '../../theme/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const HOLD_DURATION_MS = 1500;
/** Pointer movement tolerated during the long press, which a wet screen increases. */
const MAX_POINTER_TRAVEL_PX = 80;
// The progress is information, so it also animates when the user has reduced motion.
const PROGRESS_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

type HoldButtonProps = {
  label: string;
  onComplete: () => void;
  /** Makes the button a square that reads "Hold". Otherwise it takes the free width of its row. */
  isCompact?: boolean;
};

/** A destructive button that fills while it is held. */
export function HoldButton({ label, onComplete, isCompact = false }: HoldButtonProps): ReactNode {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  const gesture = Gesture.LongPress()
    .withTestId('hold-button')
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_POINTER_TRAVEL_PX)
    .shouldCancelWhenOutside(false)
    .onBegin(() => progress.set(withTiming(1, PROGRESS_TIMING)))
    .onStart(() => onComplete())
    .onFinalize(() => progress.set(withTiming(0, { duration: 150 })));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onComplete()}
        onAccessibilityTap={() => onComplete()}
        style={[
          styles.button,
          isCompact ? styles.compact : styles.wide,
          { backgroundColor: colors.accents.red.tint },
        ]}
      >
        <Animated.View
          style={[styles.progress, { backgroundColor: colors.accents.red.fill }, progressStyle]}
        />
        <Icon name="stop" size={18} tone="red" />
        <AppText
          variant={isCompact ? 'badge' : 'toolbar'}
          tone="red"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {isCompact ? 'Hold' : label}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    height: LARGE_CONTROL_SIZE,
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
  wide: { flex: 1, flexDirection: 'row', gap: 8 },
  compact: { width: LARGE_CONTROL_SIZE },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.4 },
});
