import { parseTrackFile } from '../../../dev/tracks/trackFile';

const EXPECTED_FIX = { timeMs: 1000, lat: 46.5, lon: 20, accuracyM: 5, speedMps: null };

it.each([
  ['empty optional fields', 'timeMs,lat,lon,accuracyM,speedMps\n1000,46.5,20,,\n'],
  ['a byte-order mark, CRLF and an empty row', '\uFEFFtimeMs,lat,lon\r\n,,\r\n1000,46.5,20\r\n'],
  ['mixed line ends', 'timeMs,lat,lon\r\n\n1000,46.5,20\r'],
  ['semicolons and decimal commas', 'timeMs;lat;lon\n1000;46,5;20'],
  ['reordered, capitalized columns', 'Lon, Lat, TimeMs\n20, 46.5, 1000'],
])('parses a track with %s', (_, text) => {
  expect(parseTrackFile(text)).toEqual([EXPECTED_FIX]);
});

it.each([
  ['time,lat,lon\n1,2,3', 'line 1: the header lacks the columns timeMs'],
  ['timeMs,lat,lon\n0,north,3', 'line 2: lat must be a number, received "north"'],
  ['timeMs,lat,lon\n0,,3', 'line 2: lat must be a number, received ""'],
  ['timeMs;lat;lon\n1.710;2;3', 'line 2: timeMs must be written without a thousands separator'],
  ['timeMs,lat,lon\n', 'the track has no rows'],
])('rejects %j', (text, expectedMessage) => {
  expect(() => parseTrackFile(text)).toThrow(expectedMessage);
});
