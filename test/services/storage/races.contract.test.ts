import { createAbortedRaceFixture, createRaceFixture } from '../../fixtures/races';
import { createTrackFixture } from '../../fixtures/trackPoints';
import { describeStorageContract } from '../../support/storageRecords';

const CATEGORY = { distanceM: 1000, boatClass: 'K1' } as const;

function getIds(rows: { id: string }[]) {
  return rows.map((row) => row.id);
}

describeStorageContract((createStorage) => {
  it('returns a saved race with its splits, plan and marks', async () => {
    const race = createRaceFixture({
      targetMs: 260_000,
      plannedSplits: createRaceFixture({ finishedMs: 260_000 }).splits,
    });
    const storage = await createStorage({ races: [race] });

    expect(await storage.races.getRace('race-1')).toEqual(race);
  });

  it('returns null for an unknown raceId', async () => {
    const storage = await createStorage();

    expect(await storage.races.getRace('unknown')).toBeNull();
  });

  it('stores notes that contain SQL, quotes and emoji as text', async () => {
    const notes = `'); DROP TABLE races; -- "Győr" 🛶\n?1`;
    const storage = await createStorage({ races: [createRaceFixture({ notes })] });

    expect(await storage.races.listRaces()).toMatchObject([{ notes }]);
  });

  it('replaces the splits when a race is saved again', async () => {
    const storage = await createStorage({ races: [createRaceFixture()] });

    await storage.races.saveRace(createAbortedRaceFixture());

    expect(await storage.races.listRaceRecords()).toEqual([createAbortedRaceFixture()]);
  });

  it('keeps the track when a race is saved again', async () => {
    const storage = await createStorage({
      races: [createRaceFixture()],
      tracks: { 'race-1': createTrackFixture(3) },
    });

    await storage.races.saveRace(createRaceFixture({ notes: 'Edited' }));

    expect(await storage.tracks.listPoints('race-1')).toHaveLength(3);
  });

  it.each([
    [{ notes: 'Calm' }, { notes: 'Calm', officialMs: 251_000 }],
    [{ officialMs: null }, { notes: 'Windy', officialMs: null }],
    [{ notes: undefined }, { notes: 'Windy', officialMs: 251_000 }],
  ])('updates only the defined fields of %p', async (changes, expectedFields) => {
    const storage = await createStorage({
      races: [createRaceFixture({ notes: 'Windy', officialMs: 251_000 })],
    });

    await storage.races.updateRace('race-1', changes);

    expect(await storage.races.getRace('race-1')).toMatchObject(expectedFields);
  });

  describe('lists', () => {
    const races = [
      createRaceFixture({ id: 'b', startedAt: 2000, distanceM: 500 }),
      createRaceFixture({ id: 'a', startedAt: 1000 }),
      createAbortedRaceFixture({ id: 'd', startedAt: 3000 }),
      createRaceFixture({ id: 'c', startedAt: 2000, boatClass: 'C2' }),
    ];

    it.each([
      [{}, ['d', 'c', 'b', 'a']],
      [{ limit: 2 }, ['d', 'c']],
      [{ before: { startedAt: 2000, id: 'c' } }, ['b', 'a']],
      [{ distanceM: 500 }, ['b']],
      [{ boatClass: 'C2' }, ['c']],
      [{ ...CATEGORY, status: 'finished' }, ['a']],
    ] as const)('returns the newest races first for query %j', async (query, expectedIds) => {
      const storage = await createStorage({ races });

      expect(getIds(await storage.races.listRaces(query))).toEqual(expectedIds);
    });

    it('counts races of every status', async () => {
      const storage = await createStorage({ races });

      expect(await storage.races.countRaces()).toBe(4);
    });

    it('returns one best race per category', async () => {
      const storage = await createStorage({
        races: [...races, createRaceFixture({ id: 'e', finishedMs: 240_000 })],
      });

      expect(getIds(await storage.races.listBestRaces()).sort()).toEqual(['b', 'c', 'e']);
    });
  });

  describe('getBestRace', () => {
    it('ranks by officialMs where it is set', async () => {
      const storage = await createStorage({
        races: [
          createRaceFixture({ id: 'gps', finishedMs: 245_000 }),
          createRaceFixture({ id: 'official', finishedMs: 250_000, officialMs: 244_000 }),
        ],
      });

      expect(await storage.races.getBestRace(CATEGORY)).toMatchObject({ id: 'official' });
    });

    it('returns the earlier race on a tie', async () => {
      const storage = await createStorage({
        races: [
          createRaceFixture({ id: 'later', startedAt: 2000 }),
          createRaceFixture({ id: 'earlier', startedAt: 1000 }),
        ],
      });

      expect(await storage.races.getBestRace(CATEGORY)).toMatchObject({ id: 'earlier' });
    });

    it('ignores aborted races', async () => {
      const storage = await createStorage({ races: [createAbortedRaceFixture()] });

      expect(await storage.races.getBestRace(CATEGORY)).toBeNull();
    });
  });
});
