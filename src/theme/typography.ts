import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  BarlowCondensed_700Bold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  Inter_900Black,
};

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  black: 'Inter_900Black',
  numeric: 'BarlowCondensed_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = StyleSheet.create({
  title: { fontFamily: FONTS.black, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.black, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  toolbar: { fontFamily: FONTS.black, fontSize: 17, lineHeight: 22 },
  subheading: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 23 },
  row: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.extraBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_STYLES;

/** Upper limit applied to the system font scale. */
export const MAX_FONT_SCALE = 1.4;

/** The limit on live screens, which do not scroll. */
export const MAX_COMPACT_FONT_SCALE = 1.15;
