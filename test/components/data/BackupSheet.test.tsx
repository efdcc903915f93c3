import { screen } from '@testing-library/react-native';

import { getAppStores } from '../../../src/stores/appStores';
import { createRaceFixture } from '../../fixtures/races';
import { advanceTime, pressButton } from '../../support/renderApp';
import { openSettings } from '../../support/settingsActions';

const NO_BACKUP_TEXT = 'No backup yet. Your data is only on this phone.';
const races = ['a', 'b', 'c'].map((id) => createRaceFixture({ id }));

/** Starts a backup that takes one second per race. */
async function startSlowBackup() {
  const services = await openSettings({ races });
  services.storage.tracks.listPoints = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, []));
  await pressButton('Back up');
  return services;
}

it('shows what the backup holds before it is shared', async () => {
  await openSettings({ races });

  await pressButton('Back up');

  expect(screen.getByLabelText('Races: 3')).toBeOnTheScreen();
});

it('shares a file named by its date', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 12));
  const { documents } = await openSettings({ races });

  await pressButton('Back up');
  await pressButton('Save or send');

  expect(documents.sharedFiles).toMatchObject([
    { filePath: 'exports/Splitwater-backup-2027-01-08.jsonl' },
  ]);
});

it('updates the date of the last backup after sharing', async () => {
  await openSettings({ profile: { lastBackupAt: new Date(2026, 10, 3, 12).getTime() } });
  expect(screen.getByText('Last backup: 3 Nov 2026')).toBeOnTheScreen();

  await pressButton('Back up');
  await pressButton('Save or send');

  expect(screen.getByText('Last backup: Today')).toBeOnTheScreen();
});

it('includes a race whose failed write awaits a retry', async () => {
  const services = await openSettings();
  jest.spyOn(services.storage, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  getAppStores(services).race.writes.enqueueWrite(createRaceFixture(), []);
  await advanceTime(0);

  await pressButton('Back up');

  expect(screen.getByLabelText('Races: 1')).toBeOnTheScreen();
});

it('shows progress while writing', async () => {
  await startSlowBackup();

  await advanceTime(2500);

  expect(screen.getByText('50%')).toBeOnTheScreen();
});

it('deletes the partial file when cancelled', async () => {
  const { documents } = await startSlowBackup();
  expect(documents.files.size).toBe(1);

  await pressButton('Cancel');
  await advanceTime(1500);

  expect(documents.files.size).toBe(0);
});

it('discards a backup that is closed without sharing', async () => {
  const { documents } = await openSettings({ races });
  await pressButton('Back up');

  await pressButton('Close');

  expect(documents.files.size).toBe(0);
  expect(screen.getByText(NO_BACKUP_TEXT)).toBeOnTheScreen();
});

it('records no backup when sharing fails', async () => {
  const { documents } = await openSettings({ races });
  jest.spyOn(documents, 'shareFile').mockRejectedValue(new Error('Sharing failed'));

  await pressButton('Back up');
  await pressButton('Save or send');

  expect(screen.getByText("Couldn't share the backup. Try again.")).toBeOnTheScreen();
  expect(screen.getByText(NO_BACKUP_TEXT)).toBeOnTheScreen();
});

it('writes no backup when sharing is unavailable', async () => {
  const { documents } = await openSettings({ races });
  documents.canShare = false;

  await pressButton('Back up');

  expect(screen.getByText("Sharing isn't available on this phone.")).toBeOnTheScreen();
  expect(documents.files.size).toBe(0);
});

describe('when writing fails', () => {
  async function startFailingBackup() {
    const services = await openSettings({ races });
    jest
      .spyOn(services.storage.tracks, 'listPoints')
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await pressButton('Back up');
    await advanceTime(1);
    return services;
  }

  it('reports the failure and leaves no partial file', async () => {
    const { documents } = await startFailingBackup();

    expect(screen.getByText("Couldn't make the backup")).toBeOnTheScreen();
    expect(documents.files.size).toBe(0);
  });

  it('can be retried', async () => {
    await startFailingBackup();

    await pressButton('Retry');

    expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
  });
});
