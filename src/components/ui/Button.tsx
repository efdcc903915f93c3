import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useTheme } from '../../hooks/useTheme';
import type { Colors } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { LARGE_CONTROL_SIZE, MIN_TARGET_SIZE, RADII } from '../../theme/layout';
import { AppText, getToneColor, type TextTone } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

function getAppearance(
  colors: Colors,
  variant: ButtonVariant | 'disabled',
): { backgroundColor?: string; tone: TextTone } {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.primary, tone: 'onSolid' };
    case 'secondary':
      return { backgroundColor: colors.accents.blue.tint, tone: 'blue' };
    case 'destructive':
      return { backgroundColor: colors.accents.red.tint, tone: 'red' };
    case 'disabled':
      return { backgroundColor: colors.accents.slate.tint, tone: 'slate' };
    case 'text':
      return { tone: 'blue' };
  }
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { maxLineScale } = useCompactLayout();
  const { backgroundColor, tone } = getAppearance(colors, isDisabled ? 'disabled' : variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator color={getToneColor(colors, tone)} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} size={size === 'large' ? 20 : 18} />}
      <AppText
        variant={size === 'large' ? 'toolbar' : 'control'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={maxLineScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  large: { minHeight: LARGE_CONTROL_SIZE, paddingHorizontal: 20 },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
