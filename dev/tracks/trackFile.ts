import Papa from 'papaparse';

import type { Fix } from '../../src/domain/tracking/types';

const DEFAULT_ACCURACY_M = 5;
const REQUIRED_COLUMNS = ['timeMs', 'lat', 'lon'];

function normalizeColumnName(name: string): string {
  return name.trim().toLowerCase();
}

function parseRow(cells: string[], header: string[], lineNumber: number): Fix {
  function readOptionalNumber(column: string): number | null {
    const text = cells[header.indexOf(normalizeColumnName(column))]?.trim() ?? '';
    if (text === '') return null;
    const value = Number(text.replace(',', '.'));
    if (!Number.isFinite(value)) {
      throw new RangeError(`line ${lineNumber}: ${column} must be a number, received "${text}"`);
    }
    return value;
  }

  function readNumber(column: string): number {
    const value = readOptionalNumber(column);
    if (value === null) throw new RangeError(`line ${lineNumber}: ${column} is required`);
    return value;
  }

  return {
    timeMs: readNumber('timeMs'),
    lat: readNumber('lat'),
    lon: readNumber('lon'),
    accuracyM: readOptionalNumber('accuracyM') ?? DEFAULT_ACCURACY_M,
    speedMps: readOptionalNumber('speedMps'),
  };
}

/** Parses CSV with the columns `timeMs,lat,lon` and optionally `accuracyM,speedMps`. */
export function parseTrackFile(text: string): Fix[] {
  const [headerCells = [], ...rows] = Papa.parse<string[]>(text.trim()).data;
  const header = headerCells.map(normalizeColumnName);
  const missingColumns = REQUIRED_COLUMNS.filter(
    (column) => !header.includes(normalizeColumnName(column)),
  );
  if (missingColumns.length > 0) {
    throw new RangeError(`line 1: the header lacks the columns ${missingColumns.join(', ')}`);
  }
  const fixes = rows.flatMap((cells, rowIndex) =>
    cells.join('').trim() === '' ? [] : parseRow(cells, header, rowIndex + 2),
  );
  if (fixes.length === 0) throw new RangeError('the track has no rows');
  return fixes.sort((left, right) => left.timeMs - right.timeMs);
}
