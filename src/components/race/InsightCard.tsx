import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Insight } from '../../domain/race/analysis/insights';
import type { IconName } from '../../theme/icons';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

export function InsightCard({ icon, insight }: { icon: IconName; insight: Insight }): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText role="heading" variant="row">
          {insight.title}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {insight.text}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row' }, text: { flex: 1, gap: 3 } });
