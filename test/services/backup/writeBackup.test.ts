import { writeBackup } from '../../../src/services/backup/writeBackup';
import { InMemoryStorage } from '../../fakes/InMemoryStorage';
import { createRaceFixture } from '../../fixtures/races';
import { createTrackFixture } from '../../fixtures/trackPoints';
import { createSessionFixture, createWorkoutFixture } from '../../fixtures/workouts';
import { saveRecords } from '../../support/storageRecords';

async function writeSampleBackup() {
  const storage = new InMemoryStorage();
  await storage.workouts.replaceBuiltInWorkouts([
    createWorkoutFixture({ id: 'built-in', builtIn: true }),
  ]);
  await saveRecords(storage, {
    workouts: [createWorkoutFixture()],
    races: [createRaceFixture(), createRaceFixture({ id: 'race-2' })],
    sessions: [createSessionFixture()],
    tracks: { 'session-1': createTrackFixture(501) },
  });
  const lines: string[] = [];
  const fractions: number[] = [];
  const writer = { appendText: async (text: string) => void lines.push(text) };
  const counts = await writeBackup(
    storage,
    writer,
    1000,
    (fraction) => void fractions.push(fraction),
  );
  return { lines, fractions, counts };
}

it('begins with a versioned header', async () => {
  const { lines } = await writeSampleBackup();

  expect(lines[0]).toBe('{"format":"splitwater-backup","version":1,"createdAt":1000}\n');
});

it('appends one entry at a time and omits built-in workouts', async () => {
  const { lines } = await writeSampleBackup();

  const entryTypes = lines.slice(1).map((line) => JSON.parse(line).type);
  expect(entryTypes.join()).toBe('profile,workout,race,race,session,points,points,end');
});

it('starts a new entry after 500 points', async () => {
  const { lines } = await writeSampleBackup();

  expect(lines.at(-2)).toBe(
    '{"type":"points","recordingId":"session-1","rows":[[500000,0,46.25,20.08,5,4,2000]]}\n',
  );
});

it('returns the number of records written', async () => {
  const { counts } = await writeSampleBackup();

  expect(counts).toEqual({ race: 2, session: 1, workout: 1 });
});

it('advances the progress with each recording', async () => {
  const { fractions } = await writeSampleBackup();

  expect([...new Set(fractions)]).toEqual([0, 0.25, 0.5, 0.75, 1]);
});
