import { render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { getDocumentFile } from '../../../src/services/documents/documentFile';
import type { PickedFile } from '../../../src/services/documents/Documents';
import { expoDocuments } from '../../../src/services/documents/expoDocuments';

// expo-file-system runs on the in-memory native module that it publishes for Jest.
jest.mock('expo-document-picker');
jest.mock('expo-print');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-pdf-renderer', () =>
  jest.requireActual('react-native-pdf-renderer/dist/mock'),
);

const REPORT_PATH = 'reports/Győr [1] 100%.pdf';
const REPORT_URI = 'file:///mock/document/reports/Gy%C5%91r%20%5B1%5D%20100%25.pdf';

function writeFile(file: File, content: string) {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

async function pickFileWithContent(content: string) {
  const sourceFile = writeFile(new File('file:///mock/inbox/source'), content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: sourceFile.uri, name: 'Backup é.jsonl', lastModified: 0 }],
  });
  return { sourceFile, pickedFile: (await expoDocuments.pickFile())! };
}

async function readText(file: PickedFile, offset: number, byteCount: number) {
  return new TextDecoder().decode(await file.readBytes(offset, byteCount));
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
    uri: writeFile(new File(Paths.cache, 'Print/output.pdf'), options!.html!).uri,
    numberOfPages: 1,
  }));
  await expoDocuments.deleteAllFiles();
});

describe('printPdf', () => {
  it('prints A4 with 36 pt margins, whatever the system font size', async () => {
    await expoDocuments.printPdf('<p>Race</p>', REPORT_PATH);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Race</p>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  it('replaces the file in the documents directory', async () => {
    await expoDocuments.printPdf('first', REPORT_PATH);

    await expoDocuments.printPdf('second', REPORT_PATH);

    expect(await new File(REPORT_URI).text()).toBe('second');
  });

  it('keeps the existing file when printing fails', async () => {
    await expoDocuments.printPdf('first', REPORT_PATH);
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('Render failed'));

    await expect(expoDocuments.printPdf('second', REPORT_PATH)).rejects.toThrow('Render failed');

    expect(await new File(REPORT_URI).text()).toBe('first');
  });
});

describe('createTextFile', () => {
  it('appends each piece as UTF-8', async () => {
    const writer = await expoDocuments.createTextFile('exports/races.csv');

    await writer.appendText('\uFEFF');
    await writer.appendText('é');
    await writer.closeFile();

    const bytes = await getDocumentFile('exports/races.csv').bytes();
    expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  });

  it('empties an existing file', async () => {
    const file = writeFile(getDocumentFile('exports/races.csv'), 'previous');

    await expoDocuments.createTextFile('exports/races.csv');

    expect(await file.text()).toBe('');
  });
});

describe('pickFile', () => {
  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoDocuments.pickFile()).toBeNull();
  });

  it('reports the name and the size', async () => {
    const { pickedFile } = await pickFileWithContent('0123456789');

    expect(pickedFile).toMatchObject({ name: 'Backup é.jsonl', sizeBytes: 10 });
  });

  it('makes no copy before the first read', async () => {
    await pickFileWithContent('0123456789');

    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
    expect(Paths.cache.list()).toEqual([]);
  });

  it('reads ranges in any order, up to the end of the file', async () => {
    const { pickedFile } = await pickFileWithContent('0123456789');

    expect(await readText(pickedFile, 8, 4)).toBe('89');
    expect(await readText(pickedFile, 2, 4)).toBe('2345');
  });

  it.each([
    ["keeps the user's original", 'android', true],
    ["removes the picker's temporary copy", 'ios', false],
  ] as const)('%s on %s', async (_title, platform, expectedToExist) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { sourceFile, pickedFile } = await pickFileWithContent('0123456789');

    await readText(pickedFile, 0, 1);

    expect(sourceFile.exists).toBe(expectedToExist);
  });
});

describe('shareFile', () => {
  const shareReport = () => expoDocuments.shareFile(REPORT_PATH, 'application/pdf');

  it('shares a percent-encoded file URI with its MIME type', async () => {
    await shareReport();

    expect(shareAsync).toHaveBeenCalledWith(REPORT_URI, { mimeType: 'application/pdf' });
  });

  it('opens one share sheet for concurrent calls', async () => {
    await Promise.all([shareReport(), shareReport()]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('shares again after a failure', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Share failed'));
    await expect(shareReport()).rejects.toThrow('Share failed');

    await shareReport();

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });
});

describe('deletion', () => {
  it('deletes a file', async () => {
    const file = writeFile(new File(REPORT_URI), 'report');

    await expoDocuments.deleteFile(REPORT_PATH);

    expect(file.exists).toBe(false);
  });

  it('ignores a missing file', async () => {
    await expect(expoDocuments.deleteFile(REPORT_PATH)).resolves.toBeUndefined();
  });

  it('deletes reports, exports and both caches, and keeps the database', async () => {
    const files = [
      new File(Paths.document, 'reports/race.pdf'),
      new File(Paths.document, 'exports/race.gpx'),
      new File(Paths.document, 'SQLite/splitwater.db'),
      new File(Paths.cache, 'Print/output.pdf'),
      new File(Paths.cache, 'DocumentPicker/picked-file'),
    ].map((file) => writeFile(file, 'content'));

    await expoDocuments.deleteAllFiles();

    expect(files.filter((file) => file.exists).map((file) => file.name)).toEqual(['splitwater.db']);
  });
});

describe('PdfView', () => {
  it.each([
    ['an encoded URI', 'ios', REPORT_URI],
    ['a decoded path', 'android', 'file:///mock/document/reports/Győr [1] 100%.pdf'],
  ] as const)('passes %s to the %s view', (_title, platform, source) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const onError = jest.fn();

    render(<expoDocuments.PdfView filePath={REPORT_PATH} onError={onError} />);

    expect(screen.UNSAFE_getByType(PdfRendererView).props).toMatchObject({ source, onError });
  });
});
