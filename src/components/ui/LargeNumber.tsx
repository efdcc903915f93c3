import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { FONTS } from '../../theme/typography';
import { AppText, type TextTone } from './AppText';

type LargeNumberProps = TextProps & { size: number; tone?: TextTone };

/** A time, speed or distance in condensed tabular digits. It ignores the system font scale. */
export function LargeNumber({ size, style, ...textProps }: LargeNumberProps): ReactNode {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      isTabular
      style={[styles.number, { fontSize: size, lineHeight: Math.round(size * 1.1) }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: FONTS.numeric, includeFontPadding: false },
});
