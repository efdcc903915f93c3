import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { THEME_MODES, type ThemeMode } from '../../domain/profile/types';
import { useProfile } from '../../hooks/useProfile';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../theme/icons';
import { RADII } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/SectionLabel';
import { Touchable } from '../ui/Touchable';

const TILES: Record<ThemeMode, { label: string; icon: IconName }> = {
  light: { label: 'Light', icon: 'sunny-outline' },
  dark: { label: 'Dark', icon: 'moon-outline' },
  system: { label: 'System', icon: 'phone-portrait-outline' },
};

export function ThemeSection(): ReactNode {
  const { themeMode, updateProfile } = useProfile();
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.accents.blue.tint,
    borderColor: colors.accents.blue.fill,
  };
  return (
    <>
      <SectionLabel>Theme</SectionLabel>
      <Card role="radiogroup" aria-label="Theme" style={styles.card}>
        {THEME_MODES.map((mode) => {
          const { label, icon } = TILES[mode];
          const isSelected = mode === themeMode;
          const tone = isSelected ? 'blue' : 'secondary';
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => updateProfile({ themeMode: mode })}
              style={[styles.tile, isSelected ? selectedStyle : { borderColor: colors.card }]}
            >
              <Icon name={icon} size={24} tone={tone} />
              <AppText variant="control" tone={tone}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 6, padding: 8 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
