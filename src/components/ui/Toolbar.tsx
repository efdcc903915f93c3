import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

type ToolbarProps = { title: string; isModal?: boolean; accessory?: ReactNode };

/** The header of a stack screen: back or close, the title, and trailing controls. */
export function Toolbar({ title, isModal = false, accessory }: ToolbarProps): ReactNode {
  const navigation = useNavigation();
  const { maxLineScale } = useCompactLayout();
  return (
    <Row gap={10}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        accessibilityLabel={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="toolbar"
        numberOfLines={1}
        maxFontSizeMultiplier={maxLineScale}
        style={styles.title}
      >
        {title}
      </AppText>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
