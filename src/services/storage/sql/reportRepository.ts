import type { Report } from '../../../domain/report/types';
import type { ReportRepository } from '../Storage';
import type { SqlConnection, SqlDatabase } from './SqlConnection';
import { upsertRow } from './statements';

type ReportRow = Omit<Report, 'raceIds'> & { raceIds: string };

const REPORT_COLUMNS = ['id', 'raceIds', 'sessionId', 'createdAt', 'filePath'] as const;

function parseReportRow(row: ReportRow): Report {
  return { ...row, raceIds: JSON.parse(row.raceIds) };
}

/** Deletes and returns the reports that contain a race or session. */
export async function deleteReports(database: SqlDatabase, recordingId: string): Promise<Report[]> {
  const rows = await database.getAllAsync<ReportRow>(
    'DELETE FROM reports WHERE sessionId = ? OR ? IN (SELECT value FROM json_each(raceIds)) RETURNING *',
    [recordingId, recordingId],
  );
  return rows.map(parseReportRow);
}

export function createReportRepository({
  runQuery,
  runTransaction,
}: SqlConnection): ReportRepository {
  return {
    saveReport: (report) =>
      runTransaction(async (database) => {
        await database.runAsync('DELETE FROM reports WHERE filePath = ?', [report.filePath]);
        await upsertRow(database, 'reports', REPORT_COLUMNS, {
          ...report,
          raceIds: JSON.stringify(report.raceIds),
        });
      }),

    listReports: () =>
      runQuery(async (database) => {
        const rows = await database.getAllAsync<ReportRow>('SELECT * FROM reports', []);
        return rows.map(parseReportRow);
      }),
  };
}
