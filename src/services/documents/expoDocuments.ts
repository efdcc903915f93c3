import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { getDocumentFile } from './documentFile';
import { EXPORTS_DIRECTORY, REPORTS_DIRECTORY, type Documents } from './Documents';
import { NativePdfView } from './NativePdfView';
import { PICKER_CACHE_DIRECTORY, pickFile } from './pickFile';

const PRINT_CACHE_DIRECTORY = 'Print';
const MARGIN_PT = 36;

const A4_PRINT_OPTIONS: FilePrintOptions = {
  width: 595,
  height: 842,
  // iOS reads `margins`. Android reads the same value from the report's CSS @page rule.
  margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
  // Android's WebView would otherwise scale the text by the system font size.
  textZoom: 100,
};

let pendingShare: Promise<void> | null = null;

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoDocuments: Documents = {
  PdfView: NativePdfView,
  pickFile,
  isSharingAvailable: isAvailableAsync,

  async printPdf(html, filePath) {
    const { uri } = await printToFileAsync({ ...A4_PRINT_OPTIONS, html });
    const file = getDocumentFile(filePath);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(file, { overwrite: true });
  },

  async createTextFile(filePath) {
    const file = getDocumentFile(filePath);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    const encoder = new TextEncoder();
    return {
      appendText: async (text) => handle.writeBytes(encoder.encode(text)),
      closeFile: async () => handle.close(),
    };
  },

  shareFile(filePath, mimeType) {
    // A double tap joins the open share sheet, because neither platform can present a second.
    pendingShare ??= shareAsync(getDocumentFile(filePath).uri, { mimeType }).finally(() => {
      pendingShare = null;
    });
    return pendingShare;
  },

  deleteFile: async (filePath) => deleteIfExists(getDocumentFile(filePath)),

  async deleteAllFiles() {
    deleteIfExists(new Directory(Paths.document, REPORTS_DIRECTORY));
    deleteIfExists(new Directory(Paths.document, EXPORTS_DIRECTORY));
    deleteIfExists(new Directory(Paths.cache, PRINT_CACHE_DIRECTORY));
    deleteIfExists(new Directory(Paths.cache, PICKER_CACHE_DIRECTORY));
  },
};
