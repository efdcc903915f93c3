import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { FittedNumber } from '../../live/FittedNumber';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { LargeNumber } from '../../ui/LargeNumber';
import { Row } from '../../ui/Row';
import type { Prediction } from './usePrediction';

type PredictionCardProps = {
  prediction: Prediction;
  /** Replaces the caption while it has a value. */
  secondary?: Prediction;
};

export function PredictionCard({
  prediction: { title, value, caption },
  secondary,
}: PredictionCardProps): ReactNode {
  const { isShort } = useCompactLayout();
  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      <View accessible aria-label={`${title}: ${value}`} style={styles.primary}>
        <AppText variant="label" tone="secondary" align="center" maxFontSizeMultiplier={1}>
          {title}
        </AppText>
        <FittedNumber text={value} />
      </View>
      {secondary && secondary.finishMs !== null ? (
        <PredictionLine prediction={secondary} />
      ) : (
        <AppText
          variant="control"
          tone="secondary"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {caption}
        </AppText>
      )}
    </Card>
  );
}

function PredictionLine({
  prediction: { title, inlineLabel, value },
}: {
  prediction: Prediction;
}): ReactNode {
  const { isNarrow, isShort } = useCompactLayout();
  return (
    <Row accessible aria-label={`${title}: ${value}`} gap={8} align="baseline" justify="center">
      <AppText variant="control" tone="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {isNarrow ? title : inlineLabel}
      </AppText>
      <LargeNumber size={isShort ? 22 : 30}>{value}</LargeNumber>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0 },
  shortCard: { minHeight: 72, paddingVertical: 6 },
  primary: { flex: 1 },
});
