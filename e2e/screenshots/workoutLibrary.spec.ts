import { createDistanceEffort, createRest, repeatSteps } from '../../test/fixtures/steps';
import { createWorkoutFixture } from '../../test/fixtures/workouts';
import { test } from '../support/appFixture';

const LARGEST_WORKOUT = createWorkoutFixture({
  name: 'Wednesday morning national championship preparation workouts',
  focus: 'power',
  steps: repeatSteps(25, [
    createDistanceEffort(10_000, {
      intensity: 'aerobicPower',
      targetSpeedMps: 4.25,
      cue: 'Reach as far forward as you can, bury the whole blade, then drive with the legs and keep the boat level to the finish.',
    }),
    createRest(3600),
  ]),
});

test.beforeEach(({ app }) => app.openHome());

test('workout library', async ({ app }) => {
  await app.openTab('Workouts');
  await app.waitForText('Flying 50s');
  await app.captureScreenshot('library-guided');
  await app.scrollToEnd();
  await app.captureScreenshot('library-guided-end');
  await app.selectOption('My workouts');
  await app.captureScreenshot('library-custom-empty');
  await app.selectOption('Guided (60)');
  await app.pressButton(/^8 × 250 m at race pace/);
  await app.captureScreenshot('workout-detail');
  await app.pressButton('Back');
  await app.selectOption('Power');
  await app.captureScreenshot('library-filtered');
  await app.pressButton(/^The first five strokes/);
  await app.configureSimulator({ access: 'whileUsing' });
  await app.captureScreenshot('workout-detail-while-using');
  await app.scrollToEnd();
  await app.captureScreenshot('workout-detail-sets');
});

test('largest custom workout', async ({ app, page }) => {
  await app.saveWorkout(LARGEST_WORKOUT);
  await app.openTab('Workouts');
  await app.selectOption('My workouts');
  await app.selectOption('Speed');
  await app.captureScreenshot('library-custom-no-match');
  await app.pressButton('Show all workouts');
  await app.captureScreenshot('library-custom');
  await app.pressButton(/^Wednesday/);
  await app.captureScreenshot('workout-detail-custom');
  await app.scrollToEnd();
  await app.captureScreenshot('workout-detail-custom-end');
  await app.pressButton('Delete workout');
  await app.captureScreenshot('workout-detail-delete');
  await app.pressButton('Cancel');
  await app.pressButton('Edit');
  await app.pressButton(/^Step 49:/);
  await app.enterText('Step distance in metres', '500');
  await page.waitForTimeout(1000);
  await app.scrollToEnd();
  await app.captureScreenshot('workout-editor-full');
});

test('workout editor', async ({ app, page }) => {
  await app.openTab('Workouts');
  await app.pressButton('New workout');
  await app.captureScreenshot('workout-editor-new');
  await app.pressButton('Add rest step');
  await page.waitForTimeout(600);
  await app.captureScreenshot('workout-editor-step');
  await app.pressButton(/^Intensity/);
  await app.captureScreenshot('workout-editor-zones');
  await app.selectOption('Recovery');
  await app.pressButton('Repeat');
  await app.selectOption('8');
  await app.captureScreenshot('workout-editor-repeat');
  await app.pressButton('Repeat 8 times');
  await app.captureScreenshot('workout-editor-repeated');
  await app.pressButton(/^Step 5:/);
  await app.enterText('Step time', '2');
  await app.enterText('Speed, km/h', '40');
  await app.pressButton(/^Step 5:/);
  await app.pressButton('Save');
  await app.captureScreenshot('workout-editor-no-name');
  await app.enterText('Name', 'Tuesday 250s');
  await app.pressButton('Save');
  await page.waitForTimeout(600);
  await app.captureScreenshot('workout-editor-invalid-step');
  await app.enterText('Step time', '90');
  await app.enterText('Speed, km/h', '');
  await page.evaluate(() => {
    simulator.stores.services.storage.workouts.saveWorkout = () =>
      Promise.reject(new Error('disk full'));
  });
  await app.pressButton('Save');
  await app.captureScreenshot('workout-editor-failed-save');
  await app.pressButton('Close');
  await app.captureScreenshot('workout-editor-discard');
});

test('workout load errors', async ({ app, page }) => {
  await page.evaluate(() => {
    const { workouts } = simulator.stores.services.storage;
    const { listWorkouts } = workouts;
    workouts.getWorkout = () => Promise.reject(new Error('read failed'));
    workouts.listWorkouts = () => {
      workouts.listWorkouts = listWorkouts;
      return Promise.reject(new Error('read failed'));
    };
  });
  await app.openTab('Workouts');
  await app.captureScreenshot('library-error');
  await app.pressButton('Retry');
  await app.pressButton(/^Flying 50s/);
  await app.captureScreenshot('workout-detail-error');
});
