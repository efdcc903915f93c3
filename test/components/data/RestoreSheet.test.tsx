import { screen } from '@testing-library/react-native';

import { DEFAULT_PROFILE } from '../../../src/domain/profile/types';
import type { PickedFile } from '../../../src/services/documents/Documents';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { createPickedFile } from '../../fakes/FakeDocuments';
import { createRaceFixture } from '../../fixtures/races';
import { createWorkoutFixture } from '../../fixtures/workouts';
import { advanceTime, openTab, pressButton, renderApp } from '../../support/renderApp';
import { openSettings } from '../../support/settingsActions';
import {
  BACKUP_CREATED_AT,
  createBackupText,
  EMPTY_RECORDS,
  readRecords,
} from '../../support/storageRecords';

const RACE_A = createRaceFixture({ id: 'a', startedAt: 2000, finishedMs: 253_400 });
const RACE_B = createRaceFixture({ id: 'b', startedAt: 1000 });
const RECORDS = {
  ...EMPTY_RECORDS,
  profile: { ...DEFAULT_PROFILE, athleteName: 'Zsófia', lastBackupAt: BACKUP_CREATED_AT },
  races: [RACE_A, RACE_B],
  workouts: [createWorkoutFixture()],
};

let backupFile: PickedFile;

beforeEach(async () => {
  backupFile = createPickedFile(await createBackupText(RECORDS));
});

async function chooseFile(services: FakeServices, file: PickedFile | null = backupFile) {
  services.documents.pickedFile = file;
  await pressButton('Restore a backup');
  await pressButton('Choose file');
  return services;
}

it('previews the date and counts without changing anything', async () => {
  const { storage } = await chooseFile(await openSettings());

  expect(screen.getByText('Sun 3 Jan 2027, 18:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Races: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('My workouts: 1')).toBeOnTheScreen();
  expect(await readRecords(storage)).toEqual(EMPTY_RECORDS);
});

it('restores two races and one custom workout to an empty phone', async () => {
  const { storage } = await chooseFile(await openSettings());

  await pressButton('Restore');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await readRecords(storage)).toEqual(RECORDS);
});

it('shows the restored data on screens that were already open', async () => {
  await chooseFile(await openSettings());

  await pressButton('Restore');
  await pressButton('Done');

  expect(screen.getByLabelText('Athlete name')).toHaveDisplayValue('Zsófia');
  await openTab('Home');
  expect(screen.getByText('4:13.4')).toBeOnTheScreen();
});

it('previews how many records are new', async () => {
  await chooseFile(await openSettings({ races: [RACE_A] }));

  expect(screen.getByLabelText('Races: 2, 1 new')).toBeOnTheScreen();
});

it('offers no restore when the phone already holds everything', async () => {
  await chooseFile(await openSettings(RECORDS));

  expect(screen.getByText('Everything in this backup is already on this phone.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

it('continues from the first onboarding page to the location page', async () => {
  await chooseFile(await renderApp({ services: createFakeServices({ isOnboarded: false }) }));

  for (const name of ['Restore', 'Done', 'Set up location', 'Get started']) await pressButton(name);

  expect(screen.getByText('4:13.4')).toBeOnTheScreen();
});

it('stays on the first onboarding page when closed without restoring', async () => {
  await chooseFile(await renderApp({ services: createFakeServices({ isOnboarded: false }) }));

  await pressButton('Close');

  expect(screen.getByText('Welcome to Splitwater')).toBeOnTheScreen();
});

it('offers the picker again after it is cancelled', async () => {
  await chooseFile(await openSettings(), null);

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
});

const HEADER = '{"format":"splitwater-backup","version":1,"createdAt":0}\n';

it.each<[string, PickedFile]>([
  ['This file is empty', createPickedFile('')],
  ["This isn't a Splitwater backup", createPickedFile('Date,Boat')],
  ['This backup is incomplete', createPickedFile(HEADER)],
  ['This backup is damaged', createPickedFile(`${HEADER}{}\n`)],
  ['This backup is from a newer version', createPickedFile(HEADER.replace('1', '2'))],
  ['This file is too large', { ...createPickedFile(HEADER), sizeBytes: 9e9 }],
  [
    "Couldn't open this file",
    { ...createPickedFile(HEADER), readBytes: () => Promise.reject(new Error('EIO')) },
  ],
])('names the cause of a rejection: %s', async (title, file) => {
  await chooseFile(await openSettings(), file);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeEnabled();
});

it('can be retried after a failed write', async () => {
  const { storage } = await chooseFile(await openSettings());
  jest.spyOn(storage.races, 'saveRace').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressButton('Restore');
  expect(screen.getByText(/Couldn't restore, so nothing was changed/)).toBeOnTheScreen();

  await pressButton('Retry');

  expect(await readRecords(storage)).toEqual(RECORDS);
});

it('rolls back when closed during the restore', async () => {
  const { storage } = await chooseFile(await openSettings());
  storage.races.saveRace = () => new Promise((resolve) => setTimeout(resolve, 1000));
  await pressButton('Restore');

  await pressButton('Close');
  await advanceTime(2500);

  expect(screen.getByText('Restore cancelled. Nothing was changed.')).toBeOnTheScreen();
  expect(await readRecords(storage)).toEqual(EMPTY_RECORDS);
});
