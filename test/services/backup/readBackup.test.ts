import { range } from 'd3-array';

import { DEFAULT_PROFILE } from '../../../src/domain/profile/types';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import type { PickedFile } from '../../../src/services/documents/Documents';
import { createPickedFile } from '../../fakes/FakeDocuments';
import { InMemoryStorage } from '../../fakes/InMemoryStorage';
import { createRaceFixture } from '../../fixtures/races';
import { createStepFixture } from '../../fixtures/steps';
import { createTrackFixture } from '../../fixtures/trackPoints';
import { createSessionFixture, createWorkoutFixture } from '../../fixtures/workouts';
import {
  BACKUP_CREATED_AT,
  createBackupText,
  EMPTY_RECORDS,
  readRecords,
  type StorageRecords,
} from '../../support/storageRecords';

// Lines of its backup: 1 header, 2 profile, 3 workout, 4 race, 5 points, 6 session, 7 end.
const RECORDS: StorageRecords = {
  profile: { ...DEFAULT_PROFILE, athleteName: 'Zsófia', lastBackupAt: BACKUP_CREATED_AT },
  workouts: [createWorkoutFixture({ steps: [createStepFixture()] })],
  races: [createRaceFixture({ distanceM: 500, notes: 'Calm 🛶\r\nLane 4' })],
  sessions: [createSessionFixture({ steps: [createStepFixture()] })],
  tracks: { 'race-1': createTrackFixture(2) },
};

let backupText: string;
let storage: InMemoryStorage;

beforeEach(async () => {
  backupText = await createBackupText(RECORDS);
  storage = new InMemoryStorage();
});

async function expectRejection(
  file: PickedFile,
  expectedError: { reason: string; lineNumber?: number },
) {
  await expect(restoreBackup(storage, file)).rejects.toMatchObject(expectedError);
  expect(await readRecords(storage)).toEqual(EMPTY_RECORDS);
}

function createUniformFile(sizeBytes: number, character: string) {
  const readBytes = jest.fn(async (_offset: number, byteCount: number) =>
    new Uint8Array(byteCount).fill(character.charCodeAt(0)),
  );
  return { name: 'video.mp4', sizeBytes, readBytes };
}

it.each<[string, (text: string) => PickedFile]>([
  ['a byte-order mark', (text) => createPickedFile(`\uFEFF${text}`)],
  ['CRLF line ends', (text) => createPickedFile(text.replaceAll('\n', '\r\n'))],
  ['blank lines', (text) => createPickedFile(`\n${text.replaceAll('\n', '\n \n')}`)],
  ['no final line feed', (text) => createPickedFile(text.trimEnd())],
  ['another file name', (text) => createPickedFile(text, 'copy (2).txt')],
])('restores a backup with %s', async (_name, createFile) => {
  await restoreBackup(storage, createFile(backupText));

  expect(await readRecords(storage)).toEqual(RECORDS);
});

describe('a backup of several chunks', () => {
  const notes = '🛶'.repeat(250);
  const races = range(400).map((index) => createRaceFixture({ id: `race-${index}`, notes }));

  it('decodes multi-byte characters at chunk boundaries', async () => {
    await restoreBackup(storage, createPickedFile(await createBackupText({ races })));

    expect(await storage.races.listRaces()).toMatchObject(Array(400).fill({ notes }));
  });

  it('reports increasing progress from 0 to 1', async () => {
    const fractions: number[] = [];
    const file = createPickedFile(await createBackupText({ races }));

    await restoreBackup(storage, file, (fraction) => void fractions.push(fraction));

    expect(fractions.map((fraction) => fraction.toFixed(1))).toEqual([
      '0.0',
      '0.3',
      '0.6',
      '0.9',
      '1.0',
    ]);
  });

  it('counts lines across chunks', async () => {
    const text = (await createBackupText({ races })).replace('"type":"end"', 'invalid');

    await expectRejection(createPickedFile(text), { reason: 'corrupt', lineNumber: 403 });
  });
});

