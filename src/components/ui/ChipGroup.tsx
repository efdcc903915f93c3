import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import type { SelectionProps } from './selection';
import { Touchable } from './Touchable';

type ChipGroupProps<Value> = SelectionProps<Value> & {
  /** Horizontal padding of the parent. The chips scroll across it to the parent's edge. */
  parentPadding?: number;
};

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  parentPadding = SPACING.gutter,
}: ChipGroupProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding }]}
    >
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, option.value === value ? selectedStyle : unselectedStyle]}
        >
          <AppText variant="control" tone={option.value === value ? 'onSolid' : 'default'}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8 },
  chip: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
  },
});
