import type { Page } from '@playwright/test';

import type { RaceRecord } from '../../src/domain/race/types';
import { createPacedRaceFixture, createRaceSeriesFixture } from '../../test/fixtures/pacedRaces';
import { createAbortedRaceFixture, createRaceFixture } from '../../test/fixtures/races';
import { createSessionFixture } from '../../test/fixtures/workouts';
import { test } from '../support/appFixture';

async function saveRaces(page: Page, races: RaceRecord[]) {
  await page.evaluate(async (records) => {
    await Promise.all(records.map(simulator.stores.services.storage.races.saveRace));
    await simulator.stores.queryClient.invalidateQueries();
  }, races);
}

function touchChart(page: Page) {
  return page.getByLabel(/^Chart:/).click({ position: { x: 120, y: 60 } });
}

test.beforeEach(({ app }) => app.openHome());

test('race summary and its report', async ({ app, page }) => {
  await app.loadSampleSeason();
  await app.pressButton(/Personal best.*1000 m · K1/);
  await app.captureScreenshot('summary-best');
  await app.pressButton('Edit official time');
  await app.enterText('Official time', '4:75');
  await app.pressButton('Save');
  await app.captureScreenshot('summary-official-invalid');
  await app.enterText('Official time', '429.825');
  await app.pressButton('Save');
  await touchChart(page);
  await app.captureScreenshot('summary-official');
  await app.scrollToText('Splits');
  await app.captureScreenshot('summary-splits');
  await app.pressButton(/^Edit notes/);
  await app.enterText('Notes', `<script> & "quotes" 🚣 ${'W'.repeat(470)}`);
  await app.pressButton('Close');
  await app.captureScreenshot('summary-notes-unsaved');
  await app.pressButton('Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.scrollToText('Notes');
  await app.captureScreenshot('summary-long-notes');
  await app.scrollToText('Delete race');
  await app.captureScreenshot('summary-end');
  await app.pressButton('Delete race');
  await app.captureScreenshot('summary-delete');
  await app.pressButton('Cancel');
  await app.pressButton('Export PDF');
  await app.waitForText(/\.pdf$/);
  await app.captureScreenshot('report-race');
});

test('summaries of long and aborted races', async ({ app, page }) => {
  const plan = createRaceFixture({
    id: 'best',
    distanceM: 5000,
    finishedMs: 1_450_000,
    startedAt: 0,
  });
  await saveRaces(page, [
    plan,
    createAbortedRaceFixture({ id: 'aborted' }),
    createAbortedRaceFixture({ id: 'no-splits', distanceM: 2000, coveredM: 0, elapsedMs: 3200 }),
    createPacedRaceFixture([3.8, 3.5, 3.4, 3.3, 3.1], {
      distanceM: 5000,
      officialMs: 1_468_888,
      targetMs: plan.finishedMs,
      plannedSplits: plan.splits,
    }),
  ]);
  await page.evaluate(() => simulator.stores.profile.updateProfile({ units: 'per500' }));
  await app.pressButton(/5000 m · K1/);
  await touchChart(page);
  await app.captureScreenshot('summary-5000-m');
  await app.scrollToText('Splits');
  await app.captureScreenshot('summary-5000-m-splits');
  await app.pressButton('Back');
  await app.pressButton(/320 m/);
  await app.captureScreenshot('summary-aborted');
  await app.pressButton('Back');
  await app.pressButton(/2000 m · K1/);
  await app.captureScreenshot('summary-no-splits');

  await page.evaluate(async () => {
    const { services, race } = simulator.stores;
    const record = await services.storage.races.getRace('no-splits');
    services.storage.runTransaction = () => Promise.reject(new Error('disk full'));
    race.writes.enqueueWrite(record!, []);
  });
  await app.waitForText(/^Not saved yet/);
  await page.waitForTimeout(5500);
  await app.captureScreenshot('summary-not-saved');
  await app.pressButton('Export PDF');
  await app.waitForText("Couldn't create the PDF");
  await app.captureScreenshot('report-failed');
  await page.evaluate(() => {
    simulator.stores.race.writes.discardWrites();
    simulator.stores.services.documents.printPdf = () => new Promise(() => {});
  });
  await app.waitForText('Creating your report…');
  await app.captureScreenshot('report-rendering');
  await app.pressButton('Back');
  await page.evaluate(async () => {
    await simulator.stores.services.storage.races.deleteRace('no-splits');
    await simulator.stores.queryClient.invalidateQueries();
  });
  await app.captureScreenshot('summary-missing');
});

test('History', async ({ app, page }) => {
  await app.openTab('History');
  await app.captureScreenshot('history-empty');
  await app.selectOption('Workouts');
  await app.captureScreenshot('history-workouts-empty');
  await saveRaces(page, [createAbortedRaceFixture()]);
  await app.selectOption('Races');
  await app.selectOption('500 m');
  await app.captureScreenshot('history-no-match');
  await page.evaluate(
    (session) => simulator.stores.services.storage.sessions.saveSession(session),
    createSessionFixture({ name: 'W'.repeat(60), status: 'abandoned' }),
  );
  await app.pressButton('Show all races');
  await app.loadSampleSeason();
  await app.captureScreenshot('history');
  await app.selectOption('Workouts');
  await app.captureScreenshot('history-workouts');
  await page.evaluate(() => {
    simulator.stores.services.storage.races.listRaces = () => Promise.reject(new Error('locked'));
  });
  await app.selectOption('Races');
  await app.captureScreenshot('history-error');
});

test('Trends and its report', async ({ app, page }) => {
  await app.openTab('Trends');
  await app.captureScreenshot('trends-empty');
  await app.loadSampleSeason();
  await app.captureScreenshot('trends');
  await touchChart(page);
  await app.scrollToText('Finishing time');
  await app.captureScreenshot('trends-selected');
  await app.pressButton('Export PDF');
  await app.waitForText(/\.pdf$/);
  await app.captureScreenshot('report-trend');
  await app.pressButton('Back');
  await app.selectOption('5000 m');
  await app.captureScreenshot('trends-one-race');
  await saveRaces(page, createRaceSeriesFixture(100));
  await app.selectOption('1000 m');
  await app.scrollToText('Finishing time');
  await app.captureScreenshot('trends-many-races');
});
