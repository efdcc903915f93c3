import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  START_CONFIRMATION_DISTANCE_M,
  type StartPhase,
} from '../../../domain/race/live/startDetector';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useRaceState } from '../../../hooks/useRaceState';
import { useStores } from '../../../hooks/useStores';
import type { Accent } from '../../../theme/colors';
import type { IconName } from '../../../theme/icons';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ArmedCard, ArmedCardText } from './ArmedCard';

type PhaseContent = { accent: Accent; icon: IconName; title: string; message: string };

const PHASE_CONTENT: Record<StartPhase, PhaseContent> = {
  waitingForFix: {
    accent: 'amber',
    icon: 'warning',
    title: 'Waiting for GPS',
    message: "Your start can't be timed until the signal is back.",
  },
  moving: {
    accent: 'amber',
    icon: 'hand-left',
    title: 'Stop the boat',
    message: 'You are already moving. Hold still for a moment, then go.',
  },
  ready: {
    accent: 'blue',
    icon: 'flag',
    title: 'Ready',
    message: 'Go when you like. The clock starts with your first stroke.',
  },
  accelerating: {
    accent: 'green',
    icon: 'stopwatch',
    title: 'Keep going',
    message: `Timing from your first stroke. Stop within ${START_CONFIRMATION_DISTANCE_M} m to start again.`,
  },
};

export function MovementStartPanel({ isLocked }: { isLocked: boolean }): ReactNode {
  const { race } = useStores();
  const { isShort } = useCompactLayout();
  const phase = useRaceState(({ signal, startDetector }) =>
    signal === 'available' ? startDetector.phase : 'waitingForFix',
  );
  const { accent, icon, title, message } = PHASE_CONTENT[phase];
  const canDetectStart = phase === 'ready' || phase === 'accelerating';
  return (
    <>
      <ArmedCard accent={accent} aria-live="polite">
        <Icon name={icon} size={isShort ? 80 : 140} tone="onSolid" />
        <AppText
          role="heading"
          variant="title"
          style={!isShort && styles.largeTitle}
          tone="onSolid"
          align="center"
          maxFontSizeMultiplier={1.15}
        >
          {title}
        </AppText>
        <ArmedCardText accent={accent} maxFontSizeMultiplier={1.15} style={styles.message}>
          {message}
        </ArmedCardText>
      </ArmedCard>
      {!canDetectStart && !isLocked && (
        <Button
          label="Start the clock now"
          icon="play"
          variant="secondary"
          onPress={race.startArmedRace}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  largeTitle: { fontSize: 38, lineHeight: 46 },
  message: { maxWidth: 260, marginBottom: 12 },
});
