import {
  EXPORTS_DIRECTORY,
  type Documents,
  type TextFileWriter,
} from '../../services/documents/Documents';
import type { Services } from '../../services/Services';
import { showErrorToast } from '../toasts';

type ExportFile<Result> = {
  fileName: string;
  mimeType: string;
  writeContent(writer: TextFileWriter): Promise<Result>;
};

/**
 * Writes `file`, and leaves no partial file on failure. It replaces the previous export with the
 * same `mimeType`, which was kept because the receiving app may read it after sharing resolves.
 */
export async function writeExportFile<Result>(
  { documents, storage }: Services,
  { fileName, mimeType, writeContent }: ExportFile<Result>,
): Promise<{ filePath: string; result: Result }> {
  const previousFilePath = await storage.exportFiles.getFilePath(mimeType);
  if (previousFilePath) await documents.deleteFile(previousFilePath);

  const filePath = `${EXPORTS_DIRECTORY}/${fileName}`;
  await storage.exportFiles.saveFilePath(mimeType, filePath);
  try {
    const writer = await documents.createTextFile(filePath);
    return { filePath, result: await writeContent(writer).finally(() => writer.closeFile()) };
  } catch (error) {
    await documents.deleteFile(filePath);
    throw error;
  }
}

/** Shows a toast and resolves with false if sharing is unavailable. */
export async function checkSharingAvailable(documents: Documents): Promise<boolean> {
  const isAvailable = await documents.isSharingAvailable();
  if (!isAvailable) showErrorToast("Sharing isn't available on this phone.");
  return isAvailable;
}

/** Writes `file` and opens the share sheet, or shows a toast if sharing is unavailable. */
export async function shareExportFile(services: Services, file: ExportFile<void>): Promise<void> {
  if (!(await checkSharingAvailable(services.documents))) return;
  const { filePath } = await writeExportFile(services, file);
  await services.documents.shareFile(filePath, file.mimeType);
}
