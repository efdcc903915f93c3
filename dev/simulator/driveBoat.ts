import type { StoreApi } from 'zustand/vanilla';

import type { RaceState } from '../../src/domain/race/live/raceState';
import type { AppStores } from '../../src/stores/appStores';
import type { FakeLocationSource } from '../services/FakeLocationSource';
import { translateTrack } from '../tracks/course';
import type { SimulatorState } from './createSimulator';
import { calculateRaceSpeedFraction, calculateWorkoutSpeedFraction } from './paddlerModel';

/** A movement start needs the track to play while the race is still armed. */
function isTrackDue(race: RaceState | null): boolean {
  return (
    race?.status === 'running' || (race?.status === 'armed' && race.config.startMode === 'movement')
  );
}

/** Moves the simulated boat as a paddler would in the active recording. */
export function driveBoat(
  location: FakeLocationSource,
  settings: StoreApi<SimulatorState>,
  { race, workout }: AppStores,
): void {
  function calculateSpeedFraction(): number {
    const workoutState = workout.getState().recording;
    if (workoutState && workout.isRecording()) return calculateWorkoutSpeedFraction(workoutState);
    const { recording, nowMs } = race.getState();
    return recording ? calculateRaceSpeedFraction(recording, nowMs) : 0;
  }

  function updateSpeed(): void {
    const { speedMps, isSpeedConstant } = settings.getState();
    location.setSpeed(isSpeedConstant ? speedMps : speedMps * calculateSpeedFraction());
  }

  settings.subscribe(updateSpeed);
  workout.subscribe(updateSpeed);
  race.subscribe(updateSpeed);
  race.subscribe(({ recording }, previous) => {
    if (isTrackDue(recording) === isTrackDue(previous.recording)) return;
    const { track } = settings.getState();
    location.playTrack(
      track && isTrackDue(recording) ? translateTrack(track.fixes, location.getPosition()) : null,
    );
  });
}
