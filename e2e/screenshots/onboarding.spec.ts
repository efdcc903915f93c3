import { test } from '../support/appFixture';

test('onboarding and Home', async ({ app, page }) => {
  await page.goto('/');
  await app.waitForText('Welcome to Splitwater');
  await app.captureScreenshot('onboarding-welcome');
  await app.pressButton('Continue');
  await app.captureScreenshot('onboarding-boat');
  await app.pressButton('Continue');
  await app.captureScreenshot('onboarding-location');
  await app.pressButton('Set up location');
  for (const access of ['denied', 'whileUsing', 'always'] as const) {
    await app.configureSimulator({ access });
    await app.captureScreenshot(`onboarding-location-${access}`);
  }
  await app.pressButton('Get started');
  await app.waitForText('GPS good');
  await app.captureScreenshot('home-empty');
  await app.loadSampleSeason();
  await app.captureScreenshot('home');
});
