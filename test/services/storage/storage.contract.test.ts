import { DEFAULT_PROFILE } from '../../../src/domain/profile/types';
import type { Repositories } from '../../../src/services/storage/Storage';
import { createRaceFixture } from '../../fixtures/races';
import { createTrackFixture } from '../../fixtures/trackPoints';
import { createSessionFixture, createWorkoutFixture } from '../../fixtures/workouts';
import { describeStorageContract, EMPTY_RECORDS, readRecords } from '../../support/storageRecords';

async function saveRaceWithTrack({ races, tracks }: Repositories, id: string) {
  await races.saveRace(createRaceFixture({ id }));
  await tracks.appendPoints(id, createTrackFixture(2));
}

async function saveRaceAndThrow(repositories: Repositories) {
  await saveRaceWithTrack(repositories, 'rolled-back');
  throw new Error('Injected failure');
}

describeStorageContract((createStorage) => {
  it('is empty when first opened', async () => {
    expect(await readRecords(await createStorage())).toEqual(EMPTY_RECORDS);
  });

  it('keeps its data when opened again', async () => {
    const storage = await createStorage({ races: [createRaceFixture()] });

    await storage.openDatabase();

    expect(await storage.races.countRaces()).toBe(1);
  });

  it('returns the latest saved profile', async () => {
    const storage = await createStorage({ profile: DEFAULT_PROFILE });

    await storage.profile.saveProfile({ ...DEFAULT_PROFILE, units: 'per500' });

    expect(await storage.profile.getProfile()).toEqual({ ...DEFAULT_PROFILE, units: 'per500' });
  });

  it('returns the latest export path of each MIME type', async () => {
    const { exportFiles } = await createStorage();

    await exportFiles.saveFilePath('text/csv', 'exports/first.csv');
    await exportFiles.saveFilePath('text/csv', 'exports/second.csv');

    expect(await exportFiles.getFilePath('text/csv')).toBe('exports/second.csv');
    expect(await exportFiles.getFilePath('application/gpx+xml')).toBeNull();
  });

  describe('runTransaction', () => {
    it('resolves with the result of a task that reads its own writes', async () => {
      const storage = await createStorage();

      const raceCount = await storage.runTransaction(async (repositories) => {
        await saveRaceWithTrack(repositories, 'race-1');
        return repositories.races.countRaces();
      });

      expect(raceCount).toBe(1);
    });

    it('rolls back every write of a task that rejects', async () => {
      const storage = await createStorage();

      await expect(storage.runTransaction(saveRaceAndThrow)).rejects.toThrow('Injected failure');

      expect(await storage.races.listRaces()).toEqual([]);
      expect(await storage.tracks.listPoints('rolled-back')).toEqual([]);
    });

    it('isolates overlapping transactions', async () => {
      const storage = await createStorage();

      await Promise.allSettled([
        storage.runTransaction((repositories) => saveRaceWithTrack(repositories, 'first')),
        storage.runTransaction(saveRaceAndThrow),
        storage.runTransaction((repositories) => saveRaceWithTrack(repositories, 'third')),
      ]);

      const { tracks } = await readRecords(storage);
      expect(tracks).toEqual({ first: createTrackFixture(2), third: createTrackFixture(2) });
    });
  });

  describe('eraseUserData', () => {
    it('deletes every kind of user data', async () => {
      const storage = await createStorage({
        profile: DEFAULT_PROFILE,
        workouts: [createWorkoutFixture()],
        sessions: [createSessionFixture()],
      });
      await saveRaceWithTrack(storage, 'race-1');

      await storage.eraseUserData();

      expect(await readRecords(storage)).toEqual(EMPTY_RECORDS);
      expect(await storage.tracks.listPoints('race-1')).toEqual([]);
    });

    it('keeps the built-in workouts', async () => {
      const storage = await createStorage();
      const builtInWorkouts = [createWorkoutFixture({ builtIn: true })];
      await storage.workouts.replaceBuiltInWorkouts(builtInWorkouts);

      await storage.eraseUserData();

      expect(await storage.workouts.listWorkouts()).toEqual(builtInWorkouts);
    });
  });
});
