import { useContext } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext } from '../context/ThemeContext';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../theme/colors';

export function useTheme(): { colors: Colors; isDark: boolean } {
  const themeMode = useContext(ThemeContext);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  return { colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark };
}
