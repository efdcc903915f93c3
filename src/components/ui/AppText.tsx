import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Accent, Colors } from '../../theme/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../../theme/typography';

export type TextTone = 'default' | 'secondary' | 'onMuted' | 'onSolid' | Accent;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width. */
  isTabular?: boolean;
};

export function getToneColor(colors: Colors, tone: TextTone): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onMuted':
      return colors.textOnMuted;
    case 'onSolid':
      return colors.onSolid;
    default:
      return colors.accents[tone].text;
  }
}

/** iOS does not shrink `lineHeight` with fitted text, and Android does not cap its scaling. */
function needsNaturalLineHeight({
  adjustsFontSizeToFit = false,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: TextProps): boolean {
  const isCapped = PixelRatio.getFontScale() > (maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  return adjustsFontSizeToFit || (allowFontScaling && isCapped);
}

export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: getToneColor(colors, tone), textAlign: align },
        isTabular && styles.tabular,
        style,
        needsNaturalLineHeight(textProps) && { lineHeight: undefined },
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
