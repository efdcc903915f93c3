import { File, Paths } from 'expo-file-system';

/** Resolves `filePath` against the documents directory, which iOS moves on each app update. */
export function getDocumentFile(filePath: string): File {
  // expo-file-system leaves [, ] and | unescaped, and Android rejects a URI that contains them.
  const encodedPath = filePath.split('/').map(encodeURIComponent).join('/');
  return new File(`${Paths.document.uri}${encodedPath}`);
}
