import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { MIN_TARGET_SIZE } from '../../theme/layout';
import { AppText } from './AppText';
import { Row } from './Row';

type TitleHeaderProps = { title: string; overline?: string; accessory?: ReactNode };

/** The header of a tab screen. */
export function TitleHeader({ title, overline, accessory }: TitleHeaderProps): ReactNode {
  const { isNarrow } = useCompactLayout();
  return (
    <Row gap={8} style={styles.header}>
      <View style={styles.text}>
        {overline !== undefined && (
          <AppText variant="label" tone="secondary" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
          {title}
        </AppText>
      </View>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: MIN_TARGET_SIZE }, text: { flex: 1 } });
