import type { ComponentType } from 'react';

export interface TextFileWriter {
  /** Appends `text` as UTF-8. */
  appendText(text: string): Promise<void>;
  closeFile(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads up to `byteCount` bytes starting at `offset`. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

export type PdfViewProps = { filePath: string; onError: () => void };

/** Every `filePath` is relative to the documents directory and inside one of these directories. */
export const REPORTS_DIRECTORY = 'reports';
export const EXPORTS_DIRECTORY = 'exports';

export interface Documents {
  /** Renders `html` as an A4 PDF at `filePath`, replacing an existing file. */
  printPdf(html: string, filePath: string): Promise<void>;
  /** Creates an empty file at `filePath`, replacing an existing file. */
  createTextFile(filePath: string): Promise<TextFileWriter>;
  /** Opens the system file picker. Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  isSharingAvailable(): Promise<boolean>;
  /** Opens the share sheet. Also resolves if the user cancels. */
  shareFile(filePath: string, mimeType: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(filePath: string): Promise<void>;
  /** Deletes all reports, exports and their temporary copies. */
  deleteAllFiles(): Promise<void>;
  /** Displays a printed PDF, filling its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