it.each(['', ' \r\n', '\uFEFF'])('rejects %j as empty', async (text) => {
  await expectRejection(createPickedFile(text), { reason: 'empty' });
});

it.each([
  ['CSV', 'Date,Boat\r\n2027-01-07,K1\r\n'],
  ['other JSON', '{"format":"other","version":1}\n'],
  ['JSON null', 'null'],
  ['JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x0a)],
])('rejects a %s file as not a backup', async (_name, content) => {
  await expectRejection(createPickedFile(content), { reason: 'notBackup' });
});

it('rejects a newer version whose header has other fields', async () => {
  await expectRejection(createPickedFile('{"format":"splitwater-backup","version":2}\n'), {
    reason: 'newerVersion',
  });
});

it('rejects a file over 8 GB without reading it', async () => {
  const file = createUniformFile(8e9 + 1, 'x');

  await expectRejection(file, { reason: 'tooLarge' });

  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each(['x', '\0', ' ', '\n'])(
  'rejects 8 GB of %j after one read of 256 KiB',
  async (character) => {
    const file = createUniformFile(8e9, character);

    await expectRejection(file, { reason: 'notBackup' });

    expect(file.readBytes.mock.calls).toEqual([[0, 262_144]]);
  },
);

it('rejects a backup as truncated at every byte after the format name', async () => {
  const bytes = new TextEncoder().encode(backupText.trimEnd());

  for (const byteCount of range('{"format":"splitwater-backup"'.length, bytes.length)) {
    await expectRejection(createPickedFile(bytes.slice(0, byteCount)), { reason: 'truncated' });
  }
});

it('rejects a backup saved as Latin-1 at the first line that is not UTF-8', async () => {
  const bytes = Uint8Array.from(Buffer.from(backupText, 'latin1'));

  await expectRejection(createPickedFile(bytes), { reason: 'corrupt', lineNumber: 2 });
});

it.each<[string, string | RegExp, string, number]>([
  ['entries joined into one line', /\n/g, ' ', 1],
  ['a createdAt outside the date range', /"createdAt":\d+/, '"createdAt":9e15', 1],
  ['a voiceRate of 0', '"voiceRate":1', '"voiceRate":0', 2],
  ['an update interval of 0', '"distance":250', '"distance":0', 2],
  ['a workout without steps', /"steps":\[.*?\]/, '"steps":[]', 3],
  ['a built-in workout', '"builtIn":false', '"builtIn":true', 3],
  ['an unsupported distanceM', '"distanceM":500', '"distanceM":200', 4],
  ['a running race', '"finished"', '"running"', 4],
  ['a finished race without finishedMs', '"finishedMs":125000', '"finishedMs":null', 4],
  ['a missing mark', '"markTimesMs":[6250,', '"markTimesMs":[', 4],
  ['marks that do not increase', '[6250,12500,', '[6250,6250,', 4],
  ['a repeated split index', '"index":1', '"index":0', 4],
  ['a splitMs of 0', '"splitMs":25000', '"splitMs":0', 4],
  ['a repeated race', /\{"type":"race".*\n/, '$&$&', 5],
  ['points of another recording', '"recordingId":"race-1"', '"recordingId":"race-2"', 5],
  ['a latitude over 90', '46.25', '146.25', 5],
  ['a point value that is not a number', '46.25', 'null', 5],
  ['a point with a missing value', '46.25,', '', 5],
  ['a result of a nonexistent step', '"stepIndex":0', '"stepIndex":1', 6],
  ['a deleted line', /\{"type":"points".*\n/, '', 6],
  ['an entry after the end', /\{"type":"end".*\n/, '$&$&', 8],
])('rejects %s as corrupt', async (_name, pattern, replacement, lineNumber) => {
  const file = createPickedFile(backupText.replace(pattern, replacement));

  await expectRejection(file, { reason: 'corrupt', lineNumber });
});
