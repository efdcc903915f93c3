import { createDefaultPacingProfile } from '../domain/race/forecast/defaultProfiles';
import { advanceRace } from '../domain/race/live/advanceRace';
import {
  createRaceState,
  isRaceActive,
  type RaceConfig,
  type RaceEvent,
  type RaceState,
} from '../domain/race/live/raceState';
import type { RaceCategory, RaceRecord } from '../domain/race/types';
import { ignoreRejection } from '../utils/promise';
import { loadPacingProfile } from './queries/pacingProfile';
import { createRecorder, type Recorder, type RecorderDependencies } from './recorder';

export type RaceStore = Recorder<RaceState, RaceEvent, RaceRecord> & {
  /** Arms at once with the default profile, which the paddler's own replaces when it has loaded. */
  armRace(config: Omit<RaceConfig, 'id' | 'pacingProfile'>): void;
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

  async function applyLearnedPacingProfile(raceId: string, category: RaceCategory): Promise<void> {
    const pacingProfile = await loadPacingProfile(dependencies.services.storage, category);
    recorder.dispatchEvent(() => ({ type: 'pacingProfileLoaded', raceId, pacingProfile }));
  }

  return {
    ...recorder,

    armRace(config) {
      const id = dependencies.services.device.createId();
      const pacingProfile = createDefaultPacingProfile(config.distanceM);
      recorder.beginRecording((nowMs, epochMs) =>
        createRaceState({ ...config, id, pacingProfile }, nowMs, epochMs),
      );
      // If the history cannot be read, the race keeps the default profile.
      void ignoreRejection(applyLearnedPacingProfile(id, config));
    },

    startArmedRace: () => recorder.dispatchEvent((nowMs) => ({ type: 'start', nowMs })),
  };
}
