import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme/layout';
import { FONTS } from '../../theme/typography';
import { Field } from './Field';
import type { SelectionProps } from './selection';

/** The platform's picker: a wheel on iOS, a dropdown on Android. */
export function PickerField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const { colors } = useTheme();
  const colorStyle = { color: colors.text, backgroundColor: colors.card };
  return (
    <Field label={label}>
      <View style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.track }]}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          dropdownIconColor={colors.textSecondary}
          style={[styles.picker, colorStyle]}
          itemStyle={[styles.wheel, colorStyle]}
        >
          {options.map((option) => (
            <Picker.Item
              key={option.value}
              label={option.label}
              value={option.value}
              style={colorStyle}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.control, borderWidth: 1, paddingHorizontal: 10, overflow: 'hidden' },
  picker: { minHeight: 50, borderWidth: 0, fontFamily: FONTS.semiBold, fontSize: 16 },
  wheel: { height: 110, fontFamily: FONTS.semiBold, fontSize: 16 },
});
