import { expect } from '@playwright/test';

import { test } from '../support/appFixture';
import { chooseBackupFile, readSharedFile } from '../support/backupActions';

/** The header and the profile contain the time of the backup. */
function selectRecordLines(backupText: string) {
  return backupText.split('\n').slice(2);
}

test('a season survives backup, erase and restore from onboarding', async ({ app, page }) => {
  await app.openHome();
  await app.loadSampleSeason();
  await app.openTab('Settings');
  await app.enterText('Athlete name', 'Zsófia Kővári');
  await app.pressButton('Back up');
  const backupText = await readSharedFile(app, 'Save or send');
  await app.waitForText('Last backup: Today');

  await app.pressButton('Erase all data');
  await app.pressButton('Erase everything');
  await app.waitForText('Welcome to Splitwater');
  await page.reload();

  await app.pressButton('Restore a backup');
  await chooseBackupFile(app, backupText);
  await app.waitForText(/This phone has no races or workouts yet/);
  await app.pressButton('Restore');
  await app.pressButton('Done');
  await app.pressButton('Set up location');
  await app.pressButton('Get started');

  await app.openTab('Settings');
  await expect(page.getByRole('textbox', { name: 'Athlete name' })).toHaveValue('Zsófia Kővári');
  await app.pressButton('Back up');
  const secondBackupText = await readSharedFile(app, 'Save or send');
  expect(selectRecordLines(secondBackupText)).toEqual(selectRecordLines(backupText));
});
