import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { TextTone } from '../ui/AppText';
import { LargeNumber } from '../ui/LargeNumber';

// Glyph sizes of Barlow Condensed Bold, as a fraction of the font size, with a margin.
const DIGIT_WIDTH_EM = 0.52;
const PUNCTUATION_WIDTH_EM = 0.28;
const DIGIT_HEIGHT_EM = 0.88;
/** Digits have no descender, so they lie this far below the centre of their line. */
const DIGIT_OFFSET_EM = 0.05;

type FittedNumberProps = {
  text: string;
  tone?: TextTone;
  align?: 'left' | 'center';
  maxSize?: number;
  /** Reserves the width of this text, so that a shorter `text` keeps the same size. */
  reservedText?: string;
};

function estimateWidthEm(text: string): number {
  return sum(text, (character) => (/[.:]/.test(character) ? PUNCTUATION_WIDTH_EM : DIGIT_WIDTH_EM));
}

/** Displays `text` at the largest size that fits the free space of its parent. */
export function FittedNumber({
  text,
  tone,
  align = 'center',
  maxSize = 190,
  reservedText = '',
}: FittedNumberProps): ReactNode {
  const { width, height, onLayout } = useLayoutSize({ width: 120, height: 40 });
  const widthEm = Math.max(estimateWidthEm(text), estimateWidthEm(reservedText));
  const size = Math.floor(Math.min(maxSize, height / DIGIT_HEIGHT_EM, width / widthEm));
  const transform = [{ translateY: -size * DIGIT_OFFSET_EM }];
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <LargeNumber size={size} tone={tone} style={[styles.number, { textAlign: align, transform }]}>
        {text}
      </LargeNumber>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', minHeight: 24 },
  // Absolute positioning keeps the text's size from affecting the measured frame.
  number: { position: 'absolute', left: 0, right: 0 },
});
