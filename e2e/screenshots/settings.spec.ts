import { test, type AppDriver } from '../support/appFixture';
import { chooseBackupFile, readSharedFile } from '../support/backupActions';

async function captureSection(app: AppDriver, heading: string, screenshotName: string) {
  await app.scrollToText(heading);
  await app.captureScreenshot(screenshotName);
}

test('Settings', async ({ app }) => {
  await app.openHome();
  await app.openTab('Settings');
  await app.captureScreenshot('settings');
  await captureSection(app, 'Voice', 'settings-voice');
  await captureSection(app, 'Your data', 'settings-data');
  await captureSection(app, 'Erase all data', 'settings-end');
  await app.pressButton('Erase all data');
  await app.captureScreenshot('settings-erase');
  await app.pressButton('Cancel');
  for (const access of ['whileUsing', 'denied'] as const) {
    await app.configureSimulator({ access });
    await captureSection(app, 'Theme', `settings-location-${access}`);
  }
  await app.pressButton(/^Units/);
  await app.captureScreenshot('settings-units');
  await app.selectOption('/500 m');
  await app.enterText('Athlete name', 'Zsófia Kővári-Wolfeschlegelsteinhausenbergerdorff da Silva');
  await app.page.getByRole('switch', { name: 'Voice', exact: true }).click();
  await captureSection(app, 'Paddler', 'settings-voice-off');
});

test('backup and restore', async ({ app, page }) => {
  await app.openHome();
  await app.loadSampleSeason();
  await app.openTab('Settings');
  await app.pressButton('Back up');
  await app.waitForText('Your backup is ready');
  await app.captureScreenshot('backup-ready');
  const backupText = await readSharedFile(app, 'Save or send');

  await app.pressButton('Restore a backup');
  await app.captureScreenshot('restore');
  await chooseBackupFile(app, 'Date,Boat');
  await app.captureScreenshot('restore-rejected');
  await chooseBackupFile(app, backupText, `${'Splitwater'.repeat(8)}.jsonl`);
  await app.waitForText('Done');
  await app.captureScreenshot('restore-nothing-new');
  await app.pressButton('Done');

  await app.pressButton('Erase all data');
  await app.pressButton('Erase everything');
  await app.waitForText('Welcome to Splitwater');
  await app.captureScreenshot('restore-onboarding');
  await app.pressButton('Restore a backup');
  await chooseBackupFile(app, backupText);
  await app.waitForText('Restore');
  await app.captureScreenshot('restore-preview');
  await page.evaluate(() => {
    const { storage } = simulator.stores.services;
    const { runTransaction } = storage;
    storage.runTransaction = () => {
      storage.runTransaction = runTransaction;
      return Promise.reject(new Error('SQLITE_FULL'));
    };
  });
  await app.pressButton('Restore');
  await app.captureScreenshot('restore-failed');
  await app.pressButton('Retry');
  await app.waitForText('Backup restored');
  await app.captureScreenshot('restore-done');
});

test('backup failure and progress', async ({ app, page }) => {
  await app.openHome();
  await app.loadSampleSeason();
  await app.openTab('Settings');
  await page.evaluate(() => {
    simulator.stores.services.storage.tracks.listPoints = () =>
      Promise.reject(new Error('SQLITE_IOERR'));
  });
  await app.pressButton('Back up');
  await app.waitForText('Retry');
  await app.captureScreenshot('backup-failed');

  await page.evaluate(() => {
    simulator.stores.services.storage.tracks.listPoints = () =>
      new Promise((resolve) => setTimeout(resolve, 400, []));
  });
  await app.pressButton('Retry');
  await app.waitForText(/^[3-6]\d%$/);
  await app.captureScreenshot('backup-progress');
});
