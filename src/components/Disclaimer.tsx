import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ESTIMATE_DISCLAIMER, REGATTA_NOTICE } from '../domain/disclaimer';
import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import { Row } from './ui/Row';

export function Disclaimer(): ReactNode {
  return (
    <Row gap={8} align="flex-start" style={styles.disclaimer}>
      <Icon name="information-circle-outline" size={18} tone="secondary" />
      <View style={styles.text}>
        <AppText variant="caption" tone="secondary">
          {ESTIMATE_DISCLAIMER}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {REGATTA_NOTICE}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ disclaimer: { padding: 4 }, text: { flex: 1, gap: 4 } });
