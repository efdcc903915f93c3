import * as fc from 'fast-check';

import { DEFAULT_PROFILE, THEME_MODES } from '../../../src/domain/profile/types';
import {
  BOAT_CLASSES,
  PACING_PATTERNS,
  RACE_DISTANCES_M,
  START_MODES,
} from '../../../src/domain/race/types';
import {
  INTENSITY_ZONES,
  STEP_MODES,
  STEP_TYPES,
  WORKOUT_FOCUSES,
} from '../../../src/domain/workout/types';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { SPEED_UNITS } from '../../../src/utils/speed';
import { createPickedFile } from '../../fakes/FakeDocuments';
import { createAbortedRaceFixture, createRaceFixture } from '../../fixtures/races';
import { createStepFixture } from '../../fixtures/steps';
import { createSessionFixture, createWorkoutFixture } from '../../fixtures/workouts';
import {
  BACKUP_CREATED_AT,
  EMPTY_RECORDS,
  openSqlStorage,
  readRecords,
  saveRecords,
  writeBackupText,
} from '../../support/storageRecords';

const characterArbitrary = fc.oneof(
  fc.constantFrom('"', "'", '\\', '\n', '\r', '\u2028', '\uFEFF', 'ő', '🛶', '<', '?'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);
const textArbitrary = fc.string({ unit: characterArbitrary, maxLength: 25 });
const trimmedTextArbitrary = textArbitrary.map((text) => `(${text})`);
const epochMsArbitrary = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const raceTimeMsArbitrary = fc.integer({ min: 30_000, max: 3_599_900 });
const boatClassArbitrary = fc.constantFrom(...BOAT_CLASSES);

/** Adding 0 converts -0, which neither JSON nor SQLite distinguishes from 0. */
function createDoubleArbitrary(min: number, max: number) {
  return fc.double({ min, max, noNaN: true }).map((value) => value + 0);
}

const trackArbitrary = fc.array(
  fc.record({
    t: fc.nat(7_200_000),
    pausedMs: fc.nat(600_000),
    lat: createDoubleArbitrary(-90, 90),
    lon: createDoubleArbitrary(-180, 180),
    accuracyM: createDoubleArbitrary(0, 20),
    speedMps: createDoubleArbitrary(0, 8),
    cumDistM: createDoubleArbitrary(0, 50_000),
  }),
  { maxLength: 30 },
);

const profileArbitrary = fc
  .record({
    athleteName: textArbitrary,
    boatClass: boatClassArbitrary,
    units: fc.constantFrom(...SPEED_UNITS),
    themeMode: fc.constantFrom(...THEME_MODES),
    startMode: fc.constantFrom(...START_MODES),
    voiceEnabled: fc.boolean(),
    voiceRate: createDoubleArbitrary(0.5, 1.5),
    targetMsByDistance: fc.record({ 1000: fc.option(raceTimeMsArbitrary) }),
  })
  .map((fields) => ({ ...DEFAULT_PROFILE, ...fields, lastBackupAt: BACKUP_CREATED_AT }));

const raceFields = {
  id: fc.uuid(),
  distanceM: fc.constantFrom(...RACE_DISTANCES_M),
  boatClass: boatClassArbitrary,
  startedAt: epochMsArbitrary,
  targetMs: fc.option(raceTimeMsArbitrary),
  notes: textArbitrary,
  avgAccuracyM: createDoubleArbitrary(0, 20),
};
const raceArbitrary = fc
  .oneof(
    fc.record({ ...raceFields, coveredM: fc.nat(499) }).map(createAbortedRaceFixture),
    fc
      .record({
        ...raceFields,
        finishedMs: raceTimeMsArbitrary,
        officialMs: fc.option(raceTimeMsArbitrary),
        pacingPattern: fc.constantFrom(...PACING_PATTERNS),
      })
      .map(createRaceFixture),
  )
  .map((race) => ({
    ...race,
    plannedSplits:
      race.targetMs === null
        ? []
        : createRaceFixture({ distanceM: race.distanceM, finishedMs: race.targetMs }).splits,
  }));

const stepArbitrary = fc
  .record({
    type: fc.constantFrom(...STEP_TYPES),
    mode: fc.constantFrom(...STEP_MODES),
    value: fc.integer({ min: 25, max: 3600 }),
    intensity: fc.constantFrom(...INTENSITY_ZONES),
    targetRate: fc.option(fc.integer({ min: 20, max: 200 })),
    targetSpeedMps: fc.option(createDoubleArbitrary(0.5, 8)),
    cue: trimmedTextArbitrary,
  })
  .map(createStepFixture);
const workoutFields = {
  id: fc.uuid(),
  name: trimmedTextArbitrary,
  focus: fc.constantFrom(...WORKOUT_FOCUSES),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 50 }),
};
const workoutArbitrary = fc
  .record({ ...workoutFields, description: trimmedTextArbitrary, createdAt: epochMsArbitrary })
  .map(createWorkoutFixture);
const sessionArbitrary = fc
  .record({
    ...workoutFields,
    boatClass: boatClassArbitrary,
    startedAt: epochMsArbitrary,
    status: fc.constantFrom('completed', 'abandoned'),
  })
  .map(createSessionFixture);

const recordsArbitrary = fc
  .record({
    profile: profileArbitrary,
    races: fc.array(raceArbitrary, { maxLength: 5 }),
    workouts: fc.array(workoutArbitrary, { maxLength: 3 }),
    sessions: fc.array(sessionArbitrary, { maxLength: 3 }),
  })
  .chain((records) => {
    const trackEntries = [...records.races, ...records.sessions].map(
      ({ id }) => [id, trackArbitrary] as const,
    );
    return fc.record(Object.fromEntries(trackEntries)).map((tracks) => ({ ...records, tracks }));
  });

it('gives identical records after backup, erase and restore on SQLite', async () => {
  const property = fc.asyncProperty(recordsArbitrary, async (records) => {
    const storage = await openSqlStorage();
    await saveRecords(storage, records);
    const expectedRecords = await readRecords(storage);

    const backupText = await writeBackupText(storage);
    await storage.eraseUserData();
    expect(await readRecords(storage)).toEqual(EMPTY_RECORDS);
    await restoreBackup(storage, createPickedFile(backupText));

    expect(await readRecords(storage)).toEqual(expectedRecords);
  });

  await fc.assert(property);
});
