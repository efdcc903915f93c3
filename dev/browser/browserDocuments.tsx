import { getDocumentAsync } from 'expo-document-picker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../src/hooks/useLayoutSize';
import type { Documents, PdfViewProps } from '../../src/services/documents/Documents';

const A4_WIDTH_PX = 794;

/** A browser cannot print to a file, so a "PDF" is stored as its HTML. */
const chunksByPath = new Map<string, string[]>();

function HtmlPreview({ filePath }: PdfViewProps): ReactNode {
  const { width, height, onLayout } = useLayoutSize({ width: A4_WIDTH_PX, height: 0 });
  const scale = width / A4_WIDTH_PX;
  return (
    <View onLayout={onLayout} style={styles.preview}>
      <iframe
        title="Report"
        sandbox=""
        srcDoc={chunksByPath.get(filePath)?.join('')}
        width={A4_WIDTH_PX}
        height={height / scale}
        style={{
          position: 'absolute',
          border: 0,
          background: 'white',
          scale,
          transformOrigin: '0 0',
        }}
      />
    </View>
  );
}

function downloadFile(filePath: string, mimeType: string): void {
  const isPdf = mimeType === 'application/pdf';
  const blob = new Blob(chunksByPath.get(filePath), { type: isPdf ? 'text/html' : mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = `${filePath.split('/').at(-1)}${isPdf ? '.html' : ''}`;
  link.click();
}

/** Keeps files in memory, and shares them as downloads. */
export const browserDocuments: Documents = {
  PdfView: HtmlPreview,
  printPdf: async (html, filePath) => void chunksByPath.set(filePath, [html]),
  isSharingAvailable: async () => true,
  shareFile: async (filePath, mimeType) => downloadFile(filePath, mimeType),
  deleteFile: async (filePath) => void chunksByPath.delete(filePath),
  deleteAllFiles: async () => chunksByPath.clear(),

  async createTextFile(filePath) {
    const chunks: string[] = [];
    chunksByPath.set(filePath, chunks);
    return {
      appendText: async (text) => void chunks.push(text),
      closeFile: () => Promise.resolve(),
    };
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    };
  },
};

const styles = StyleSheet.create({ preview: { flex: 1, overflow: 'hidden' } });
