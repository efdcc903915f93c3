import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStores } from '../../../hooks/useStores';
import { useWorkoutState } from '../../../hooks/useWorkoutState';
import { HoldButton } from '../../live/HoldButton';
import { Button } from '../../ui/Button';

export function WorkoutControls(): ReactNode {
  const { pauseWorkout, resumeWorkout, stopRecording } = useStores().workout;
  const status = useWorkoutState((workout) => workout.status);
  if (status === 'countdown' || status === 'cancelled') {
    return <HoldButton label="Hold to cancel" onComplete={stopRecording} />;
  }
  return (
    <>
      {status === 'paused' ? (
        <Button label="Resume" icon="play" onPress={resumeWorkout} style={styles.action} />
      ) : (
        <Button label="Pause" icon="pause" onPress={pauseWorkout} style={styles.action} />
      )}
      <HoldButton label="Hold to end" isCompact onComplete={stopRecording} />
    </>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
