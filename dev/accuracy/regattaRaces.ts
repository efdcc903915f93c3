import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { groups, sort, sum, transpose } from 'd3-array';
import Papa from 'papaparse';
import { z } from 'zod';

import { calculateRelativeSectionTimes } from '../../src/domain/race/forecast/pacingProfile';
import { MARK_INTERVAL_M, type RaceDistanceM } from '../../src/domain/race/types';

const SPLITS_FILE_NAME = 'kayak-race-splits.csv';

const splitRowSchema = z.object({
  raceId: z.string(),
  distanceM: z.coerce.number(),
  atM: z.coerce.number(),
  cumMs: z.coerce.number().positive(),
});

export type RegattaRace = { markTimesMs: number[] };

function parseSplitRow(row: unknown, rowIndex: number): z.infer<typeof splitRowSchema> {
  const result = splitRowSchema.safeParse(row);
  if (result.success) return result.data;
  throw new RangeError(
    `${SPLITS_FILE_NAME} line ${rowIndex + 2}: ${z.prettifyError(result.error)}`,
  );
}

export function readRegattaRaces(dataDirectory: string, distanceM: RaceDistanceM): RegattaRace[] {
  const text = readFileSync(join(dataDirectory, SPLITS_FILE_NAME), 'utf8');
  const rows = Papa.parse(text, { header: true, skipEmptyLines: true })
    .data.map(parseSplitRow)
    .filter((row) => row.distanceM === distanceM);
  const expectedMarkCount = distanceM / MARK_INTERVAL_M;
  const races = groups(rows, (row) => row.raceId).map(([raceId, raceRows]) => {
    if (raceRows.length !== expectedMarkCount) {
      throw new RangeError(
        `race ${raceId} must have ${expectedMarkCount} rows, received ${raceRows.length}`,
      );
    }
    return { markTimesMs: sort(raceRows, (row) => row.atM).map((row) => row.cumMs) };
  });
  if (races.length < 2) {
    throw new RangeError(
      `distanceM ${distanceM} requires at least 2 races, received ${races.length}`,
    );
  }
  return races;
}

/** Returns the mean relative time of each 25 m section. */
export function fitSectionTimes(races: readonly RegattaRace[]): number[] {
  const timesByRace = races.map(({ markTimesMs }) => calculateRelativeSectionTimes(markTimesMs));
  return transpose<number>(timesByRace).map((times) => sum(times) / times.length);
}
