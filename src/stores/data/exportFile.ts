import {
  EXPORTS_DIRECTORY,
  type Documents,
  type TextFileWriter,
} from '../../services/documents/Documents';
import { showErrorToast } from '../toasts';

export type ExportFile = {
  fileName: string;
  mimeType: string;
  writeContent(writer: TextFileWriter): Promise<void>;
};

/** Deletes the file if writing fails, so that no partial file remains. */
async function writeFile(documents: Documents, filePath: string, file: ExportFile): Promise<void> {
  try {
    const writer = await documents.createTextFile(filePath);
    await file.writeContent(writer).finally(() => writer.closeFile());
  } catch (error) {
    await documents.deleteFile(filePath);
    throw error;
  }
}

/** Writes `file` and opens the share sheet. Resolves with false if sharing is unavailable. */
export async function shareExportFile(documents: Documents, file: ExportFile): Promise<boolean> {
  if (!(await documents.isSharingAvailable())) {
    showErrorToast("Sharing isn't available on this phone.");
    return false;
  }
  const filePath = `${EXPORTS_DIRECTORY}/${file.fileName}`;
  await writeFile(documents, filePath, file);
  await documents.shareFile(filePath, file.mimeType);
  return true;
}
