import type { Report, ReportDocument } from '../../domain/report/types';
import { REPORTS_DIRECTORY } from '../../services/documents/Documents';
import type { Services } from '../../services/Services';

function getRecordingKey({ sessionId, raceIds }: Report | ReportDocument): string {
  return sessionId ?? raceIds.join();
}

/** Appends a number to `document.baseName` if a report of other recordings has that name. */
function selectFilePath(document: ReportDocument, reports: Report[]): string {
  const recordingKey = getRecordingKey(document);
  const otherReports = reports.filter((report) => getRecordingKey(report) !== recordingKey);
  const reservedPaths = new Set(otherReports.map((report) => report.filePath));
  const basePath = `${REPORTS_DIRECTORY}/${document.baseName}`;
  let filePath = `${basePath}.pdf`;
  for (let suffix = 2; reservedPaths.has(filePath); suffix += 1) {
    filePath = `${basePath}_${suffix}.pdf`;
  }
  return filePath;
}

/** Prints `document` and saves it as a `Report`. Printing it again replaces the earlier file. */
export async function createReport(
  { storage, documents, device, clock }: Services,
  document: ReportDocument,
): Promise<Report> {
  const { raceIds, sessionId, html } = document;
  const filePath = selectFilePath(document, await storage.reports.listReports());
  const createdAt = clock.getEpochMs();
  const report = { id: device.createId(), raceIds, sessionId, createdAt, filePath };

  await documents.printPdf(html, filePath);
  try {
    await storage.reports.saveReport(report);
  } catch (error) {
    // A file without a `Report` would not be deleted with its recordings.
    await documents.deleteFile(filePath);
    throw error;
  }
  return report;
}
