import { Text } from 'react-native';

import type { Documents, PdfViewProps, PickedFile } from '../../src/services/documents/Documents';

export function createPickedFile(content: string | Uint8Array, name = 'picked-file'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}

/** Keeps files in memory. A printed PDF is stored, and displayed, as its HTML source. */
export class FakeDocuments implements Documents {
  files = new Map<string, string>();
  sharedFiles: { filePath: string; mimeType: string; content: string }[] = [];
  pickedFile: PickedFile | null = null;
  canShare = true;

  PdfView = ({ filePath }: PdfViewProps) => (
    <Text testID="pdf-view">{this.files.get(filePath)}</Text>
  );

  async printPdf(html: string, filePath: string) {
    this.files.set(filePath, html);
  }

  async createTextFile(filePath: string) {
    this.files.set(filePath, '');
    return {
      appendText: async (text: string) =>
        void this.files.set(filePath, this.files.get(filePath) + text),
      closeFile: async () => {},
    };
  }

  async pickFile() {
    return this.pickedFile;
  }

  async isSharingAvailable() {
    return this.canShare;
  }

  async shareFile(filePath: string, mimeType: string) {
    const content = this.files.get(filePath);
    if (content === undefined) throw new Error(`filePath ${filePath} does not exist`);
    this.sharedFiles.push({ filePath, mimeType, content });
  }

  async deleteFile(filePath: string) {
    this.files.delete(filePath);
  }

  async deleteAllFiles() {
    this.files.clear();
  }
}
