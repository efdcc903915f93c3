import { expect } from '@playwright/test';

import { createRaceFixture } from '../../test/fixtures/races';
import { test } from '../support/appFixture';

test.beforeEach(({ app }) => app.openHome());

test('startup error', async ({ app, page }) => {
  await page.evaluate(() => simulator.stores.startup.setState({ status: 'failed' }));
  await app.waitForText("Couldn't open your data");
  await app.captureScreenshot('startup-error');
});

test('recovery after a render error', async ({ app, page }) => {
  await page.evaluate(
    async (invalidRace) => {
      simulator.stores.services.storage.races.listRaces = async () => [invalidRace];
      await simulator.stores.queryClient.invalidateQueries();
    },
    createRaceFixture({ startedAt: NaN }),
  );
  await app.waitForText('This screen hit a problem');
  // The development server shows an overlay for every render error.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await app.captureScreenshot('recovery');
  expect(app.consoleMessages.splice(0)).toEqual([expect.stringContaining('Invalid time value')]);
});

test('Home without location access', async ({ app }) => {
  await app.configureSimulator({ access: 'denied' });
  await app.waitForText('Location access is off');
  await app.captureScreenshot('home-location-denied');
});

test('failed volume check', async ({ app, page }) => {
  await page.evaluate(() => {
    simulator.stores.services.voice.speakText = () => Promise.reject(new Error('no speech engine'));
  });
  await app.pressButton('Race');
  await app.pressButton('Check volume');
  await app
    .getText(/^The voice didn't play/)
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.captureScreenshot('race-setup-volume-failed');
});

test('race plan load error', async ({ app, page }) => {
  await page.evaluate(() => {
    simulator.stores.services.storage.races.listRaceRecords = () =>
      Promise.reject(new Error('read failed'));
  });
  await app.pressButton('Race');
  await app.enterText('Target time', '205');
  await app.pressButton(/^Race plan/);
  await app.waitForText("Couldn't load your race plan");
  await app.captureScreenshot('race-plan-error');
});

test('failed write during a race', async ({ app, page }) => {
  await app.pressButton('Race');
  await app.enterText('Target time', '205');
  await app.pressButton('Start');
  await app.configureSimulator({ timeScale: 10 });
  await app.waitForText('Ahead');
  await page.evaluate(() => {
    simulator.stores.services.storage.runTransaction = () => Promise.reject(new Error('disk full'));
  });
  await app.waitForText(/^Couldn't save just now/);
  await app.captureScreenshot('race-live-write-failed');
});

test('sharing unavailable', async ({ app, page }) => {
  await app.loadSampleSeason();
  await page.evaluate(() => {
    simulator.stores.services.documents.isSharingAvailable = async () => false;
  });
  await app.pressButton(/1000 m · K1/);
  await app.pressButton('Export PDF');
  await app.pressButton('Share');
  await app.waitForText(/^Sharing isn't available/);
  await app.captureScreenshot('report-sharing-unavailable');
});

test('workout without location access', async ({ app }) => {
  await app.configureSimulator({ access: 'denied' });
  await app.openTab('Workouts');
  await app.pressButton(/^Flying 50s/);
  await app.waitForText('Open settings');
  await app.captureScreenshot('workout-detail-denied');
});

test('workout not found', async ({ app, page }) => {
  await page.evaluate(() => {
    simulator.stores.services.storage.workouts.getWorkout = async () => null;
  });
  await app.openTab('Workouts');
  await app.pressButton(/^Flying 50s/);
  await app.waitForText('Workout not found');
  await app.captureScreenshot('workout-detail-missing');
});
