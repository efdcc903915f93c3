import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../theme/layout';
import { LiveCard } from '../../live/LiveCard';

/** Fills the live screen while an ended workout waits for its last fix. */
export function EndedPanel({ isCompleted }: { isCompleted: boolean }): ReactNode {
  return (
    <LiveCard
      icon={isCompleted ? 'checkmark-circle' : 'flag'}
      title={isCompleted ? 'Workout complete' : 'Workout ended'}
      caption="Saving your results…"
      style={styles.ended}
    />
  );
}

const styles = StyleSheet.create({ ended: { marginBottom: SPACING.cardGap } });
