import type { TrackPoint } from '../../../domain/tracking/types';
import type { TrackRepository } from '../Storage';
import type { SqlConnection, SqlDatabase } from './SqlConnection';
import { insertNewRows } from './statements';

const POINT_COLUMNS = ['t', 'pausedMs', 'lat', 'lon', 'accuracyM', 'speedMps', 'cumDistM'] as const;

export async function deleteTrack(database: SqlDatabase, recordingId: string): Promise<void> {
  await database.runAsync('DELETE FROM tracks WHERE recordingId = ?', [recordingId]);
}

async function getOrCreateTrackId(database: SqlDatabase, recordingId: string): Promise<number> {
  await insertNewRows(database, 'tracks', ['recordingId'], [{ recordingId }]);
  const [track] = await database.getAllAsync<{ id: number }>(
    'SELECT id FROM tracks WHERE recordingId = ?',
    [recordingId],
  );
  if (!track) throw new Error(`tracks has no row for recordingId ${recordingId}`);
  return track.id;
}

export function createTrackRepository({
  runQuery,
  runTransaction,
}: SqlConnection): TrackRepository {
  return {
    appendPoints: (recordingId, points) =>
      runTransaction(async (database) => {
        const trackId = await getOrCreateTrackId(database, recordingId);
        const rows = points.map((point) => ({ trackId, ...point }));
        await insertNewRows(database, 'track_points', ['trackId', ...POINT_COLUMNS], rows);
      }),

    listPoints: (recordingId) =>
      runQuery((database) =>
        database.getAllAsync<TrackPoint>(
          `SELECT ${POINT_COLUMNS.join()} FROM track_points
           WHERE trackId = (SELECT id FROM tracks WHERE recordingId = ?) ORDER BY t`,
          [recordingId],
        ),
      ),
  };
}
