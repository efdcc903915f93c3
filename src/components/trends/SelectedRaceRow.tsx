import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatResult } from '../../domain/race/labels';
import type { Race } from '../../domain/race/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../hooks/useTheme';
import { useTodayEpochMs } from '../../hooks/useTodayEpochMs';
import { MIN_TARGET_SIZE, RADII } from '../../theme/layout';
import { formatRelativeDate } from '../../utils/date';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The race at the selected point of the trend chart. Pressing it opens the summary. */
export function SelectedRaceRow({ race }: { race: Race }): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const date = formatRelativeDate(race.startedAt, useTodayEpochMs());
  const details = race.officialMs === null ? date : `${date} · Official`;
  return (
    <Touchable
      aria-label={`Open race: ${formatResult(race)}, ${details}`}
      onPress={() => navigation.navigate('RaceSummary', { raceId: race.id })}
      style={[styles.row, { backgroundColor: colors.muted }]}
    >
      <AppText variant="subheading" isTabular>
        {formatResult(race)}
      </AppText>
      <AppText variant="caption" tone="onMuted" style={styles.details}>
        {details}
      </AppText>
      <Icon name="chevron-forward" size={18} tone="onMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
  },
  details: { flex: 1 },
});
