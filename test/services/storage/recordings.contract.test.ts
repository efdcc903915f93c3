import { createAbortedRaceFixture, createRaceFixture } from '../../fixtures/races';
import { createReportFixture } from '../../fixtures/reports';
import { createPointFixture, createTrackFixture } from '../../fixtures/trackPoints';
import { createSessionFixture } from '../../fixtures/workouts';
import { describeStorageContract, readRecords } from '../../support/storageRecords';

describeStorageContract((createStorage) => {
  describe('tracks', () => {
    it('lists points ordered by t', async () => {
      const storage = await createStorage({
        tracks: { 'race-1': createTrackFixture(450).reverse() },
      });

      expect(await storage.tracks.listPoints('race-1')).toEqual(createTrackFixture(450));
    });

    it('ignores a point whose t is already stored', async () => {
      const storage = await createStorage({
        tracks: { 'race-1': [createPointFixture({ lat: 1 })] },
      });

      await storage.tracks.appendPoints('race-1', [createPointFixture({ lat: 2 })]);

      expect(await storage.tracks.listPoints('race-1')).toMatchObject([{ lat: 1 }]);
    });

    it('keeps the first of two points with the same t in one call', async () => {
      const points = [createPointFixture({ lat: 1 }), createPointFixture({ lat: 2 })];
      const storage = await createStorage({ tracks: { 'race-1': points } });

      expect(await storage.tracks.listPoints('race-1')).toMatchObject([{ lat: 1 }]);
    });
  });

  it('replaces a report with the same filePath', async () => {
    const { reports } = await createStorage();
    await reports.saveReport(createReportFixture('first', { filePath: 'reports/race.pdf' }));

    await reports.saveReport(createReportFixture('second', { filePath: 'reports/race.pdf' }));

    expect(await reports.listReports()).toMatchObject([{ id: 'second' }]);
  });

  describe('deletion', () => {
    const trendReport = createReportFixture('trend', { raceIds: ['race-0', 'race-1'] });
    const sessionReport = createReportFixture('session', { sessionId: 'session-1' });

    async function createPopulatedStorage() {
      const storage = await createStorage({
        races: [createRaceFixture()],
        sessions: [createSessionFixture()],
        tracks: { 'race-1': createTrackFixture(2), 'session-1': createTrackFixture(3) },
      });
      await storage.reports.saveReport(trendReport);
      await storage.reports.saveReport(sessionReport);
      return storage;
    }

    it('deletes a race with its own track only', async () => {
      const { races, tracks } = await createPopulatedStorage();

      await races.deleteRace('race-1');

      expect(await races.getRace('race-1')).toBeNull();
      expect(await tracks.listPoints('race-1')).toEqual([]);
      expect(await tracks.listPoints('session-1')).toHaveLength(3);
    });

    it('deletes and returns the reports that contain a deleted race', async () => {
      const { races, reports } = await createPopulatedStorage();

      expect(await races.deleteRace('race-1')).toEqual([trendReport]);
      expect(await reports.listReports()).toEqual([sessionReport]);
    });

    it('deletes a session with its track and reports', async () => {
      const { sessions, tracks } = await createPopulatedStorage();

      expect(await sessions.deleteSession('session-1')).toEqual([sessionReport]);
      expect(await sessions.getSession('session-1')).toBeNull();
      expect(await tracks.listPoints('session-1')).toEqual([]);
    });
  });

  describe('recoverInterruptedRecordings', () => {
    it('aborts a running race at its last point', async () => {
      const storage = await createStorage({
        races: [createAbortedRaceFixture({ status: 'running', coveredM: 25 })],
        tracks: { 'race-1': createTrackFixture(11).reverse() },
      });

      await storage.recoverInterruptedRecordings();

      expect(await readRecords(storage)).toMatchObject({
        races: [{ status: 'aborted', elapsedMs: 10_000, coveredM: 40 }],
        tracks: { 'race-1': createTrackFixture(11) },
      });
    });

    it('deletes an armed race and its track', async () => {
      const storage = await createStorage({
        races: [createRaceFixture({ status: 'armed' })],
        tracks: { 'race-1': createTrackFixture(1) },
      });

      await storage.recoverInterruptedRecordings();

      expect(await storage.races.listRaces()).toEqual([]);
      expect(await storage.tracks.listPoints('race-1')).toEqual([]);
    });

    it.each(['running', 'paused'] as const)(
      'abandons a %s session at its last point',
      async (status) => {
        const storage = await createStorage({
          sessions: [createSessionFixture({ status, stepResults: [] })],
          tracks: { 'session-1': createTrackFixture(6) },
        });

        await storage.recoverInterruptedRecordings();

        expect(await storage.sessions.listSessions()).toMatchObject([
          { status: 'abandoned', totalMs: 5000, totalDistM: 20 },
        ]);
      },
    );

    it('leaves ended recordings unchanged', async () => {
      const records = { races: [createRaceFixture()], sessions: [createSessionFixture()] };
      const storage = await createStorage({
        ...records,
        tracks: { 'race-1': createTrackFixture(300) },
      });

      await storage.recoverInterruptedRecordings();

      expect(await readRecords(storage)).toMatchObject(records);
    });
  });

  it('sums the distance of races and sessions from sinceEpochMs inclusive', async () => {
    const storage = await createStorage({
      races: [
        createRaceFixture({ startedAt: 999 }),
        createAbortedRaceFixture({ id: 'race-2', startedAt: 1000 }),
      ],
      sessions: [createSessionFixture({ startedAt: 2000 })],
    });

    expect(await storage.getTotalDistanceM(1000)).toBe(1120);
  });
});
