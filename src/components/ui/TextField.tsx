import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme/layout';
import { FONTS, MAX_FONT_SCALE } from '../../theme/typography';
import { Field, type FieldProps } from './Field';

type TextFieldProps = TextInputProps & FieldProps;

export function TextField({
  label,
  error,
  hint,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const borderColor = error ? colors.accents.red.fill : colors.track;
  return (
    <Field label={label} error={error} hint={hint} containerStyle={containerStyle}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.card, borderColor },
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    borderRadius: RADII.control,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
