import type { ReportDocument } from '../../../src/domain/report/types';
import { createReport } from '../../../src/stores/reports/createReport';
import { createFakeServices } from '../../fakes/createFakeServices';

const DOCUMENT: ReportDocument = {
  raceIds: ['a'],
  sessionId: null,
  baseName: 'Race',
  html: 'first',
};

it('saves a Report with the relative path of the printed file', async () => {
  const services = createFakeServices();

  await createReport(services, DOCUMENT);

  expect(await services.storage.reports.listReports()).toMatchObject([
    { raceIds: ['a'], filePath: 'reports/Race.pdf', createdAt: Date.UTC(2027, 0, 8, 12) },
  ]);
});

it('replaces the earlier report of the same race', async () => {
  const services = createFakeServices();
  await createReport(services, DOCUMENT);

  await createReport(services, { ...DOCUMENT, html: 'second' });

  expect(Object.fromEntries(services.documents.files)).toEqual({ 'reports/Race.pdf': 'second' });
});

it('numbers the file of another race with the same baseName', async () => {
  const services = createFakeServices();
  await createReport(services, DOCUMENT);

  await createReport(services, { ...DOCUMENT, raceIds: ['b'], html: 'second' });

  expect(Object.fromEntries(services.documents.files)).toEqual({
    'reports/Race.pdf': 'first',
    'reports/Race_2.pdf': 'second',
  });
});

it('deletes the file if the Report cannot be saved', async () => {
  const services = createFakeServices();
  services.storage.writeError = new Error('disk full');

  await expect(createReport(services, DOCUMENT)).rejects.toThrow('disk full');

  expect(services.documents.files.size).toBe(0);
});
