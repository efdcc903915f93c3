import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { parseTargetTime } from '../../src/domain/race/timeEntry';
import { BOAT_CLASSES, RACE_DISTANCES_M } from '../../src/domain/race/types';
import { MISSING_VALUE } from '../../src/utils/text';
import { formatRaceTime, formatSplitTime } from '../../src/utils/time';
import { replayTrack, type ReplayOptions, type ReplayResult } from '../tracks/replayTrack';
import { parseTrackFile } from '../tracks/trackFile';

const USAGE =
  'usage: npm run -s replay -- --distance 1000 [--target 4:20.0] [--boat K1] [--start movement] [--json] FILE...';

function parseChoice<Value>(
  option: string,
  text: string | undefined,
  choices: readonly Value[],
): Value {
  const choice = choices.find((value) => String(value).toLowerCase() === text?.toLowerCase());
  if (choice === undefined) {
    throw new RangeError(`--${option} must be one of ${choices.join(', ')}, received ${text}`);
  }
  return choice;
}

function parseCommandLine(): { options: ReplayOptions; isJson: boolean; files: string[] } {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      distance: { type: 'string' },
      target: { type: 'string', default: '' },
      boat: { type: 'string', default: 'K1' },
      start: { type: 'string', default: 'tap' },
      json: { type: 'boolean', default: false },
    },
  });
  const target = parseTargetTime(values.target);
  if (target.timeMs === undefined)
    throw new RangeError(`--target "${values.target}" is invalid. ${target.error}`);
  if (files.length === 0) throw new RangeError('at least one FILE is required');
  const options: ReplayOptions = {
    distanceM: parseChoice('distance', values.distance, RACE_DISTANCES_M),
    boatClass: parseChoice('boat', values.boat, BOAT_CLASSES),
    startMode: parseChoice('start', values.start, ['tap', 'movement'] as const),
    targetMs: target.timeMs,
  };
  return { options, isJson: values.json, files };
}

function formatColumns(...cells: string[]): string {
  return cells.map((cell) => cell.padStart(10)).join('');
}

/** Returns the projection and the forecast of the first sample at or beyond `atM`. */
function formatPredictions({ samples }: ReplayResult, atM: number): string[] {
  const sample = samples.find(({ cumDistM }) => cumDistM >= atM);
  return [sample?.projectedMs, sample?.forecastMs].map((timeMs) =>
    timeMs ? formatRaceTime(timeMs) : MISSING_VALUE,
  );
}

function formatResult(file: string, result: ReplayResult): string {
  const outcome =
    result.finishedMs === null
      ? result.status
      : `finished in ${formatRaceTime(result.finishedMs)}, ${result.pacingPattern}`;
  const start = result.startOffsetMs ? `started at ${formatRaceTime(result.startOffsetMs)}, ` : '';
  return [
    `${file}: ${start}${outcome}`,
    formatColumns('At', 'Split', 'Total', 'Projected', 'Forecast'),
    ...result.splits.map(({ atM, splitMs, cumMs }) =>
      formatColumns(
        `${atM} m`,
        formatSplitTime(splitMs),
        formatRaceTime(cumMs),
        ...formatPredictions(result, atM),
      ),
    ),
    '',
    ...result.announcements.map(
      ({ elapsedMs, text }) => `${formatColumns(formatRaceTime(elapsedMs))}  "${text}"`,
    ),
    '',
  ].join('\n');
}

function reportFailure(context: string, error: unknown): void {
  console.error(`${context}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

function replayFile(file: string, options: ReplayOptions, isJson: boolean): void {
  try {
    const result = replayTrack(parseTrackFile(readFileSync(file, 'utf8')), options);
    console.log(isJson ? JSON.stringify({ file, ...result }) : formatResult(file, result));
  } catch (error) {
    reportFailure(file, error);
  }
}

try {
  const { options, isJson, files } = parseCommandLine();
  files.forEach((file) => replayFile(file, options, isJson));
} catch (error) {
  reportFailure('replay', error);
  console.error(USAGE);
}
