import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { MIN_TARGET_SIZE } from '../../theme/layout';
import { AppText } from './AppText';
import { Row } from './Row';

type TitleHeaderProps = { title: string; overline?: string; accessory?: ReactNode };

/** The header of a tab screen. */
export function TitleHeader({ title, overline, accessory }: TitleHeaderProps): ReactNode {
  const { isNarrow, maxLineScale } = useCompactLayout();
  return (
    <View style={styles.header}>
      {overline !== undefined && (
        <AppText variant="label" tone="secondary">
          {overline}
        </AppText>
      )}
      <Row gap={8}>
        <AppText
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          maxFontSizeMultiplier={maxLineScale}
          style={styles.title}
        >
          {title}
        </AppText>
        {accessory}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  title: { flex: 1 },
});
