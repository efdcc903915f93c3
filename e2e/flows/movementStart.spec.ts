import { expect } from '@playwright/test';

import { test } from '../support/appFixture';

test('a race starts from the first stroke and is paced by the forecast', async ({ app }) => {
  await app.openHome();
  await app.pressButton('Race');
  await app.pressButton(/^Start mode/);
  await app.selectOption('When I start paddling');
  await app.pressButton(/^Pace me by/);
  await app.selectOption('Race forecast');

  await app.pressButton('Start');
  await app.configureSimulator({ timeScale: 10 });
  await app.waitForText('Export PDF');

  expect(await app.getSpokenLines()).toEqual([
    'Waiting for your start',
    'Clock running',
    expect.stringMatching(/^250 metres, forecast 2 minutes/),
    expect.stringMatching(/^Finished in 2 minutes/),
  ]);
});
