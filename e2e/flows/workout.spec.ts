import { expect } from '@playwright/test';

import { test } from '../support/appFixture';

test('coaches 8 × 250 m and lists every effort in the summary', async ({ app, page }) => {
  await app.openHome();
  await app.configureSimulator({ isSpeedConstant: true, speedMps: 4 });
  await app.openTab('Workouts');
  await app.pressButton(/^8 × 250 m at race pace/);
  await app.pressButton('Start');
  await app.waitForText(/^0:0[2-9] elapsed/);

  await app.pressButton('Skip');
  await app.waitForText('Effort 1 of 8');
  await app.pressButton('Pause');
  await app.waitForText('Paused');
  await app.pressButton('Resume');
  await app.configureSimulator({ timeScale: 300 });

  await app.waitForText('Completed');
  await expect(page.getByLabel(/^Effort \d: 1:02\.5, 250 m, 14\.4 km\/h/)).toHaveCount(8);
  expect(await app.getSpokenLines()).toContain('Well done. Workout complete.');
});
