import { range } from 'd3-array';
import { format } from 'date-fns/format';
import { unparse } from 'papaparse';

import { roundToTenthMs } from '../../utils/time';
import { PACING_PATTERN_LABELS } from '../race/labels';
import { calculateTargetDeltaMs, getResultMs } from '../race/result';
import { RACE_DISTANCES_M, SPLIT_INTERVALS_M, type RaceRecord } from '../race/types';

type DecimalSeparator = '.' | ',';

type Cell = string | number | null;
type Column = [header: string, getCell: (race: RaceRecord) => Cell];

// Without the byte-order mark, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@]/;
const MAX_SPLIT_COUNT = Math.max(
  ...RACE_DISTANCES_M.map((distanceM) => distanceM / SPLIT_INTERVALS_M[distanceM]),
);

/** Times are numbers of seconds, because Excel reads 4:10 as four hours and ten minutes. */
function convertToSeconds(durationMs: number | null = null): number | null {
  return durationMs === null ? null : roundToTenthMs(durationMs) / 1000;
}

function getOfficialSeconds({ officialMs }: RaceRecord): number | null {
  return officialMs === null ? null : officialMs / 1000;
}

/** Papa Parse's `escapeFormulae` would also escape a negative number with a decimal comma. */
function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

const COLUMNS: Column[] = [
  ['Date', (race) => format(race.startedAt, 'yyyy-MM-dd')],
  ['Start time', (race) => format(race.startedAt, 'HH:mm')],
  ['Distance (m)', (race) => race.distanceM],
  ['Boat', (race) => race.boatClass],
  ['Status', (race) => race.status],
  ['Result (s)', (race) => getOfficialSeconds(race) ?? convertToSeconds(getResultMs(race))],
  ['GPS time (s)', (race) => convertToSeconds(race.elapsedMs)],
  ['Official time (s)', getOfficialSeconds],
  ['Target (s)', (race) => convertToSeconds(race.targetMs)],
  ['Result minus target (s)', (race) => convertToSeconds(calculateTargetDeltaMs(race))],
  ['Covered (m)', (race) => Math.round(race.coveredM)],
  ['Pacing', (race) => race.pacingPattern && PACING_PATTERN_LABELS[race.pacingPattern]],
  ['Split length (m)', (race) => SPLIT_INTERVALS_M[race.distanceM]],
  ...range(MAX_SPLIT_COUNT).map((index): Column => [
    `Split ${index + 1} (s)`,
    (race) => convertToSeconds(race.splits[index]?.splitMs),
  ]),
  ['Notes', (race) => escapeFormula(race.notes)],
];

/** In regions with a decimal comma, Excel splits columns at semicolons. */
function buildLine(cells: Cell[], decimalSeparator: DecimalSeparator): string {
  const fields = cells.map((cell) =>
    typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : cell,
  );
  return `${unparse([fields], { delimiter: decimalSeparator === ',' ? ';' : ',' })}\r\n`;
}

export function buildCsvHeader(decimalSeparator: DecimalSeparator): string {
  const headers = COLUMNS.map(([header]) => header);
  return BYTE_ORDER_MARK + buildLine(headers, decimalSeparator);
}

export function buildCsvRow(race: RaceRecord, decimalSeparator: DecimalSeparator): string {
  const cells = COLUMNS.map(([, getCell]) => getCell(race));
  return buildLine(cells, decimalSeparator);
}

/** `locale` defaults to the system locale. */
export function getDecimalSeparator(locale?: string): DecimalSeparator {
  return (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** "Splitwater-races-2027-01-08.csv" */
export function buildCsvFileName(epochMs: number): string {
  return `Splitwater-races-${format(epochMs, 'yyyy-MM-dd')}.csv`;
}
