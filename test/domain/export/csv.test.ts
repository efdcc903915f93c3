import { parse } from 'papaparse';

import { buildCsvHeader, buildCsvRow, getDecimalSeparator } from '../../../src/domain/export/csv';
import type { RaceRecord } from '../../../src/domain/race/types';
import { createAbortedRaceFixture, createRaceFixture } from '../../fixtures/races';

const RACE = createRaceFixture({
  distanceM: 500,
  startedAt: new Date(2027, 0, 7, 7, 30).getTime(),
  finishedMs: 121_960,
  targetMs: 125_200,
  notes: 'Győr, 2.5 m/s wind',
});

function buildAndParseRow(race: RaceRecord) {
  return parse<Record<string, string>>(buildCsvHeader('.') + buildCsvRow(race, '.'), {
    header: true,
  }).data[0];
}

it('begins with a byte-order mark', () => {
  expect(buildCsvHeader('.')).toMatch(/^\uFEFFDate,Start time,/);
});

it('writes times as seconds rounded to a tenth, and a negative delta as a number', () => {
  expect(buildCsvRow(RACE, '.')).toBe(
    '2027-01-07,07:30,500,K1,finished,122,122,,125.2,-3.2,500,Even pace,100,24.4,24.4,24.4,24.4,24.4,,,,,,"Győr, 2.5 m/s wind"\r\n',
  );
});

it('separates columns with semicolons when decimalSeparator is a comma', () => {
  expect(buildCsvRow(RACE, ',')).toBe(
    '2027-01-07;07:30;500;K1;finished;122;122;;125,2;-3,2;500;Even pace;100;24,4;24,4;24,4;24,4;24,4;;;;;;Győr, 2.5 m/s wind\r\n',
  );
});

it('uses the official time as the result, with its decimals', () => {
  expect(buildAndParseRow(createRaceFixture({ officialMs: 250_425 }))).toMatchObject({
    'Result (s)': '250.425',
    'GPS time (s)': '250',
    'Official time (s)': '250.425',
  });
});

it('gives an aborted race its completed splits and no result', () => {
  expect(buildAndParseRow(createAbortedRaceFixture({ targetMs: 250_000 }))).toMatchObject({
    Status: 'aborted',
    'Result (s)': '',
    'Result minus target (s)': '',
    'Covered (m)': '320',
    'Split 3 (s)': '25',
    'Split 4 (s)': '',
  });
});

it('has a column for the last split of a 5000 m race', () => {
  expect(buildAndParseRow(createRaceFixture({ distanceM: 5000 }))).toMatchObject({
    'Split length (m)': '500',
    'Split 10 (s)': '125',
  });
});

it.each(['=1+1', '+2 s', '-3', '@coach', '=A1\nsecond line', '- wind\r\n- rain', '\t=A1', '\n=A1'])(
  'prefixes the note %j with an apostrophe',
  (notes) => {
    expect(buildAndParseRow(createRaceFixture({ notes }))?.Notes).toBe(`'${notes}`);
  },
);

it.each(['Lane 4; "fast", 🛶', 'First\n=second line', 'a-b'])(
  'keeps the note %j as typed',
  (notes) => {
    expect(buildAndParseRow(createRaceFixture({ notes }))?.Notes).toBe(notes);
  },
);

it.each([
  ['en-GB', '.'],
  ['de-DE', ','],
  ['hu-HU', ','],
])('returns the decimal separator of %s', (locale, expectedSeparator) => {
  expect(getDecimalSeparator(locale)).toBe(expectedSeparator);
});
