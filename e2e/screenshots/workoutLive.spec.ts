import { expect } from '@playwright/test';

import { createRest, createTimedEffort, repeatSteps } from '../../test/fixtures/steps';
import { createWorkoutFixture } from '../../test/fixtures/workouts';
import { test } from '../support/appFixture';

const LONG_TEXT_WORKOUT = createWorkoutFixture({
  name: 'Wednesday morning aerobic power with the whole senior squads',
  steps: repeatSteps(25, [
    createTimedEffort(900, {
      intensity: 'aerobicPower',
      targetSpeedMps: 3.65,
      cue: 'Sit tall, bury the whole blade before you pull, drive with the legs and keep the boat running level between the strokes.',
    }),
    createRest(60),
  ]),
});

test.beforeEach(({ app }) => app.openHome());

test('live guided workout', async ({ app }) => {
  await app.openTab('Workouts');
  await app.pressButton(/^8 × 250 m at race pace/);
  await app.pressButton('Start');
  await app.captureScreenshot('workout-live-countdown');
  await app.waitForText(/^0:0[2-9] elapsed/);
  await app.captureScreenshot('workout-live-warm-up');
  await app.pressButton('Skip');
  await app.configureSimulator({ timeScale: 10 });
  await app.waitForText(/elapsed · 1\d\d m$/);
  await app.captureScreenshot('workout-live-effort');
  await app.waitForText('Keep the boat moving');
  await app.captureScreenshot('workout-live-rest');
  await app.pressButton('Pause');
  await app.captureScreenshot('workout-live-paused');
  await app.pressButton('Resume');
  await app.pressButton('Lock screen');
  await app.captureScreenshot('workout-live-locked');
});

test('live workout with long texts, ended early', async ({ app, page }) => {
  await app.saveWorkout(LONG_TEXT_WORKOUT);
  await app.openTab('Workouts');
  await page.getByRole('radio', { name: 'My workouts' }).click();
  await app.pressButton(/^Wednesday morning/);
  await app.pressButton('Start');
  await app.configureSimulator({ timeScale: 5 });
  await app.waitForText('On target');
  await app.captureScreenshot('workout-live-long-texts');
  await app.configureSimulator({ hasSignal: false });
  await app.waitForText('GPS lost');
  await app.captureScreenshot('workout-live-gps-lost');
  await app.configureSimulator({ access: 'denied', timeScale: 0 });
  await app.captureScreenshot('workout-live-permission-revoked');

  await app.configureSimulator({ access: 'always', hasSignal: true });
  await page.evaluate(() => {
    simulator.stores.services.storage.runTransaction = () => Promise.reject(new Error('disk full'));
  });
  await app.holdButton('Hold to end');
  await app.captureScreenshot('workout-live-ended');
  await app.configureSimulator({ timeScale: 1 });
  await app.waitForText('Ended early');
  await expect(app.getText(/^Couldn't save just now/)).not.toBeInViewport();
  await app.captureScreenshot('workout-summary-unsaved');
  await app.scrollToEnd();
  await app.captureScreenshot('workout-summary-unsaved-end');
});

test('workout summary', async ({ app, page }) => {
  await app.loadSampleSeason();
  await app.openTab('History');
  await app.selectOption('Workouts');
  await app.pressButton(/8 × 250 m at race pace/);
  await app.waitForText('Completed');
  await app.captureScreenshot('workout-summary');
  await page.getByLabel(/^Chart: Speed by time/).click();
  await app.captureScreenshot('workout-summary-chart');
  await app.scrollToEnd();
  await app.captureScreenshot('workout-summary-end');
  await app.pressButton('Delete session');
  await app.captureScreenshot('workout-summary-delete');
  await app.pressButton('Cancel');
  await app.pressButton('Export PDF');
  await page.frameLocator('iframe').getByText('Best to last').waitFor();
  await app.captureScreenshot('workout-summary-report');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await page.evaluate(() => {
    simulator.stores.services.storage.tracks.listPoints = () => Promise.reject(new Error('I/O'));
  });
  await app.pressButton(/Flying 50s/);
  await app.waitForText("Couldn't load this workout");
  await app.captureScreenshot('workout-summary-error');
});
