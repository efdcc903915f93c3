import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from './Documents';

export const PICKER_CACHE_DIRECTORY = 'DocumentPicker';

/** Replaces the cached copy of the previously picked file with `pickedFile`. */
async function cacheFile(pickedFile: File): Promise<File> {
  const cachedFile = new File(Paths.cache, PICKER_CACHE_DIRECTORY, 'picked-file');
  cachedFile.parentDirectory.create({ idempotent: true });
  // iOS supplies a temporary copy. Android supplies the user's original, which may not be seekable.
  if (Platform.OS === 'ios') await pickedFile.move(cachedFile, { overwrite: true });
  else await pickedFile.copy(cachedFile, { overwrite: true });
  return cachedFile;
}

function readRange(file: File, offset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** Caches the file on the first read, so that a caller can reject it by size without a copy. */
export async function pickFile(): Promise<PickedFile | null> {
  // The picker's own copy runs on the main thread, which a large file would block.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;

  const pickedFile = new File(asset.uri);
  let cachedFile: Promise<File> | undefined;
  return {
    name: asset.name,
    sizeBytes: pickedFile.size,

    async readBytes(offset, byteCount) {
      cachedFile ??= cacheFile(pickedFile);
      return readRange(await cachedFile, offset, byteCount);
    },
  };
}
