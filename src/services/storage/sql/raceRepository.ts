import {
  BOAT_CLASSES,
  RACE_DISTANCES_M,
  type Race,
  type RaceRecord,
} from '../../../domain/race/types';
import type { RaceQuery, RaceRepository } from '../Storage';
import { deleteReports } from './reportRepository';
import type { SqlConnection, SqlValue } from './SqlConnection';
import { countRows, insertNewRows, selectPage, upsertRow } from './statements';
import { deleteTrack } from './trackRepository';

type RaceRecordRow = Race & { splits: string; plannedSplits: string; markTimesMs: string };

const RACE_COLUMNS = [
  'id',
  'distanceM',
  'boatClass',
  'targetMs',
  'startedAt',
  'status',
  'finishedMs',
  'officialMs',
  'elapsedMs',
  'coveredM',
  'pacingPattern',
  'notes',
  'avgAccuracyM',
] as const;
const EDITABLE_COLUMNS = ['notes', 'officialMs'] as const;
const SPLIT_COLUMNS = ['raceId', 'index', 'atM', 'cumMs', 'splitMs'] as const;

const SELECT_RACES = `SELECT ${RACE_COLUMNS.join()} FROM races`;
const SELECT_RECORDS = `
  SELECT *, (
    SELECT json_group_array(
      json_object('index', "index", 'atM', atM, 'cumMs', cumMs, 'splitMs', splitMs) ORDER BY "index"
    ) FROM splits WHERE raceId = races.id
  ) AS splits FROM races`;

/** The arguments are SQL expressions. The ordering matches the index `races_by_result`. */
function buildBestIdQuery(distanceM: string, boatClass: string): string {
  return `
    SELECT races.id FROM races
    WHERE status = 'finished' AND distanceM = ${distanceM} AND boatClass = ${boatClass}
    ORDER BY COALESCE(officialMs, finishedMs), startedAt LIMIT 1`;
}

function parseRecordRow(row: RaceRecordRow): RaceRecord {
  return {
    ...row,
    splits: JSON.parse(row.splits),
    plannedSplits: JSON.parse(row.plannedSplits),
    markTimesMs: JSON.parse(row.markTimesMs),
  };
}

export function createRaceRepository({ runQuery, runTransaction }: SqlConnection): RaceRepository {
  function selectRecord(idQuery: string, parameters: SqlValue[]): Promise<RaceRecord | null> {
    return runQuery(async (database) => {
      const [row] = await database.getAllAsync<RaceRecordRow>(
        `${SELECT_RECORDS} WHERE id = (${idQuery})`,
        parameters,
      );
      return row ? parseRecordRow(row) : null;
    });
  }

  function selectRows<Row>(selectClause: string, query: RaceQuery = {}): Promise<Row[]> {
    const { distanceM, boatClass, status } = query;
    return runQuery((database) =>
      selectPage<Row>(database, selectClause, query, { distanceM, boatClass, status }),
    );
  }

  return {
    saveRace: (race) =>
      runTransaction(async (database) => {
        await upsertRow(database, 'races', [...RACE_COLUMNS, 'plannedSplits', 'markTimesMs'], {
          ...race,
          plannedSplits: JSON.stringify(race.plannedSplits),
          markTimesMs: JSON.stringify(race.markTimesMs),
        });
        await database.runAsync('DELETE FROM splits WHERE raceId = ?', [race.id]);
        const splitRows = race.splits.map((split) => ({ ...split, raceId: race.id }));
        await insertNewRows(database, 'splits', SPLIT_COLUMNS, splitRows);
      }),

    updateRace: (raceId, changes) =>
      runTransaction(async (database) => {
        for (const column of EDITABLE_COLUMNS) {
          const value = changes[column];
          if (value === undefined) continue;
          await database.runAsync(`UPDATE races SET ${column} = ? WHERE id = ?`, [value, raceId]);
        }
      }),

    getRace: (raceId) => selectRecord('?', [raceId]),

    getBestRace: ({ distanceM, boatClass }) =>
      selectRecord(buildBestIdQuery('?', '?'), [distanceM, boatClass]),

    listBestRaces: () =>
      runQuery((database) =>
        database.getAllAsync<Race>(
          `${SELECT_RACES} WHERE id IN (
            SELECT (${buildBestIdQuery('distances.value', 'boatClasses.value')})
            FROM json_each(?) AS distances, json_each(?) AS boatClasses
          )`,
          [JSON.stringify(RACE_DISTANCES_M), JSON.stringify(BOAT_CLASSES)],
        ),
      ),

    listRaces: (query) => selectRows<Race>(SELECT_RACES, query),

    listRaceRecords: async (query) =>
      (await selectRows<RaceRecordRow>(SELECT_RECORDS, query)).map(parseRecordRow),

    countRaces: () => runQuery((database) => countRows(database, 'races')),

    deleteRace: (raceId) =>
      runTransaction(async (database) => {
        await database.runAsync('DELETE FROM races WHERE id = ?', [raceId]);
        await deleteTrack(database, raceId);
        return deleteReports(database, raceId);
      }),
  };
}
