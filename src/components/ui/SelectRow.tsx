import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import type { Option, SelectionProps } from './selection';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

type SelectRowProps<Value> = SelectionProps<Value> & Pick<ListRowProps, 'icon' | 'accent'>;

/** A list row that shows the selected option, and opens all options in a sheet. */
export function SelectRow<Value>({
  label,
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        title={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label} style={styles.options}>
            {options.map((option) => (
              <OptionRow
                key={option.label}
                option={option}
                isSelected={option.value === value}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

type OptionRowProps = { option: Option<unknown>; isSelected: boolean; onPress: () => void };

function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactNode {
  const { colors } = useTheme();
  const { tint, fill } = colors.accents.blue;
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      accessibilityHint={option.description}
      onPress={onPress}
      style={[
        styles.option,
        isSelected ? { backgroundColor: tint, borderColor: fill } : { borderColor: colors.border },
      ]}
    >
      <View style={styles.optionText}>
        <AppText variant="row">{option.label}</AppText>
        {option.description !== undefined && (
          <AppText variant="caption" tone="onMuted">
            {option.description}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={isSelected ? 'blue' : 'secondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  optionText: { flex: 1 },
});
