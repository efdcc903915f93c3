import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { getDocumentFile } from './documentFile';
import type { PdfViewProps } from './Documents';

export function NativePdfView({ filePath, onError }: PdfViewProps): ReactNode {
  const { uri } = getDocumentFile(filePath);
  // The iOS view parses `source` as a URL. The Android view only removes the file:// prefix.
  const source = Platform.OS === 'android' ? decodeURIComponent(uri) : uri;
  return <PdfRendererView source={source} onError={onError} style={styles.view} />;
}

const styles = StyleSheet.create({ view: { backgroundColor: 'transparent' } });
