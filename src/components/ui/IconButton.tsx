import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../theme/icons';
import { MIN_TARGET_SIZE, RADII } from '../../theme/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  size?: number;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isPrimary = false,
  isDisabled = false,
  size = MIN_TARGET_SIZE,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isPrimary ? colors.primary : colors.accents.slate.tint;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} tone={isPrimary ? 'onSolid' : 'default'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
  disabled: { opacity: 0.4 },
});
