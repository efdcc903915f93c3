import { advanceRace } from '../domain/race/live/advanceRace';
import {
  createRaceState,
  isRaceActive,
  type RaceConfig,
  type RaceEvent,
  type RaceState,
} from '../domain/race/live/raceState';
import type { RaceRecord } from '../domain/race/types';
import { createRecorder, type Recorder, type RecorderDependencies } from './recorder';

export type RaceStore = Recorder<RaceState, RaceEvent, RaceRecord> & {
  armRace(config: Omit<RaceConfig, 'id'>): void;
  startArmedRace(): void;
};

export function createRaceStore(dependencies: RecorderDependencies): RaceStore {
  const recorder = createRecorder<RaceState, RaceEvent, RaceRecord>(dependencies, {
    tickIntervalMs: 100,
    advanceState: advanceRace,
    isActive: isRaceActive,
    selectRecord: (state) => state.record,
    saveRecord: (repositories, record) => repositories.races.saveRace(record),
  });

  return {
    ...recorder,

    armRace(config) {
      const id = dependencies.services.device.createId();
      recorder.beginRecording((nowMs, epochMs) =>
        createRaceState({ ...config, id }, nowMs, epochMs),
      );
    },

    startArmedRace: () => recorder.dispatchEvent((nowMs) => ({ type: 'start', nowMs })),
  };
}
