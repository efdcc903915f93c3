import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RecordCounts } from '../../domain/backup/format';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

const ROWS: { type: keyof RecordCounts; label: string; icon: IconName; accent: Accent }[] = [
  { type: 'race', label: 'Races', icon: 'flag-outline', accent: 'blue' },
  { type: 'session', label: 'Workouts done', icon: 'stopwatch-outline', accent: 'sky' },
  { type: 'workout', label: 'My workouts', icon: 'create-outline', accent: 'violet' },
];

type RecordCountListProps = {
  counts: RecordCounts;
  /** Shown beside each count from which it differs. */
  newCounts?: RecordCounts;
};

export function RecordCountList({ counts, newCounts = counts }: RecordCountListProps): ReactNode {
  const { isNarrow } = useCompactLayout();
  return (
    <Card>
      {ROWS.map(({ type, label, icon, accent }) => {
        const newLabel = newCounts[type] === counts[type] ? null : `${newCounts[type]} new`;
        const countLabel = `${label}: ${counts[type]}`;
        return (
          <Row
            key={type}
            accessible
            aria-label={newLabel ? `${countLabel}, ${newLabel}` : countLabel}
            gap={10}
          >
            {!isNarrow && <Icon name={icon} tone={accent} />}
            <AppText style={styles.label}>{label}</AppText>
            {newLabel && (
              <Badge label={newLabel} accent={newCounts[type] > 0 ? 'green' : 'slate'} />
            )}
            <AppText variant="subheading" align="right" isTabular style={styles.count}>
              {counts[type]}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, count: { minWidth: 26 } });
