import type { PickedFile } from '../documents/Documents';
import type { ProgressListener } from './ProgressListener';

/** Also the maximum length of a line. */
const CHUNK_SIZE_BYTES = 256 * 1024;
const LINE_FEED = 0x0a;

export type Line = {
  /** Trimmed. Null if the line is not UTF-8 or exceeds the maximum length. */
  text: string | null;
  lineNumber: number;
  /** The file ends before this line's line feed. */
  isUnterminated: boolean;
};

/** The last element holds the bytes after the last line feed, and may be empty. */
function splitAtLineFeeds(bytes: Uint8Array): Uint8Array[] {
  const segments: Uint8Array[] = [];
  let startIndex = 0;
  let endIndex = bytes.indexOf(LINE_FEED);
  while (endIndex !== -1) {
    segments.push(bytes.subarray(startIndex, endIndex));
    startIndex = endIndex + 1;
    endIndex = bytes.indexOf(LINE_FEED, startIndex);
  }
  return [...segments, bytes.subarray(startIndex)];
}

function decodeLine(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).trim();
  } catch {
    return null;
  }
}

/** Yields the non-blank lines of `file`, holding one chunk in memory at a time. */
export async function* readLines(
  file: PickedFile,
  onProgress?: ProgressListener,
): AsyncGenerator<Line, void> {
  let offset = 0;
  let lineCount = 0;
  while (offset < file.sizeBytes) {
    await onProgress?.(offset / file.sizeBytes);
    const chunk = await file.readBytes(offset, CHUNK_SIZE_BYTES);
    const isLastChunk = offset + CHUNK_SIZE_BYTES >= file.sizeBytes;
    const segments = splitAtLineFeeds(chunk);
    const lines = (isLastChunk ? segments : segments.slice(0, -1))
      .map((bytes, index) => ({
        text: decodeLine(bytes),
        lineNumber: lineCount + index + 1,
        isUnterminated: index === segments.length - 1,
      }))
      .filter((line) => line.text !== '');

    yield* lines;
    if (isLastChunk) return;
    if (lines.length === 0) {
      yield { text: null, lineNumber: lineCount + 1, isUnterminated: false };
      return;
    }
    // The next chunk begins with this chunk's incomplete last line.
    offset += chunk.lastIndexOf(LINE_FEED) + 1;
    lineCount += segments.length - 1;
  }
}
