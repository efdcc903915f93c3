import { test } from '../support/appFixture';

test.beforeEach(async ({ app }) => {
  await app.openHome();
  await app.pressButton('Race');
  await app.selectOption('1000 m', 'Distance');
  await app.waitForText('GPS accurate to 5 m');
});

test('race setup', async ({ app }) => {
  await app.loadSampleSeason();
  await app.captureScreenshot('race-setup-no-target');
  await app.enterText('Target time', '4:75');
  await app.pressButton('Start');
  await app.captureScreenshot('race-setup-invalid-target');
  await app.enterText('Target time', '420');
  await app.pressButton(/^Start mode/);
  await app.captureScreenshot('race-setup-start-modes');
  await app.pressButton('Close');
  await app.captureScreenshot('race-setup');
  await app.configureSimulator({ accuracyM: 40, access: 'whileUsing' });
  await app.waitForText('GPS weak');
  await app.captureScreenshot('race-setup-weak-gps');
  for (const access of ['denied', 'approximate', 'servicesOff', 'undetermined'] as const) {
    await app.configureSimulator({ access });
    await app.captureScreenshot(`race-setup-${access}`);
  }
});

test('pace source and race plan', async ({ app }) => {
  await app.pressButton(/^Race plan/);
  await app.captureScreenshot('race-plan-no-target');
  await app.pressButton('Back to setup');
  await app.enterText('Target time', '420');
  await app.pressButton(/^Race plan/);
  await app.captureScreenshot('race-plan-default');
  await app.pressButton('Close');
  await app.loadSampleSeason();
  await app.selectOption('5000 m', 'Distance');
  await app.enterText('Target time', '24:00.0');
  await app.captureScreenshot('race-setup-long-target');
  await app.pressButton(/^Race plan/);
  await app.getText('4500 m').scrollIntoViewIfNeeded();
  await app.captureScreenshot('race-plan-learned');
  await app.pressButton('Close');
  await app.pressButton(/^Pace me by/);
  await app.captureScreenshot('race-setup-pace-sources');
});

test('movement start paced by the forecast', async ({ app }) => {
  await app.enterText('Target time', '420');
  await app.pressButton(/^Start mode/);
  await app.selectOption('When I start paddling');
  await app.pressButton(/^Pace me by/);
  await app.selectOption('Race forecast');
  await app.configureSimulator({ isSpeedConstant: true, speedMps: 1.2, timeScale: 10 });
  await app.getText('Race plan').scrollIntoViewIfNeeded();
  await app.captureScreenshot('race-setup-end');
  await app.pressButton('Start');
  await app.waitForText('Stop the boat');
  await app.captureScreenshot('race-armed-moving');
  await app.configureSimulator({ speedMps: 0, hasSignal: false });
  await app.waitForText('Waiting for GPS');
  await app.captureScreenshot('race-armed-no-gps');
  await app.configureSimulator({ hasSignal: true });
  await app.waitForText('Ready');
  await app.captureScreenshot('race-armed-ready');
  await app.configureSimulator({ isSpeedConstant: false, speedMps: 4, timeScale: 1 });
  await app.waitForText('Keep going');
  await app.captureScreenshot('race-armed-accelerating');
  await app.configureSimulator({ timeScale: 10 });
  await app.waitForText('Ahead');
  await app.captureScreenshot('race-live-forecast');
});

test('live race with a target', async ({ app }) => {
  await app.enterText('Target time', '420');
  await app.pressButton('Start');
  await app.captureScreenshot('race-live-countdown');
  await app.waitForText('Finding your pace');
  await app.captureScreenshot('race-live-under-50-m');
  await app.configureSimulator({ timeScale: 10 });
  await app.waitForText('Ahead');
  await app.captureScreenshot('race-live-ahead');
  await app.configureSimulator({ speedMps: 3.4 });
  await app.waitForText('Behind');
  await app.captureScreenshot('race-live-behind');
  await app.configureSimulator({ hasSignal: false });
  await app.waitForText('GPS lost');
  await app.captureScreenshot('race-live-gps-lost');
  await app.waitForText('Abort this race?');
  await app.captureScreenshot('race-live-abort-prompt');
  await app.pressButton('Keep racing');
  await app.configureSimulator({ access: 'denied' });
  await app.captureScreenshot('race-live-permission-revoked');
});

test('live race without a target', async ({ app }) => {
  await app.pressButton(/^Start mode/);
  await app.selectOption('When I tap');
  await app.pressButton('Start');
  await app.captureScreenshot('race-live-tap-start');
  await app.pressButton('Tap to start');
  await app.configureSimulator({ timeScale: 10 });
  await app.waitForText(/^8\d\d m to go$/);
  await app.captureScreenshot('race-live-no-target');
  await app.pressButton('Lock screen');
  await app.captureScreenshot('race-live-locked');
});

test('hold to stop', async ({ app, page }) => {
  await app.pressButton('Start');
  await app.configureSimulator({ timeScale: 10 });
  await app.waitForText('At this speed');
  await page.getByRole('button', { name: 'Hold to stop' }).hover();
  await page.mouse.down();
  await app.captureScreenshot('race-live-hold-progress');
});
