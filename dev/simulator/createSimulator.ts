import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Fix } from '../../src/domain/tracking/types';
import type { LocationAccess } from '../../src/services/location/LocationSource';
import type { Services } from '../../src/services/Services';
import { getAppStores, type AppStores } from '../../src/stores/appStores';
import { AcceleratedClock } from '../services/AcceleratedClock';
import { FakeLocationSource } from '../services/FakeLocationSource';
import { createSwitchableLocationSource } from '../services/switchableLocationSource';
import { parseTrackFile } from '../tracks/trackFile';
import { driveBoat } from './driveBoat';
import { saveSampleSeason } from './sampleSeason';

const MAX_SPOKEN_LINE_COUNT = 50;

export type SimulatorState = {
  isGpsSimulated: boolean;
  /** Cruising speed. */
  speedMps: number;
  /** Holds `speedMps` exactly, instead of modelling a paddler. */
  isSpeedConstant: boolean;
  accuracyM: number;
  hasSignal: boolean;
  access: LocationAccess;
  timeScale: number;
  /** Replaces the simulated boat from the start of each race. */
  track: { name: string; fixes: Fix[] } | null;
  /** Newest first. */
  spokenLines: string[];
};

export type Simulator = StoreApi<SimulatorState> & {
  stores: AppStores;
  hasRealGps: boolean;
  loadTrackFile(): Promise<void>;
  loadSampleSeason(): Promise<void>;
};

/** The services of the phone or the browser. The browser has no location source. */
export type PlatformServices = Omit<Services, 'clock' | 'location'> & Partial<Services>;

export function createSimulator(platform: PlatformServices): Simulator {
  const store = createStore<SimulatorState>(() => ({
    isGpsSimulated: !platform.location,
    speedMps: 4,
    isSpeedConstant: false,
    accuracyM: 5,
    hasSignal: true,
    access: 'always',
    timeScale: 1,
    track: null,
    spokenLines: [],
  }));
  const clock = new AcceleratedClock();
  const fakeLocation = new FakeLocationSource(clock);
  const location = createSwitchableLocationSource(platform.location ?? fakeLocation);

  async function speakAndLogText(text: string, rate: number): Promise<void> {
    const { spokenLines, timeScale } = store.getState();
    store.setState({ spokenLines: [text, ...spokenLines].slice(0, MAX_SPOKEN_LINE_COUNT) });
    if (timeScale === 1) await platform.voice.speakText(text, rate);
  }

  const stores = getAppStores({
    ...platform,
    clock,
    location,
    voice: { ...platform.voice, speakText: speakAndLogText },
  });

  store.subscribe(({ isGpsSimulated, accuracyM, hasSignal, access, timeScale }, previous) => {
    Object.assign(fakeLocation, { accuracyM, hasSignal });
    clock.setTimeScale(isGpsSimulated ? timeScale : 1);
    if (access === previous.access && isGpsSimulated === previous.isGpsSimulated) return;
    Object.assign(fakeLocation, {
      access,
      grantedAccess: access === 'undetermined' ? 'always' : access,
    });
    void location
      .switchSource(isGpsSimulated ? fakeLocation : (platform.location ?? fakeLocation))
      .then(stores.gps.refreshAccess);
  });
  driveBoat(fakeLocation, store, stores);

  return {
    ...store,
    stores,
    hasRealGps: platform.location !== undefined,

    async loadTrackFile() {
      const file = await platform.documents.pickFile();
      if (!file) return;
      const text = new TextDecoder().decode(await file.readBytes(0, file.sizeBytes));
      store.setState({ track: { name: file.name, fixes: parseTrackFile(text) } });
    },

    async loadSampleSeason() {
      await saveSampleSeason(platform.storage, clock.getEpochMs());
      await stores.queryClient.invalidateQueries();
    },
  };
}
