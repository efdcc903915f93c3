import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, RADII } from '../../theme/layout';
import { AppText } from './AppText';
import type { SelectionProps } from './selection';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { maxLineScale } = useCompactLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.muted, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                variant="control"
                tone={isSelected ? 'onSolid' : 'onMuted'}
                align="center"
                maxFontSizeMultiplier={maxLineScale}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    borderWidth: 1,
    paddingHorizontal: 4,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE + 2,
    paddingVertical: 4,
  },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: 9, paddingHorizontal: 2 },
});
