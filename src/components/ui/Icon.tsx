import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../theme/icons';
import { getToneColor, type TextTone } from './AppText';

type IconProps = { name: IconName; size?: number; tone?: TextTone };

/** Decorative: the enclosing control supplies the accessibility label. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={getToneColor(colors, tone)} />;
}
