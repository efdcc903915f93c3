import type { ReportDocument, ReportSubject } from '../../domain/report/types';
import type { AppStores } from '../appStores';
import { loadRaceReport, loadSessionReport, loadTrendReport } from './loadReports';

/** Builds the report with the current settings, after writing its recording if that is pending. */
export async function loadReportDocument(
  stores: AppStores,
  subject: ReportSubject,
): Promise<ReportDocument> {
  const { storage } = stores.services;
  const settings = stores.profile.getState();
  switch (subject.type) {
    case 'race':
      await stores.race.writes.flushRecord(subject.raceId);
      return loadRaceReport(storage, subject.raceId, settings);
    case 'trend':
      return loadTrendReport(storage, subject.category, settings);
    case 'session':
      await stores.workout.writes.flushRecord(subject.sessionId);
      return loadSessionReport(storage, subject.sessionId, settings);
  }
}
