import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { getResultMs } from '../../../domain/race/result';
import { parseTargetTime } from '../../../domain/race/timeEntry';
import type { RaceCategory } from '../../../domain/race/types';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useProfile } from '../../../hooks/useProfile';
import { useBestRace } from '../../../hooks/useRaceQueries';
import { useTheme } from '../../../hooks/useTheme';
import { MIN_TARGET_SIZE } from '../../../theme/layout';
import { FONTS } from '../../../theme/typography';
import { calculateSpeedMps, formatSpeedWithUnit, type SpeedUnits } from '../../../utils/speed';
import { formatRaceTime } from '../../../utils/time';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { FieldMessage } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';

/** Beyond these limits, the "Use best" button does not fit beside a target and moves below it. */
const INLINE_BEST_LIMITS = { minWindowWidth: 385, maxTextLength: 6 };

type TargetTimeCardProps = {
  category: RaceCategory;
  text: string;
  /** Shows an error even while the user is typing. */
  isSubmitted: boolean;
  onChangeText: (text: string) => void;
  inputRef: Ref<TextInput>;
};

function describeTarget(
  targetMs: number | null | undefined,
  distanceM: number,
  units: SpeedUnits,
): string {
  if (!targetMs) return 'Optional. Type 420 for 4:20.';
  const speed = formatSpeedWithUnit(calculateSpeedMps(distanceM, targetMs), units);
  return `${formatRaceTime(targetMs)} needs an average of ${speed}`;
}

export function TargetTimeCard({
  category,
  text,
  isSubmitted,
  onChangeText,
  inputRef,
}: TargetTimeCardProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { isNarrow } = useCompactLayout();
  const { width, fontScale } = useWindowDimensions();
  const { units } = useProfile();
  const [isFocused, setIsFocused] = useState(false);
  const bestRace = useBestRace(category).data;
  const bestMs = bestRace ? getResultMs(bestRace) : null;
  const entry = parseTargetTime(text);
  const error = isFocused && !isSubmitted ? undefined : entry.error;

  function handleBlur(): void {
    setIsFocused(false);
    if (entry.timeMs) onChangeText(formatRaceTime(entry.timeMs));
  }

  const bestText = bestMs === null ? null : formatRaceTime(bestMs);
  const isBestInline =
    text === '' ||
    (width / fontScale >= INLINE_BEST_LIMITS.minWindowWidth &&
      text.length <= INLINE_BEST_LIMITS.maxTextLength);
  const bestButton = bestText !== null && bestText !== text && (
    <Touchable onPress={() => onChangeText(bestText)} style={styles.bestButton}>
      <Badge accent="amber" label={`Use best ${bestText}`} />
    </Touchable>
  );

  return (
    <Card style={[styles.card, error !== undefined && { borderColor: colors.accents.red.fill }]}>
      <Row gap={8}>
        <TextInput
          ref={inputRef}
          aria-label="Target time"
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholder="m:ss.t"
          placeholderTextColor={colors.textSecondary}
          keyboardType="decimal-pad"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          returnKeyType="done"
          selectTextOnFocus
          allowFontScaling={false}
          style={[styles.input, isNarrow && styles.narrowInput, { color: colors.text }]}
        />
        {isBestInline && bestButton}
        {text !== '' && (
          <IconButton
            icon="close"
            accessibilityLabel="Clear target"
            onPress={() => onChangeText('')}
          />
        )}
      </Row>
      <FieldMessage error={error} hint={describeTarget(entry.timeMs, category.distanceM, units)} />
      {!isBestInline && bestButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 8, paddingBottom: 14 },
  input: { flex: 1, minWidth: 0, height: 64, padding: 0, fontFamily: FONTS.numeric, fontSize: 52 },
  narrowInput: { fontSize: 42 },
  bestButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', alignItems: 'flex-start' },
});
