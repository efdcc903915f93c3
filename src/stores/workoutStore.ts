import type { BoatClass } from '../domain/race/types';
import { advanceWorkout } from '../domain/workout/live/advanceWorkout';
import {
  createWorkoutConfig,
  createWorkoutState,
  isWorkoutActive,
  type WorkoutEvent,
  type WorkoutState,
} from '../domain/workout/live/workoutState';
import type { Workout, WorkoutSession } from '../domain/workout/types';
import { createRecorder, type Recorder, type RecorderDependencies } from './recorder';

export type WorkoutStore = Recorder<WorkoutState, WorkoutEvent, WorkoutSession> & {
  startWorkout(workout: Workout, boatClass: BoatClass): void;
  pauseWorkout(): void;
  resumeWorkout(): void;
  skipStep(): void;
};

export function createWorkoutStore(dependencies: RecorderDependencies): WorkoutStore {
  const recorder = createRecorder<WorkoutState, WorkoutEvent, WorkoutSession>(dependencies, {
    tickIntervalMs: 250,
    advanceState: advanceWorkout,
    isActive: isWorkoutActive,
    selectRecord: (state) => state.session,
    saveRecord: (repositories, session) => repositories.sessions.saveSession(session),
  });

  return {
    ...recorder,

    startWorkout(workout, boatClass) {
      const id = dependencies.services.device.createId();
      const config = createWorkoutConfig(workout, { id, boatClass });
      recorder.beginRecording((nowMs, epochMs) => createWorkoutState(config, nowMs, epochMs));
    },

    pauseWorkout: () => recorder.dispatchEvent((nowMs) => ({ type: 'pause', nowMs })),
    resumeWorkout: () => recorder.dispatchEvent((nowMs) => ({ type: 'resume', nowMs })),
    skipStep: () => recorder.dispatchEvent((nowMs) => ({ type: 'skip', nowMs })),
  };
}
