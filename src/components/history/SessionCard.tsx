import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOutcomeLabel } from '../../domain/workout/results/labels';
import type { WorkoutSession } from '../../domain/workout/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTodayEpochMs } from '../../hooks/useTodayEpochMs';
import { FOCUS_STYLES } from '../../theme/workoutAccents';
import { formatRelativeDate } from '../../utils/date';
import { formatDistance } from '../../utils/distance';
import { formatClockTime } from '../../utils/time';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

/** A workout session in a list. Pressing it opens the summary. */
export function SessionCard({ session }: { session: WorkoutSession }): ReactNode {
  const navigation = useAppNavigation();
  const date = formatRelativeDate(session.startedAt, useTodayEpochMs());
  const { icon, accent } = FOCUS_STYLES[session.focus];
  return (
    <Card
      onPress={() => navigation.navigate('WorkoutSummary', { sessionId: session.id })}
      style={styles.card}
    >
      <IconTile icon={icon} accent={accent} />
      <View style={styles.details}>
        <AppText variant="row" numberOfLines={2}>
          {session.name}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {date} · {formatClockTime(session.totalMs)} · {formatDistance(session.totalDistM)}
        </AppText>
        {session.status !== 'completed' && (
          <Row style={styles.badge}>
            <Badge accent="slate" label={getOutcomeLabel(session)} />
          </Row>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 14 },
  details: { flex: 1, justifyContent: 'center', gap: 2 },
  badge: { marginTop: 4 },
});
