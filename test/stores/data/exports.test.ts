import { getAppStores } from '../../../src/stores/appStores';
import { exportCsv } from '../../../src/stores/data/exportCsv';
import { exportGpx } from '../../../src/stores/data/exportGpx';
import { addToastListener } from '../../../src/stores/toasts';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createRaceFixture } from '../../fixtures/races';
import { createTrackFixture } from '../../fixtures/trackPoints';
import { createSessionFixture } from '../../fixtures/workouts';
import { saveRecords, type StorageRecords } from '../../support/storageRecords';

const RACE = createRaceFixture({ startedAt: new Date(2027, 0, 7, 7, 30).getTime() });
const RECORDS = { races: [RACE], tracks: { 'race-1': createTrackFixture(3) } };

let toastTexts: string[];
addToastListener(({ text }) => toastTexts.push(text));

beforeEach(() => {
  toastTexts = [];
});

async function arrangeExport(records: Partial<StorageRecords> = RECORDS) {
  const services = createFakeServices();
  await saveRecords(services.storage, records);
  return { ...services, stores: getAppStores(services) };
}

describe('exportGpx', () => {
  it('shares the track as a GPX file', async () => {
    const { stores, documents } = await arrangeExport();

    await exportGpx(stores, RACE);

    expect(documents.sharedFiles).toEqual([
      {
        filePath: 'exports/Splitwater-2027-01-07-0730-K1-1000m.gpx',
        mimeType: 'application/gpx+xml',
        content: expect.stringContaining('<trkpt lat="46.2500000" lon="20.0800000">'),
      },
    ]);
  });

  it('includes points whose failed write awaits a retry', async () => {
    const { stores, storage, documents } = await arrangeExport();
    jest.spyOn(storage, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    stores.workout.writes.enqueueWrite(createSessionFixture(), createTrackFixture(5));
    await jest.advanceTimersByTimeAsync(0);

    await exportGpx(stores, createSessionFixture());

    expect(documents.sharedFiles[0]?.content.match(/<trkpt/g)).toHaveLength(5);
  });

  it('reports a recording without points', async () => {
    const { stores, documents } = await arrangeExport({ races: [RACE] });

    await exportGpx(stores, RACE);

    expect(toastTexts).toEqual(['No GPS track was recorded, so there is nothing to export.']);
    expect(documents.sharedFiles).toEqual([]);
  });
});

it('reports a CSV export without races', async () => {
  const { stores, documents } = await arrangeExport({});

  await exportCsv(stores);

  expect(toastTexts).toEqual(['No races to export yet. Record a race first.']);
  expect(documents.sharedFiles).toEqual([]);
});

it('writes no file when sharing is unavailable', async () => {
  const { stores, documents } = await arrangeExport();
  documents.canShare = false;

  await exportGpx(stores, RACE);

  expect(toastTexts).toEqual(["Sharing isn't available on this phone."]);
  expect(documents.files.size).toBe(0);
});

it('keeps only the latest file of each type', async () => {
  const { stores, documents } = await arrangeExport();
  await exportCsv(stores);
  await exportGpx(stores, RACE);
  jest.setSystemTime(new Date(2027, 1, 1, 12));

  await exportCsv(stores);

  expect([...documents.files.keys()]).toEqual([
    'exports/Splitwater-2027-01-07-0730-K1-1000m.gpx',
    'exports/Splitwater-races-2027-02-01.csv',
  ]);
});
