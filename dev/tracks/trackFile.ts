import Papa from 'papaparse';

import type { Fix } from '../../src/domain/tracking/types';

const DEFAULT_ACCURACY_M = 5;
const REQUIRED_COLUMNS = ['timeMs', 'lat', 'lon'];
/** "1,710" and "1.710" may each be a fraction or a number with a thousands separator. */
const AMBIGUOUS_TIME_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function findColumnIndex(header: string[], column: string): number {
  return header.findIndex(
    (name) => name.replace(/[\W_]/g, '').toLowerCase() === column.toLowerCase(),
  );
}

function parseRow(cells: string[], header: string[], lineNumber: number): Fix {
  const readText = (column: string): string => cells[findColumnIndex(header, column)]?.trim() ?? '';
  const createError = (column: string, requirement: string): RangeError =>
    new RangeError(
      `line ${lineNumber}: ${column} must be ${requirement}, received "${readText(column)}"`,
    );

  function readNumber(column: string): number {
    const value = Number(readText(column).replace(',', '.'));
    if (readText(column) === '' || !Number.isFinite(value)) throw createError(column, 'a number');
    return value;
  }

  if (AMBIGUOUS_TIME_PATTERN.test(readText('timeMs'))) {
    throw createError('timeMs', 'written without a thousands separator');
  }
  return {
    timeMs: readNumber('timeMs'),
    lat: readNumber('lat'),
    lon: readNumber('lon'),
    accuracyM: readText('accuracyM') ? readNumber('accuracyM') : DEFAULT_ACCURACY_M,
    speedMps: readText('speedMps') ? readNumber('speedMps') : null,
  };
}

/** Parses CSV with the columns `timeMs,lat,lon` and optionally `accuracyM,speedMps`. */
export function parseTrackFile(text: string): Fix[] {
  const [header = [], ...rows] = Papa.parse<string[]>(text.trim().replace(/\r\n?/g, '\n')).data;
  const missingColumns = REQUIRED_COLUMNS.filter((column) => findColumnIndex(header, column) < 0);
  if (missingColumns.length > 0) {
    throw new RangeError(`line 1: the header lacks the columns ${missingColumns.join(', ')}`);
  }
  const fixes = rows.flatMap((cells, rowIndex) =>
    cells.join('').trim() === '' ? [] : parseRow(cells, header, rowIndex + 2),
  );
  if (fixes.length === 0) throw new RangeError('the track has no rows');
  return fixes.sort((left, right) => left.timeMs - right.timeMs);
}
