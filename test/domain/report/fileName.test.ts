import { buildReportBaseName } from '../../../src/domain/report/fileName';

const epochMs = new Date(2027, 0, 7, 7, 30).getTime();

it.each([
  ['Anna Berg', 'Splitwater_Anna-Berg_2027-01-07_0730_1000-m-K1'],
  ['Bálint Kőrösi', 'Splitwater_Bálint-Kőrösi_2027-01-07_0730_1000-m-K1'],
  ['../a\\b: "c"?#%', 'Splitwater_a-b-c_2027-01-07_0730_1000-m-K1'],
  ['🚣‍♀️', 'Splitwater_2027-01-07_0730_1000-m-K1'],
  ['', 'Splitwater_2027-01-07_0730_1000-m-K1'],
])('names the report of athleteName %j', (athleteName, expectedName) => {
  expect(buildReportBaseName({ athleteName, epochMs, title: '1000 m · K1' })).toBe(expectedName);
});

it('leaves room for a suffix within 255 bytes for the longest names', () => {
  const name = '艇'.repeat(60);

  const baseName = buildReportBaseName({ athleteName: name, epochMs, title: name });

  expect(Buffer.byteLength(baseName)).toBe(220);
});
