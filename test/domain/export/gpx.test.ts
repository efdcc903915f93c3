import { XMLParser } from 'fast-xml-parser';

import { buildGpx, buildGpxFileName, type Recording } from '../../../src/domain/export/gpx';
import { createRaceFixture } from '../../fixtures/races';
import { createPointFixture, createTrackFixture } from '../../fixtures/trackPoints';
import { createSessionFixture } from '../../fixtures/workouts';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => name === 'trkseg' || name === 'trkpt',
});

function buildAndParseGpx(recording: Recording, points = createTrackFixture(2)) {
  return parser.parse(buildGpx(recording, points)).gpx;
}

it('declares GPX 1.1', () => {
  expect(buildAndParseGpx(createRaceFixture())).toMatchObject({
    version: '1.1',
    creator: 'Splitwater',
    xmlns: 'http://www.topografix.com/GPX/1/1',
  });
});

it('times every point in UTC for a race that starts at 07:00 in UTC+1', () => {
  const race = createRaceFixture({ startedAt: Date.parse('2027-01-07T07:00:00+01:00') });

  const gpx = buildAndParseGpx(race, [
    createPointFixture({ t: 0 }),
    createPointFixture({ t: 1250 }),
  ]);

  expect(gpx.trk.trkseg[0].trkpt).toMatchObject([
    { time: '2027-01-07T06:00:00Z' },
    { time: '2027-01-07T06:00:01.250Z' },
  ]);
});

it('starts a new segment at the true time after a pause', () => {
  const points = [...createTrackFixture(2), createPointFixture({ t: 2000, pausedMs: 60_000 })];

  expect(buildAndParseGpx(createSessionFixture(), points).trk.trkseg).toMatchObject([
    { trkpt: [{ time: '2027-01-06T12:00:00Z' }, { time: '2027-01-06T12:00:01Z' }] },
    { trkpt: [{ time: '2027-01-06T12:01:02Z' }] },
  ]);
});

it('writes coordinates near 0 without an exponent', () => {
  const gpx = buildAndParseGpx(createRaceFixture(), [
    createPointFixture({ lat: 51.5, lon: -1e-7 }),
  ]);

  expect(gpx.trk.trkseg[0].trkpt).toMatchObject([{ lat: '51.5000000', lon: '-0.0000001' }]);
});

it('keeps markup, entities, quotes and emoji in notes as text', () => {
  const notes = `</desc><script> &amp; "Győr" ]]> 🛶`;

  expect(buildAndParseGpx(createRaceFixture({ notes })).trk.desc).toBe(notes);
});

it('removes characters that XML forbids', () => {
  const session = createSessionFixture({ name: 'A\u0000B\u000BC\uD83DD\uFFFFE' });

  expect(buildAndParseGpx(session).trk.name).toBe('ABCDE');
});

it.each([
  ['K2', '1000 m K2 race', 'kayaking'],
  ['C1', '1000 m C1 race', 'canoeing'],
] as const)('describes a %s race', (boatClass, name, type) => {
  expect(buildAndParseGpx(createRaceFixture({ boatClass })).trk).toMatchObject({ name, type });
});

describe('buildGpxFileName', () => {
  const startedAt = new Date(2027, 0, 7, 7, 30).getTime();

  it('names a race by local start time, boat class and distance', () => {
    expect(buildGpxFileName(createRaceFixture({ startedAt }))).toBe(
      'Splitwater-2027-01-07-0730-K1-1000m.gpx',
    );
  });

  it('omits the name of a workout', () => {
    const session = createSessionFixture({ startedAt, name: '../8/250: "fast"' });

    expect(buildGpxFileName(session)).toBe('Splitwater-2027-01-07-0730-K1-workout.gpx');
  });
});
